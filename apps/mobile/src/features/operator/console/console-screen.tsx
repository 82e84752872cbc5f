import { LegendList } from '@legendapp/list/react-native';
import type { ManagedVenueSummary } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useManagedVenues } from '@/api/management';
import { useOwnOperatorRequests } from '@/api/moderation';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Icon } from '@/components/icon';
import { QueryView } from '@/components/query-view';
import { ScrollBody } from '@/components/scroll-body';
import { RowsSkeleton } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useIsOffline } from '@/state/use-connection';
import { spacing } from '@/theme/tokens';
import { ApplicationStatus } from '../application/application-status';
import { getOverviewPath } from '../editor/venue-routes';
import { OperatorScreen } from '../editor/venue-screen';
import { VenueHeading } from './venue-heading';

function VenueList({ venues }: { venues: ManagedVenueSummary[] }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const queries = [useManagedVenues(), useOwnOperatorRequests()];
  const refreshControl = useRefreshControl(() =>
    Promise.all(queries.map((query) => query.refetch())),
  );
  const createAction = {
    label: t('operator.console.create'),
    isDisabled: isOffline,
    onPress: () => router.navigate('/operator/new'),
  };
  const status = (
    <ApplicationStatus hasPublishedVenue={venues.some((venue) => venue.status !== 'draft')} />
  );

  if (venues.length === 0) {
    return (
      <ScrollBody refreshControl={refreshControl}>
        {status}
        <EmptyState
          illustration="serviceBell"
          title={t('operator.console.emptyTitle')}
          message={t('operator.console.emptyMessage')}
          action={createAction}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <LegendList
        data={venues}
        keyExtractor={(venue) => venue.id}
        estimatedItemSize={104}
        recycleItems={false}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Column isInset style={styles.status}>
            {status}
          </Column>
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => router.navigate(getOverviewPath(item.id))} style={styles.row}>
            <VenueHeading venue={item} />
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          </Touchable>
        )}
        style={styles.list}
      />
      <Footer>
        <Button {...createAction} />
      </Footer>
    </>
  );
}

function ConsoleContent(): ReactElement {
  return (
    <QueryView query={useManagedVenues()} skeleton={<RowsSkeleton rowCount={3} />}>
      {({ items }) => <VenueList venues={items} />}
    </QueryView>
  );
}

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t('operator.console.title')}>
      <ConsoleContent />
    </OperatorScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  status: { paddingVertical: spacing.xs },
  row: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

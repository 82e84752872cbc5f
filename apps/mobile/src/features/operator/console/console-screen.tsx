import { LegendList } from '@legendapp/list/react-native';
import type { ManagedVenueSummary } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useManagedVenues } from '@/api/managed-venues';
import { useOwnOperatorRequests } from '@/api/operator-requests';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { Icon } from '@/components/icon';
import { ScrollBody } from '@/components/scroll-body';
import { Column } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useIsOffline } from '@/state/use-connection';
import { spacing } from '@/theme/tokens';

import { ApplicationStatus } from '../application/application-status';
import { QueryScreen } from '../editor/operator-screen';
import { ScreenSkeleton } from '../editor/skeletons';
import { getOverviewPath } from '../editor/venue-routes';
import { VenueHeading, VenueHeadingSkeleton } from './venue-heading';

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

export function ConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('operator.console.title')}
      query={useManagedVenues()}
      skeleton={
        <ScreenSkeleton>
          {Array.from({ length: 3 }, (_, index) => (
            <VenueHeadingSkeleton key={index} />
          ))}
        </ScreenSkeleton>
      }
    >
      {({ items }) => <VenueList venues={items} />}
    </QueryScreen>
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

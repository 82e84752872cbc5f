import { LegendList } from '@legendapp/list/react-native';
import type { CorridorVenue } from '@restaurant-finder/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { filterByLocation } from '@/components/map/map-filter';
import { Column } from '@/components/stack';
import { VENUE_ROW_HEIGHT } from '@/components/venue/venue-row';
import { spacing } from '@/theme/tokens';

import { CorridorVenueRow } from './corridor-venue-row';
import { RouteStatus } from './route-status';
import type { RoutePlanner } from './use-route-planner';

const NO_VENUES: CorridorVenue[] = [];

interface RouteResultsProps {
  planner: RoutePlanner;
  /** The venue of the pressed pin. The list then shows only the venues at its location. */
  selectedId: string | undefined;
  onShowAll: () => void;
}

function renderRow({ item }: { item: CorridorVenue }): ReactElement {
  return (
    <View style={styles.row}>
      <CorridorVenueRow venue={item} />
    </View>
  );
}

export function RouteResults({ planner, selectedId, onShowAll }: RouteResultsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const venues = planner.venuesQuery.data ?? NO_VENUES;
  const selectedVenue = venues.find((venue) => venue.id === selectedId);
  return (
    <LegendList
      data={selectedVenue ? filterByLocation(venues, selectedVenue) : venues}
      keyExtractor={(venue) => venue.id}
      renderItem={renderRow}
      recycleItems={false}
      estimatedItemSize={VENUE_ROW_HEIGHT}
      ListEmptyComponent={<RouteStatus planner={planner} />}
      ListFooterComponent={
        <Column isInset style={{ paddingBottom: insets.bottom + spacing.sm }}>
          {selectedVenue && (
            <Button isCompact variant="secondary" label={t('route.showAll')} onPress={onShowAll} />
          )}
        </Column>
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});

import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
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
import { RouteChips } from './route-chips';
import { RouteStatus } from './route-status';
import { RouteSummary } from './route-summary';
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
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const route = planner.routeQuery.data;
  const venues = planner.venuesQuery.data ?? NO_VENUES;
  const selectedVenue = venues.find((venue) => venue.id === selectedId);
  return (
    <>
      <Column gap="xs" style={styles.header}>
        {route && (
          <RouteSummary
            route={route}
            venueCount={planner.venuesQuery.data?.length}
            navigation={planner.navigation}
          />
        )}
        <RouteChips {...planner} />
      </Column>
      <LegendList
        data={selectedVenue ? filterByLocation(venues, selectedVenue) : venues}
        keyExtractor={(venue) => venue.id}
        renderItem={renderRow}
        recycleItems={false}
        estimatedItemSize={VENUE_ROW_HEIGHT}
        renderScrollComponent={renderScrollComponent}
        ListEmptyComponent={<RouteStatus planner={planner} />}
        ListFooterComponent={
          <Column isInset style={{ paddingBottom: insets.bottom + spacing.sm }}>
            {selectedVenue && (
              <Button
                isCompact
                variant="secondary"
                label={t('route.showAll')}
                onPress={onShowAll}
              />
            )}
          </Column>
        }
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});

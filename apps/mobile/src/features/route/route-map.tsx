import type { Coordinates } from '@restaurant-finder/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { BaseMap } from '@/components/map/base-map';
import { MapAttribution } from '@/components/map/map-attribution';
import { mapColors } from '@/components/map/map-colors';
import { createPinSource, toMapPin } from '@/components/map/pin-source';
import { createPositionSource } from '@/components/map/position-source';
import { Row } from '@/components/stack';
import { usePosition } from '@/state/use-location';
import { spacing } from '@/theme/tokens';
import { useScheme } from '@/theme/use-theme';

import { createCorridorSource, createRouteSource, createWaypointSource } from './route-sources';
import { useRouteCamera } from './use-route-camera';
import type { RoutePlanner } from './use-route-planner';

const ROUTE_MARGIN = 24;
const NO_COORDINATES: Coordinates[] = [];

interface RouteMapProps {
  planner: RoutePlanner;
  /** The heights that the waypoint panel and the sheet cover. */
  topInset: number;
  bottomInset: number;
  selectedId: string | undefined;
  onSelect: (venueId: string | undefined) => void;
}

export function RouteMap({
  planner,
  topInset,
  bottomInset,
  selectedId,
  onSelect,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const colors = mapColors[useScheme()];
  const lastPosition = usePosition();
  const padding = useMemo(
    () => ({
      top: topInset + ROUTE_MARGIN,
      bottom: bottomInset + ROUTE_MARGIN,
      left: ROUTE_MARGIN,
      right: ROUTE_MARGIN,
    }),
    [topInset, bottomInset],
  );
  const { camera, isDetached, reattach, handleCameraChange } = useRouteCamera(planner, padding);

  const route = planner.routeQuery.data?.coordinates ?? NO_COORDINATES;
  const venues = planner.venuesQuery.data;
  const { widthKm } = planner.settings;
  // The position changes every second; only its own source is sent to the native map again.
  const corridorSource = useMemo(
    () => createCorridorSource(route, widthKm, colors),
    [route, widthKm, colors],
  );
  const routeSource = useMemo(() => createRouteSource(route, colors), [route, colors]);
  const pinSource = useMemo(
    () => createPinSource(venues?.map(toMapPin) ?? [], selectedId, (pin) => onSelect(pin.id)),
    [venues, selectedId, onSelect],
  );
  const sources = [
    corridorSource,
    routeSource,
    createWaypointSource(planner.request?.waypoints ?? NO_COORDINATES, colors),
    pinSource,
    createPositionSource(planner.navigation.progress?.position ?? lastPosition, colors),
  ];

  return (
    <>
      <BaseMap
        camera={camera}
        sources={sources}
        onPress={() => onSelect(undefined)}
        onCameraChange={handleCameraChange}
      />
      <Row
        align="flex-end"
        justify="space-between"
        style={[styles.controls, { bottom: bottomInset + spacing.sm }]}
      >
        <MapAttribution />
        {isDetached && (
          <IconButton
            icon={LocateFixed}
            variant="floating"
            label={t('map.locate')}
            onPress={reattach}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
});

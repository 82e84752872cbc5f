import type { MapCluster, MapPin } from '@restaurant-finder/domain';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MapCamera, type MapMarker, MAX_ZOOM } from '@/adapters/map-view';
import { Chip } from '@/components/chip';
import { FloatingButton } from '@/components/floating-button';
import { IconButton } from '@/components/icon-button';
import { BaseMap } from '@/components/map/base-map';
import { MapAttribution } from '@/components/map/map-attribution';
import { mapColors } from '@/components/map/map-colors';
import { filterByLocation } from '@/components/map/map-filter';
import { createPinSource } from '@/components/map/pin-source';
import { createPositionSource } from '@/components/map/position-source';
import { useLocateGuest } from '@/components/map/use-locate-guest';
import { navigateBack } from '@/components/navigate-back';
import { Column, Row } from '@/components/stack';
import { usePosition } from '@/state/use-location';
import { spacing } from '@/theme/tokens';
import { useScheme } from '@/theme/use-theme';

import { ClusterBubble } from './cluster-bubble';
import { MapHeader } from './map-header';
import { PinCards } from './pin-cards';
import { useMapSearch } from './use-map-search';

const POSITION_ZOOM = 14;
const CLUSTER_ZOOM_STEP = 2;
/** Keeps the controls clear of the list button. */
const LIST_BUTTON_HEIGHT = 44;

export function VenueMap({ initialCamera }: { initialCamera: MapCamera }): ReactElement {
  const { t } = useTranslation();
  const colors = mapColors[useScheme()];
  const position = usePosition();
  const locateGuest = useLocateGuest();
  const search = useMapSearch(initialCamera);
  const { pins, clusters } = search.content;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPin = pins.find((pin) => pin.id === selectedId);

  const sources = useMemo(
    () => [
      createPositionSource(position, colors),
      createPinSource(pins, selectedId, (pin) => setSelectedId(pin.id)),
    ],
    [position, colors, pins, selectedId],
  );

  function createClusterMarker({ lat, lng, venueCount }: MapCluster): MapMarker {
    const zoom = Math.min(search.visibleCamera.zoom + CLUSTER_ZOOM_STEP, MAX_ZOOM);
    return {
      id: `${lat},${lng},${venueCount}`,
      position: { lat, lng },
      view: <ClusterBubble venueCount={venueCount} />,
      accessibilityLabel: t('map.cluster', { count: venueCount }),
      onPress: () => search.moveTo({ center: { lat, lng }, zoom }),
    };
  }

  async function showPosition(): Promise<void> {
    if (position) search.moveTo({ center: position, zoom: POSITION_ZOOM });
    const center = await locateGuest();
    if (center && center !== position) search.moveTo({ center, zoom: POSITION_ZOOM });
  }

  return (
    <View style={styles.screen}>
      <BaseMap
        camera={search.camera}
        sources={sources}
        markers={clusters.map(createClusterMarker)}
        onPress={() => setSelectedId(undefined)}
        onCameraChange={search.handleCameraChange}
      />
      <MapHeader search={search} />
      <Column gap="sm" style={[styles.footer, !selectedPin && styles.footerAboveListButton]}>
        <Row align="flex-end" justify="space-between" gap="sm" style={styles.overlay}>
          <MapAttribution />
          <Column align="flex-end" gap="xs" style={styles.overlay}>
            <IconButton
              icon={LocateFixed}
              variant="floating"
              label={t('map.locate')}
              onPress={showPosition}
            />
            <Chip
              role="button"
              isFloating
              icon={RouteIcon}
              label={t('map.route')}
              onPress={() => router.push('/route')}
            />
          </Column>
        </Row>
        {selectedPin && (
          <PinCards
            pins={filterByLocation(pins, selectedPin)}
            selectedPin={selectedPin}
            knownVenues={search.listedVenues}
            onSelect={(pin: MapPin) => setSelectedId(pin.id)}
          />
        )}
      </Column>
      {!selectedPin && <FloatingButton icon={List} label={t('map.list')} onPress={navigateBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { pointerEvents: 'box-none' },
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  footerAboveListButton: { bottom: spacing.xl + LIST_BUTTON_HEIGHT },
});

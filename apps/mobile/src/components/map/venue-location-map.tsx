import type { VenueSummary } from '@restaurant-finder/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { BaseMap } from './base-map';
import { MapFrame } from './map-frame';
import { createPinSource, toMapPin } from './pin-source';

const HEIGHT = 170;
const ZOOM = 14.5;

interface VenueLocationMapProps {
  venue: VenueSummary;
  /** Opens the directions. */
  onPress: () => void;
}

/** A small static map with the venue's pin. */
export function VenueLocationMap({ venue, onPress }: VenueLocationMapProps): ReactElement {
  const { t } = useTranslation();
  const { lat, lng } = venue;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: ZOOM }), [lat, lng]);
  const sources = useMemo(() => [createPinSource([toMapPin(venue)], venue.id)], [venue]);
  return (
    <MapFrame height={HEIGHT}>
      <BaseMap camera={camera} sources={sources} isInteractive={false} />
      {/* Covers the map, so that a drag on it scrolls the screen. */}
      <Pressable
        role="button"
        aria-label={t('map.showDirections', { name: venue.name })}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </MapFrame>
  );
}

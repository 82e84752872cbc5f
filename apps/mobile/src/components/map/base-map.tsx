import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/context';
import type { MapMarker, MapViewProps } from '@/adapters/map-view';
import { useScheme } from '@/theme/use-theme';

import { mapColors } from './map-colors';
import { pinImages } from './pin-images';
import { useMapStyle } from './use-map-style';

const CAMERA_DURATION_MS = 450;
const NO_MARKERS: MapMarker[] = [];

type BaseMapProps = Pick<MapViewProps, 'camera' | 'sources' | 'onPress' | 'onCameraChange'> &
  Partial<Pick<MapViewProps, 'markers' | 'isInteractive'>>;

/** Fills its parent with the basemap. The parent also shows a `MapAttribution`. */
export function BaseMap({
  markers = NO_MARKERS,
  isInteractive = true,
  ...props
}: BaseMapProps): ReactElement {
  const { MapView } = useAdapters();
  const mapStyle = useMapStyle();
  const isMotionReduced = useReducedMotion();
  const backgroundColor = mapColors[useScheme()].background;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <MapView
        {...props}
        mapStyle={mapStyle}
        images={pinImages}
        markers={markers}
        isInteractive={isInteractive}
        cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
      />
    </View>
  );
}

import { Pressable, View } from 'react-native';

import type { MapSource, MapViewProps } from '@/adapters/map-view';

function renderPressableFeatures({ data, onPress }: MapSource) {
  return data.features.map((feature, index) => {
    if (!onPress || feature.geometry.type !== 'Point') return null;
    const [lng, lat] = feature.geometry.coordinates as [number, number];
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={`Pin: ${feature.properties?.name}`}
        onPress={() => onPress([feature], { lat, lng })}
      />
    );
  });
}

/**
 * Renders each pin as a button named "Pin: <venue name>". The element with the test id "map"
 * carries all props, so a test can read `camera` or fire `press` and `cameraChange`.
 */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.sources.map((source) => (
        <View key={source.id}>{renderPressableFeatures(source)}</View>
      ))}
      {props.markers.map(({ id, view, accessibilityLabel, onPress }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}

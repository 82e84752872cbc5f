import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LngLat,
  Map,
  Marker,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Position } from '../location';
import { type MapMarker, type MapSource, type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '../map-view';

function toLngLat({ lat, lng }: Position): LngLat {
  return [lng, lat];
}

function toPosition([lng, lat]: LngLat): Position {
  return { lat, lng };
}

function renderSource({ id, data, layers, onPress }: MapSource): ReactElement {
  return (
    <GeoJSONSource
      key={id}
      id={id}
      data={data}
      onPress={
        onPress &&
        ((event) => {
          // The event would otherwise bubble to the map's own onPress.
          event.stopPropagation();
          onPress(event.nativeEvent.features, toPosition(event.nativeEvent.lngLat));
        })
      }
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

function renderMarker({
  id,
  position,
  view,
  accessibilityLabel,
  onPress,
}: MapMarker): ReactElement {
  return (
    <Marker
      key={id}
      id={id}
      lngLat={toLngLat(position)}
      onPress={(event) => {
        event.stopPropagation();
        onPress();
      }}
    >
      <View accessible role="button" aria-label={accessibilityLabel} onAccessibilityTap={onPress}>
        {view}
      </View>
    </Marker>
  );
}

export function NativeMapView({
  mapStyle,
  camera,
  cameraDurationMs,
  images,
  sources,
  markers,
  isInteractive,
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({ center: toLngLat(camera.center), zoom: camera.zoom });
  const [isLoaded, setIsLoaded] = useState(false);

  // The native camera drops commands until the map has loaded.
  useEffect(() => {
    if (!isLoaded) return;
    cameraRef.current?.easeTo({
      center: toLngLat(camera.center),
      zoom: camera.zoom,
      duration: cameraDurationMs,
    });
  }, [camera, cameraDurationMs, isLoaded]);

  return (
    <Map
      testID="map"
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      // An inline style can finish loading before the view is able to emit events.
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFinishRenderingMapFully={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) => {
        // Before it has loaded, the map reports its default camera at 0° N, 0° E.
        if (isLoaded) onCameraChange?.({ center: toPosition(center), zoom }, userInteraction);
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={images} />
      {sources.map(renderSource)}
      {markers.map(renderMarker)}
    </Map>
  );
}

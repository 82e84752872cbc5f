import { Asset } from 'expo-asset';
import { Map, type MapMouseEvent, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { type MapViewProps, MAX_ZOOM, MIN_ZOOM } from '@/adapters/map-view';

import { BrowserMapMarker } from './map-marker';

// public/ links to the file in node_modules, since Metro does not bundle workers.
setWorkerUrl('/maplibre-gl-worker.mjs');

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { mapStyle, camera, cameraDurationMs, sources, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const handleClick = useEffectEvent(({ target, point, lngLat }: MapMouseEvent) => {
    const position = { lat: lngLat.lat, lng: lngLat.lng };
    for (const { layers, onPress } of sources) {
      if (!onPress) continue;
      const features = target.queryRenderedFeatures(point, { layers: layers.map(({ id }) => id) });
      if (features.length > 0) return onPress(features, position);
    }
    props.onPress?.(position);
  });

  const reportCamera = useEffectEvent((target: Map, isGesture: boolean) => {
    const { lat, lng } = target.getCenter();
    props.onCameraChange?.({ center: { lat, lng }, zoom: target.getZoom() }, isGesture);
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const newMap = new Map({
      container,
      ...camera,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      interactive: props.isInteractive,
      attributionControl: false,
      dragRotate: false,
    });
    newMap.setMissingStyleImageResolver(async (name) => {
      const image = props.images[name];
      if (!image) return;
      const { data } = await newMap.loadImage(Asset.fromModule(image).uri);
      if (!newMap.hasImage(name)) newMap.addImage(name, data);
    });
    // Browser tests wait until no element is busy.
    newMap.on('render', () => container.setAttribute('aria-busy', 'true'));
    newMap.on('idle', () => container.setAttribute('aria-busy', 'false'));
    return newMap;
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current);
    newMap.on('click', (event) => handleClick(event));
    newMap.on('moveend', ({ originalEvent }) => reportCamera(newMap, Boolean(originalEvent)));
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    const geoJsonSources = sources.map(({ id, data }) => [id, { type: 'geojson', data }]);
    const style = {
      ...mapStyle,
      sources: { ...mapStyle.sources, ...Object.fromEntries(geoJsonSources) },
      layers: [...mapStyle.layers, ...sources.flatMap(({ layers }) => layers)],
    };
    // The two MapLibre libraries depend on different versions of the style types.
    map?.setStyle(style as StyleSpecification);
  }, [map, mapStyle, sources]);

  useEffect(() => {
    map?.easeTo({ ...camera, duration: cameraDurationMs });
  }, [map, camera, cameraDurationMs]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {map && markers.map((marker) => <BrowserMapMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}

import { type Map, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/adapters/map-view';

export function BrowserMapMarker({
  map,
  position: { lat, lng },
  view,
  accessibilityLabel,
  onPress,
}: MapMarker & { map: Map }): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    return () => void marker.remove();
  }, [element, map, lat, lng]);

  return createPortal(
    <div
      role="button"
      aria-label={accessibilityLabel}
      onClickCapture={(event) => {
        event.stopPropagation();
        onPress();
      }}
    >
      {view}
    </div>,
    element,
  );
}

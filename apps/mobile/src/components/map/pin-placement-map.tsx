import { type Area, type Coordinates, getDistanceMeters } from '@restaurant-finder/domain';
import { type ReactElement, useState } from 'react';

import type { MapCamera } from '@/adapters/map-view';

import { BaseMap } from './base-map';
import { MapFrame } from './map-frame';
import { createPinSource } from './pin-source';

const INITIAL_ZOOM = 15;
const PIN_ID = 'placed-pin';

interface PinPlacementMapProps {
  area: Area;
  value: Coordinates;
  onChange: (value: Coordinates) => void;
  /** Without it, the map takes the free space of its parent. */
  height?: number;
}

/** A press moves the pin. The camera follows a `value` that did not come from a press. */
export function PinPlacementMap({
  area,
  value,
  onChange,
  height,
}: PinPlacementMapProps): ReactElement {
  const [camera, setCamera] = useState<MapCamera>({ center: value, zoom: INITIAL_ZOOM });
  const [shownValue, setShownValue] = useState(value);

  if (getDistanceMeters(value, shownValue) > 0) {
    setShownValue(value);
    setCamera({ center: value, zoom: INITIAL_ZOOM });
  }

  function movePin(position: Coordinates): void {
    setShownValue(position);
    onChange(position);
  }

  const pin = { id: PIN_ID, name: '', area, lat: value.lat, lng: value.lng };
  return (
    <MapFrame height={height}>
      <BaseMap camera={camera} sources={[createPinSource([pin], PIN_ID)]} onPress={movePin} />
    </MapFrame>
  );
}

import { getDistanceMeters, type MapPin, type VenueSummary } from '@restaurant-finder/domain';

import type { MapLayer, MapSource } from '@/adapters/map-view';
import { areaAppearances, getPrimaryArea } from '@/theme/area-appearance';

import { createFeatureCollection, createPointFeature } from './geojson';

/** Scales of the 144 px images, which give discs of about 32 and 46 pt. */
const PIN_SCALE = 0.27;
const SELECTED_PIN_SCALE = 0.39;

function createPinLayer(id: string, isSelected: boolean): MapLayer {
  return {
    id,
    type: 'symbol',
    source: 'pins',
    filter: ['==', ['get', 'isSelected'], isSelected],
    // No text: MapLibre Native drops a symbol whose glyphs fail to load.
    layout: {
      'icon-image': ['concat', 'pin-', ['get', 'area']],
      'icon-size': isSelected ? SELECTED_PIN_SCALE : PIN_SCALE,
      'icon-allow-overlap': isSelected,
      'icon-padding': 0,
    },
  };
}

/** Where pins would overlap, MapLibre draws only one; the dots keep the others visible. */
const DOT_LAYER: MapLayer = {
  id: 'pin-dots',
  type: 'circle',
  source: 'pins',
  paint: {
    'circle-radius': 4,
    'circle-color': ['get', 'color'],
    'circle-stroke-width': 1.5,
    'circle-stroke-color': '#FFFFFF',
  },
};

const PIN_LAYERS = [DOT_LAYER, createPinLayer('pins', false), createPinLayer('selected-pin', true)];

export function toMapPin(venue: VenueSummary): MapPin {
  const { id, name, lat, lng } = venue;
  return { id, name, area: getPrimaryArea(venue), lat, lng };
}

/** Of several pins under a press, `onSelect` receives the nearest. */
export function createPinSource(
  pins: MapPin[],
  selectedId: string | undefined,
  onSelect?: (pin: MapPin) => void,
): MapSource {
  const features = pins.map((pin) =>
    createPointFeature(pin, {
      id: pin.id,
      name: pin.name,
      area: pin.area,
      color: areaAppearances[pin.area].color,
      isSelected: pin.id === selectedId,
    }),
  );
  return {
    id: 'pins',
    data: createFeatureCollection(features),
    layers: PIN_LAYERS,
    onPress:
      onSelect &&
      ((pressedFeatures, position) => {
        const pressedIds = new Set(pressedFeatures.map((feature) => feature.properties?.id));
        const [nearestPin] = pins
          .filter((pin) => pressedIds.has(pin.id))
          .sort(
            (first, second) =>
              getDistanceMeters(first, position) - getDistanceMeters(second, position),
          );
        if (nearestPin) onSelect(nearestPin);
      }),
  };
}

import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { ImageRequireSource } from 'react-native';

import type { Position } from './location';

export type MapStyle = StyleSpecification;

export type MapLayer = Extract<
  LayerSpecification,
  { type: 'circle' | 'fill-extrusion' | 'line' | 'symbol' }
>;

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapSource {
  id: string;
  data: GeoJSON.FeatureCollection;
  layers: MapLayer[];
  /** Receives every feature of this source near the pressed `position`. */
  onPress?: (features: GeoJSON.Feature[], position: Position) => void;
}

/** A view centred on a position. Unlike a symbol layer, its text needs no remote glyphs. */
export interface MapMarker {
  id: string;
  position: Position;
  view: ReactElement;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A north-up map that fills its parent. It draws what it is given and holds no product logic. */
export interface MapViewProps {
  mapStyle: MapStyle;
  /** The map moves whenever this is a new object, and otherwise follows the user's gestures. */
  camera: MapCamera;
  cameraDurationMs: number;
  images: Record<string, ImageRequireSource>;
  /** Drawn in order. The ids and their order must not change while the map is mounted. */
  sources: MapSource[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** A press that hit no marker and no pressable source. */
  onPress?: (position: Position) => void;
  /** Called when a gesture or an animation has ended. */
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;

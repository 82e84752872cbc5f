import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, TurboModuleRegistry } from 'react-native';

import type { MapViewProps } from '@/adapters/map-view';
import { NativeMapView } from '@/adapters/native/map-view';
import { createPinSource } from '@/components/map/pin-source';

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = { setStop: jest.fn(), onLog: () => ({ remove() {} }) };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});

const cameraModule = TurboModuleRegistry.getEnforcing<{
  setStop: jest.Mock;
  getConstants(): object;
}>('MLRNCameraModule');

const PIN = {
  id: 'kelter',
  name: 'Zur Alten Kelter',
  area: 'restaurant',
  lat: 49.41,
  lng: 8.7,
} as const;

const DEFAULT_PROPS: MapViewProps = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  camera: { center: { lat: 49.4, lng: 8.6 }, zoom: 13 },
  cameraDurationMs: 300,
  images: {},
  sources: [],
  markers: [],
  isInteractive: true,
};

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<NativeMapView {...DEFAULT_PROPS} {...props} />, {
    createNodeMock: () => ({ _nativeTag: 1 }),
  });
  fireEvent(screen.getByTestId('map-view'), 'layout');
}

function emitNativeEvent(
  element: { props: Record<string, (event: unknown) => void> },
  propName: string,
  nativeEvent: unknown = null,
) {
  const event = { nativeEvent, stopPropagation: jest.fn() };
  act(() => element.props[propName]!(event));
  return event;
}

function finishLoading() {
  emitNativeEvent(screen.getByTestId('map'), 'onDidFinishLoadingStyle');
}

function findNativeView(props: object) {
  return screen.UNSAFE_getAllByProps(props).at(-1)!;
}

beforeEach(() => cameraModule.setStop.mockClear());

test('passes the style inline, so that no request precedes the sources', () => {
  renderMap();

  expect(JSON.parse(screen.getByTestId('map').props.mapStyle)).toEqual(DEFAULT_PROPS.mapStyle);
});

test('starts at the camera, with the longitude first', () => {
  renderMap();

  expect(findNativeView({ minZoom: 4 }).props.initialViewState).toEqual({
    center: [8.6, 49.4],
    zoom: 13,
  });
});

test('defers a camera change until the map has loaded', () => {
  renderMap();
  screen.rerender(
    <NativeMapView {...DEFAULT_PROPS} camera={{ center: { lat: 48, lng: 7.8 }, zoom: 10 }} />,
  );
  expect(cameraModule.setStop).not.toHaveBeenCalled();

  finishLoading();

  expect(cameraModule.setStop.mock.calls).toEqual([
    [expect.anything(), { center: [7.8, 48], zoom: 10, duration: 300, easing: 'ease' }],
  ]);
});

test('keeps the position that a gesture chose when it renders with the same camera', () => {
  renderMap();
  finishLoading();
  cameraModule.setStop.mockClear();

  screen.rerender(
    <NativeMapView {...DEFAULT_PROPS} sources={[createPinSource([PIN], undefined)]} />,
  );

  expect(cameraModule.setStop).not.toHaveBeenCalled();
});

test('reports the camera after a gesture', () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });
  finishLoading();

  emitNativeEvent(screen.getByTestId('map'), 'onRegionDidChange', {
    center: [8.7, 49.5],
    zoom: 11,
    userInteraction: true,
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 49.5, lng: 8.7 }, zoom: 11 }, true);
});

test('ignores the default camera of a map that has not loaded', () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  emitNativeEvent(screen.getByTestId('map'), 'onRegionDidChange', {
    center: [0, 0],
    zoom: 0,
    userInteraction: false,
  });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('draws pins with images and without glyphs', () => {
  renderMap({ sources: [createPinSource([PIN], undefined)] });

  const [pinLayer] = screen.getAllByTestId('mlrn-symbol-layer');

  expect(Object.keys(pinLayer!.props.reactStyle)).toEqual([
    'iconImage',
    'iconSize',
    'iconAllowOverlap',
    'iconPadding',
  ]);
});

test('reports a pressed pin, and keeps the press from the map', () => {
  const onSelect = jest.fn();
  const source = createPinSource([PIN], undefined, onSelect);
  renderMap({ sources: [source] });

  const event = emitNativeEvent(findNativeView({ hasOnPress: true }), 'onPress', {
    features: source.data.features,
    lngLat: [8.7, 49.41],
  });

  expect(onSelect).toHaveBeenCalledWith(PIN);
  expect(event.stopPropagation).toHaveBeenCalled();
});

test('reports the position of a press on the basemap', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  emitNativeEvent(screen.getByTestId('map'), 'onPress', { lngLat: [8.7, 49.41] });

  expect(onPress).toHaveBeenCalledWith({ lat: 49.41, lng: 8.7 });
});

test('reports a pressed marker', () => {
  const onPress = jest.fn();
  renderMap({
    markers: [
      {
        id: 'cluster',
        position: PIN,
        view: <Text>12</Text>,
        accessibilityLabel: '12 venues',
        onPress,
      },
    ],
  });

  fireEvent.press(screen.getByRole('button', { name: '12 venues' }), { stopPropagation() {} });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('disables gestures on a static map', () => {
  renderMap({ isInteractive: false });

  expect(screen.getByTestId('map').props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    doubleTapZoom: false,
  });
});

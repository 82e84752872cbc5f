import { screen } from '@testing-library/react-native';

import { FakeMapView } from './support/fakes/fake-map-view';
import { pressButton, renderEnglishApp } from './support/interactions';

/** Opens the map by a link, with an adapter that throws during rendering until it is repaired. */
async function openCrashingScreen() {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const MapView = jest.fn().mockImplementation(() => {
    throw new Error('MapView failed to render');
  });
  await renderEnglishApp({
    path: '/map',
    prepareDevice: (device) => Object.assign(device, { MapView }),
  });
  await screen.findByRole('heading', { name: 'That didn’t work' });
  return { repairMapView: () => MapView.mockImplementation(FakeMapView) };
}

test('a screen that has crashed renders again on retry', async () => {
  const { repairMapView } = await openCrashingScreen();
  repairMapView();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Route' })).toBeOnTheScreen();
});

test('a screen that keeps crashing can be left', async () => {
  await openCrashingScreen();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Near me' })).toBeOnTheScreen();
});

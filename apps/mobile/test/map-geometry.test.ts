import { getDistanceMeters, isInBoundingBox } from '@restaurant-finder/domain';
import fc from 'fast-check';
import { getDistanceFromLine } from 'geolib';

import { fitCamera, getVisibleBounds } from '@/components/map/map-camera';
import { createCorridorPolygons } from '@/features/route/corridor-polygons';

const SEED = 20270114;
const SIZE = { width: 390, height: 844 };

const germanPositions = fc.record({
  lat: fc.double({ min: 47.3, max: 55, noNaN: true }),
  lng: fc.double({ min: 5.9, max: 15, noNaN: true }),
});

test('a fitted camera shows every point', () => {
  const padding = { top: 160, bottom: 440, left: 40, right: 40 };

  const property = fc.property(fc.array(germanPositions, { minLength: 1 }), (points) => {
    const bounds = getVisibleBounds(fitCamera(points, SIZE, padding), SIZE);
    return points.every((point) => isInBoundingBox(point, bounds));
  });

  fc.assert(property, { seed: SEED });
});

test('the drawn corridor has the chosen width', () => {
  const [start, end] = [
    { lat: 49.4, lng: 8.7 },
    { lat: 49.3, lng: 8.9 },
  ];

  const [polygon] = createCorridorPolygons([start, end], 2000);

  const errorsMeters = polygon!.coordinates[0]!.map(([lng, lat]) =>
    Math.abs(getDistanceFromLine({ lat: lat!, lng: lng! }, start, end) - 2000),
  );
  expect(Math.max(...errorsMeters)).toBeLessThan(5);
});

test('the corridor of a route without length is a circle', () => {
  const center = { lat: 49.4, lng: 8.7 };

  const [polygon] = createCorridorPolygons([center, center], 500);

  const radii = polygon!.coordinates[0]!.map(([lng, lat]) =>
    getDistanceMeters({ lat: lat!, lng: lng! }, center),
  );
  expect(new Set(radii)).toEqual(new Set([500]));
});

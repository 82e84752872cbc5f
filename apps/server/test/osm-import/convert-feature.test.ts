import { expect, test } from 'vitest';

import { convertFeature } from '../../src/osm-import/convert-feature';
import { createFeature } from './create-feature';

test.each([
  [{ amenity: 'cafe' }, ['cafe_brunch']],
  [{ amenity: 'ice_cream' }, ['cafe_brunch']],
  [{ amenity: 'biergarten', shop: 'butcher' }, ['pub', 'butcher']],
  [{ amenity: 'bar', tourism: 'hostel' }, ['bar', 'guesthouse']],
  [{ amenity: null, shop: 'pastry' }, ['bakery']],
  [{ amenity: 'events_venue', tourism: 'chalet' }, ['holiday_lodging', 'event_room']],
  [{ amenity: 'fast_food', cuisine: 'burger' }, ['fast_food']],
  [{ amenity: 'fast_food', cuisine: 'pizza; kebab' }, ['snack']],
  [{ amenity: 'restaurant', cuisine: 'pizza', delivery: 'yes' }, ['restaurant', 'pizza_delivery']],
  [{ amenity: 'restaurant', delivery: 'only' }, ['restaurant', 'delivery_service']],
  [{ amenity: 'restaurant', tourism: 'hotel' }, ['restaurant', 'hotel']],
  [{ amenity: null, craft: 'caterer' }, ['catering']],
])('maps the tags %j to the areas %j', (tags, areas) => {
  expect(convertFeature(createFeature(1, tags))).toMatchObject({ areas });
});

test('maps tags to properties', () => {
  const feature = createFeature(1, { wheelchair: 'yes', dog: 'no', cuisine: 'italian' });

  expect(convertFeature(feature)).toMatchObject({ properties: ['step_free', 'italian'] });
});

test("reads the id from osmium's attributes", () => {
  const feature = { ...createFeature(1, { '@type': 'way', '@id': 42 }), id: undefined };

  expect(convertFeature(feature)).toMatchObject({ osmId: 'way/42' });
});

test('locates a polygon at its centre', () => {
  const ring = [
    [8.5, 49.25],
    [8.75, 49.25],
    [8.75, 49.5],
    [8.5, 49.25],
  ];
  const feature = { ...createFeature(1), geometry: { type: 'Polygon', coordinates: [ring] } };

  expect(convertFeature(feature)).toMatchObject({ lat: 49.375, lng: 8.625 });
});

test('takes a missing town from the coordinates', () => {
  expect(convertFeature(createFeature(1))).toMatchObject({ town: 'Heidelberg' });
});

test('drops a website that is no HTTP address', () => {
  const feature = createFeature(1, { website: 'javascript:alert(1)' });

  expect(convertFeature(feature)).toMatchObject({ website: null });
});

test.each([
  ['not a GeoJSON feature', 42],
  ['no tag of a supported venue type', createFeature(1, { amenity: 'bench' })],
  ['no name', createFeature(1, { name: ' ' })],
  ['no valid coordinates', { ...createFeature(1), geometry: null }],
  ['outside Germany', { ...createFeature(1), geometry: { coordinates: [2.35, 48.85] } }],
])('skips a feature with the reason "%s"', (expectedReason, feature) => {
  expect(convertFeature(feature)).toBe(expectedReason);
});

test.each([
  ['Mannheim', 49.4836, 8.4605, 'BW'],
  ['Ludwigshafen', 49.4836, 8.4605, 'RP'],
  ['Ulm', 48.3955, 9.9975, 'BW'],
  ['Ulm-Mitte', 48.3955, 9.9975, 'BW'],
  ['Neu-Ulm', 48.3955, 9.9975, 'BY'],
  ['Mainz', 50.009, 8.284, 'RP'],
  ['Wiesbaden', 50.009, 8.284, 'HE'],
  ['Mainz-Kastel', 50.009, 8.284, 'HE'],
  ['München', 49.4094, 8.6942, 'BW'],
])('without a postcode, "%s" at %d, %d lies in %s', (town, lat, lng, state) => {
  const feature = {
    ...createFeature(1, { 'addr:city': town }),
    geometry: { coordinates: [lng, lat] },
  };

  expect(convertFeature(feature)).toMatchObject({ hours: { state } });
});

import { expect, test } from 'vitest';

import { townFileGeocoder } from '../../src/towns/geocoder';

test('resolves an address to the centre of its town', async () => {
  const result = await townFileGeocoder.geocode({ postcode: '69117', town: 'heidelberg' });

  expect(result).toEqual({ lat: 49.4077, lng: 8.6908, town: 'Heidelberg', state: 'BW' });
});

test('uses the postcode where the town is the name of a quarter', async () => {
  const result = await townFileGeocoder.geocode({ postcode: '69118', town: 'Ziegelhausen' });

  expect(result?.town).toBe('Heidelberg');
});

test('finds no position for an unknown address without a pin', async () => {
  expect(await townFileGeocoder.geocode({ postcode: '00000', town: 'Nirgendheim' })).toBeNull();
});

test('takes the position of an unknown address from the pin', async () => {
  const pin = { lat: 52.5362, lng: 13.2 };

  const result = await townFileGeocoder.geocode({ postcode: '00000', town: 'Nirgendheim', pin });

  expect(result).toMatchObject({ ...pin, state: 'BE' });
});

test.each([
  ['89073', 'BW'],
  ['89231', 'BY'],
])('at a state border, the postcode %s selects the state %s', async (postcode, expectedState) => {
  const pin = { lat: 48.3955, lng: 9.9965 };

  const result = await townFileGeocoder.geocode({ postcode, town: 'Ulm', pin });

  expect(result?.state).toBe(expectedState);
});

test('finds no position for a pin outside Germany', async () => {
  const pin = { lat: 48.8566, lng: 2.3522 };

  expect(await townFileGeocoder.geocode({ postcode: '69117', town: 'Heidelberg', pin })).toBeNull();
});

import { expect, test } from 'vitest';

import { fakeGeocoder } from '../../../../dev/fakes/fake-geocoder';
import { setUpServer } from '../set-up-server';
import { createOperator, HEIDELBERG } from '../support';

const server = await setUpServer({ dependencies: { geocoder: fakeGeocoder } });

test('resolves an address through the geocoder of the entry point', async () => {
  const { api } = await createOperator(server);

  const address = await api.addresses.geocode({ postcode: '00000', town: 'Beispielhausen' });

  expect(address).toMatchObject({ ...HEIDELBERG, town: 'Beispielhausen' });
});

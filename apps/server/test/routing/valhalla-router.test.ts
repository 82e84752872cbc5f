import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import polylineCodec from '@googlemaps/polyline-codec';
import { expect, onTestFinished, test } from 'vitest';

import { createValhallaRouter } from '../../src/routing/valhalla-router';

const START = { lat: 49.409321, lng: 8.693665 };
const VIA = { lat: 49.428, lng: 8.686 };
const DESTINATION = { lat: 49.417, lng: 8.73 };

/** A leg as Valhalla's turn-by-turn API returns it: a polyline with six decimal digits. */
function buildLeg(...points: (typeof START)[]) {
  return { shape: polylineCodec.encode(points, 6) };
}

function respondWithTrip(legs = [buildLeg(START, DESTINATION)]) {
  const trip = { legs, summary: { length: 8.26, time: 812.4 }, status: 0, units: 'kilometers' };
  return (response: ServerResponse) => response.end(JSON.stringify({ trip }));
}

async function startValhalla(respond: (response: ServerResponse) => unknown) {
  const requests: { path?: string; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

test.each([
  ['drive', 'auto'],
  ['bike', 'bicycle'],
  ['walk', 'pedestrian'],
] as const)('requests the mode %s with the costing model %s', async (mode, costing) => {
  const valhalla = await startValhalla(respondWithTrip());

  await createValhallaRouter(valhalla.url).planRoute([VIA, DESTINATION], mode);

  const locations = [
    { lat: 49.428, lon: 8.686 },
    { lat: 49.417, lon: 8.73 },
  ];
  expect(valhalla.requests).toMatchObject([{ path: '/route', body: { costing, locations } }]);
});

test('keeps the path and query of the base URL', async () => {
  const valhalla = await startValhalla(respondWithTrip());

  await createValhallaRouter(`${valhalla.url}/v1/?api_key=k`).planRoute([START, VIA], 'drive');

  expect(valhalla.requests[0]?.path).toBe('/v1/route?api_key=k');
});

test('joins the legs into one route in metres and seconds', async () => {
  const valhalla = await startValhalla(
    respondWithTrip([buildLeg(START, VIA), buildLeg(VIA, DESTINATION)]),
  );

  const route = await createValhallaRouter(valhalla.url).planRoute(
    [START, VIA, DESTINATION],
    'drive',
  );

  expect(route).toEqual({
    kind: 'road',
    coordinates: [START, VIA, VIA, DESTINATION],
    distanceMeters: 8260,
    durationSeconds: 812,
  });
});

test('drops the points on a straight stretch', async () => {
  const points = [49.4, 49.41, 49.42].map((lat) => ({ lat, lng: 8.7 }));
  const valhalla = await startValhalla(respondWithTrip([buildLeg(...points)]));

  const route = await createValhallaRouter(valhalla.url).planRoute([START, VIA], 'drive');

  expect(route.coordinates).toEqual([points[0], points[2]]);
});

test('rejects when Valhalla finds no road', async () => {
  const error = { error_code: 171, error: 'No suitable edges near location', status_code: 400 };
  const valhalla = await startValhalla((response) =>
    response.writeHead(400).end(JSON.stringify(error)),
  );

  const route = createValhallaRouter(valhalla.url).planRoute([START, VIA], 'drive');

  await expect(route).rejects.toThrow('status 400');
});

test('rejects a response without a trip', async () => {
  const valhalla = await startValhalla((response) => response.end('{}'));

  const route = createValhallaRouter(valhalla.url).planRoute([START, VIA], 'drive');

  await expect(route).rejects.toThrow('without a trip');
});

test('rejects after the timeout', async () => {
  const valhalla = await startValhalla(() => {});

  const route = createValhallaRouter(valhalla.url, 50).planRoute([START, VIA], 'drive');

  await expect(route).rejects.toMatchObject({ name: 'TimeoutError' });
});

import { networkInterfaces } from 'node:os';
import { type } from 'arktype';

const Port = type('string.integer.parse').to('1 <= number <= 65535');

const DevEnvironment = type({
  DATABASE_URL: 'string.url',
  HOST: 'string > 0 = "127.0.0.1"',
  PORT: Port.default('3000'),
  METRO_PORT: Port.default('8081'),
  PREVIEW_PORT: Port.default('8082'),
  PHOTO_DIRECTORY: 'string > 0 = ".data/photos"',
  'DEMO_PHOTO_DIRECTORY?': 'string',
  'VALHALLA_URL?': 'string.url',
});

export type DevSettings = typeof DevEnvironment.infer;

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  return DevEnvironment.assert({ ...environment });
}

/** A phone cannot connect to the wildcard address, so it gets this computer's network address. */
export function getReachableHost(host: string): string {
  if (host !== '0.0.0.0') return host;
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return networkAddress?.address ?? '127.0.0.1';
}

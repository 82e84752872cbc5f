import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROUTES_DIRECTORY = join(__dirname, '../../src/app');

const routePaths = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx'))
  .map((path) => `./${path}`);

/**
 * What Metro's `require.context` returns for the routes. expo-router's testing library has one too,
 * but importing it replaces Reanimated with an incomplete mock.
 */
export const routeContext = Object.assign(
  (path: string) => jest.requireActual(join(ROUTES_DIRECTORY, path)),
  {
    id: ROUTES_DIRECTORY,
    keys: () => routePaths,
    resolve: (path: string) => path,
  },
);

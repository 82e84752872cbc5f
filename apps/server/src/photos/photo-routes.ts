import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

export function registerPhotoRoutes(
  _app: FastifyInstance,
  _dependencies: Dependencies,
): Promise<void> {
  return Promise.resolve();
}

import cors from '@fastify/cors';

import { type Clock, systemClock } from '../../apps/server/src/clock';
import { createServer, type ServerOptions } from '../../apps/server/src/create-server';
import { connectDatabase } from '../../apps/server/src/database/connection';
import { migrateDatabase } from '../../apps/server/src/database/migrate';
import type { Dependencies } from '../../apps/server/src/dependencies';
import { createDiskPhotoStore } from '../../apps/server/src/photos/photo-store';
import type { Router } from '../../apps/server/src/routing/router';
import { straightLineRouter } from '../../apps/server/src/routing/straight-line-router';
import { townFileGeocoder } from '../../apps/server/src/towns/geocoder';
import { createFakeMailer, type FakeMailer } from '../fakes/fake-mailer';
import { createFakePushSender } from '../fakes/fake-push-sender';
import { ensureDatabase } from './ensure-database';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions extends ServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  clock?: Clock;
  mailer?: FakeMailer;
  router?: Router;
}

export interface DevServer {
  /** The origin, without `/api`. */
  url: string;
  dependencies: Dependencies;
  mailer: FakeMailer;
  close(): Promise<void>;
}

/** Creates and migrates the database, and serves the API with recorded mail and push messages. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { host = '127.0.0.1', port = 0, mailer = createFakeMailer() } = options;
  await ensureDatabase(options.databaseUrl);
  const dependencies: Dependencies = {
    ...connectDatabase(options.databaseUrl),
    clock: options.clock ?? systemClock,
    mailer,
    pushSender: createFakePushSender(),
    photoStore: createDiskPhotoStore(options.photoDirectory),
    geocoder: townFileGeocoder,
    router: options.router ?? straightLineRouter,
    authSecret: 'development',
    legalLinks: {
      imprintUrl: 'https://example.org/impressum',
      privacyUrl: 'https://example.org/datenschutz',
    },
  };
  await migrateDatabase(dependencies);

  const app = await createServer(dependencies, options);
  // Only the browser preview needs CORS.
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  return {
    url: await app.listen({ host, port }),
    dependencies,
    mailer,
    async close() {
      await app.close();
      await dependencies.pool.end();
    },
  };
}

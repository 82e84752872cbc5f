import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { ApiError } from './api/api-error';
import type { Dependencies } from './dependencies';
import { getClientAddress } from './http/client-address';
import { closeConnectionsWhenDrained } from './http/drain-connections';
import { handleError } from './http/error-handler';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerOperationRoutes } from './http/operation-routes';
import { addSecurityHeaders } from './http/security-headers';
import { registerSystemRoutes } from './http/system-routes';
import { startJobRunner } from './jobs/job-runner';
import { registerPhotoRoutes } from './photos/photo-routes';
import { registerSocketRoute } from './socket/socket-route';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const DEFAULT_REQUESTS_PER_MINUTE = 3000;
const DEFAULT_JOB_LEASE_SECONDS = 120;

export interface ServerOptions {
  /** Defaults to the level `warn`. */
  log?: LogOptions;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` counts. */
  trustedProxies?: string;
  /** The limit for each client address on each server. */
  requestsPerMinute?: number;
  /** Defaults to true. */
  shouldRunJobs?: boolean;
  /** A job that runs for longer is presumed lost with its server, and is started again. */
  jobLeaseSeconds?: number;
}

/** The database must be migrated. `close()` drains the requests and jobs, but keeps the pool. */
export async function createServer(
  dependencies: Dependencies,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(options.log ?? { level: 'warn' }),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'No route matches the method and path');
  });

  addSecurityHeaders(app);
  closeConnectionsWhenDrained(app);
  await app.register(rateLimit, {
    max: options.requestsPerMinute ?? DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: getClientAddress,
    // No client reads the remaining quota. A refusal still has `Retry-After`.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // For a page of a list, setting up a stream costs more than compressing it.
    syncThreshold: 64 * 1024,
    zlibOptions: { level: 3 },
  });

  await registerSocketRoute(app, dependencies);
  registerSystemRoutes(app, dependencies);
  registerOperationRoutes(app, dependencies);
  await registerPhotoRoutes(app, dependencies);

  if (options.shouldRunJobs ?? true) {
    const leaseSeconds = options.jobLeaseSeconds ?? DEFAULT_JOB_LEASE_SECONDS;
    app.addHook('onClose', await startJobRunner(dependencies, app.log, leaseSeconds));
  }
  return app;
}

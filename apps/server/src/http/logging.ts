import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/**
 * A log holds no code, token, contact data or position: a request appears as its route pattern,
 * and an error without its properties, in which the database driver repeats row values.
 */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}

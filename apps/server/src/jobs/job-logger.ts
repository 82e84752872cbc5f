import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

export const silentJobLogger = new Logger(() => () => undefined);

/** Forwards warnings and errors. Their metadata is omitted, since it holds whole error objects. */
export function createJobLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message: string) => {
    if (level === 'error') log.error(message);
    if (level === 'warning') log.warn(message);
  });
}

import type { FastifyInstance } from 'fastify';

const CHECK_INTERVAL_MS = 100;

/**
 * `close()` ends only the connections that are idle at that moment. Without this, one that was
 * serving a request would delay the shutdown for the 72 s of its keep-alive timeout.
 */
export function closeConnectionsWhenDrained(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', (done) => {
    timer = setInterval(() => app.server.closeIdleConnections(), CHECK_INTERVAL_MS);
    done();
  });
  app.addHook('onClose', (_app, done) => {
    clearInterval(timer);
    done();
  });
}

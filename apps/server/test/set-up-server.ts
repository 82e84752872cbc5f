import { afterAll, beforeEach } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './support';

/** Starts one server for the calling test file, and resets it before each test. */
export async function setUpServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}

import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { loadEnvFiles } from '../../../../../dev/load-env-files';
import { startTestRun } from '../../../../server/test/support';
import { type Backend, operations, startBackend } from './operations.mjs';

interface OperationCall {
  workerId: string;
  name: keyof typeof operations;
  args: unknown[];
}

loadEnvFiles();
const dropDatabases = startTestRun();
/** Each Jest worker has its own server and database. */
const backends = new Map<string, Promise<Backend>>();

/** An API client cannot be serialized; the test process creates its own from the token. */
function omitApiClient(_key: string, value: unknown) {
  return value instanceof Object && 'api' in value ? { ...value, api: undefined } : value;
}

async function runOperation(request: IncomingMessage) {
  const { workerId, name, args } = (await json(request)) as OperationCall;
  if (!backends.has(workerId)) backends.set(workerId, startBackend());
  const result = await Reflect.apply(operations[name], undefined, [
    await backends.get(workerId),
    ...args,
  ]);
  return JSON.stringify({ result }, omitApiClient);
}

const controlServer = createServer((request, response) => {
  response.setHeader('connection', 'close');
  runOperation(request).then(
    (body) => response.end(body),
    (error) => response.writeHead(500).end(error.stack),
  );
});

controlServer.listen(0, '127.0.0.1', () => {
  process.send!(`http://127.0.0.1:${(controlServer.address() as AddressInfo).port}`);
});

process.once('disconnect', async () => {
  controlServer.close();
  await Promise.allSettled([...backends.values()].map(async (backend) => (await backend).stop()));
  await dropDatabases();
});

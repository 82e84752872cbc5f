import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export interface Preview {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

async function fetchPageWhenListening(url: string): Promise<string> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro did not answer at ${url} within ${START_TIMEOUT_MS} ms`);
}

/** The first build takes minutes, which must not count against a page's timeout. */
async function waitForBundle(url: string): Promise<void> {
  const html = await fetchPageWhenListening(url);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} loads no bundle`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the preview: ${body.slice(0, 2000)}`);
}

/** Starts Metro for the preview, unless PREVIEW_URL names one that is running. */
export async function startPreview(): Promise<Preview> {
  if (process.env.PREVIEW_URL) {
    await waitForBundle(process.env.PREVIEW_URL);
    return { url: process.env.PREVIEW_URL, stop() {} };
  }

  const port = await findFreePort();
  const expoPath = join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoPath, 'start', '--no-dev', '--localhost', '--port', String(port)],
    {
      cwd: join(REPOSITORY_DIRECTORY, 'dev/preview'),
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
      stdio: 'ignore',
    },
  );
  const preview = { url: `http://localhost:${port}`, stop: () => void metro.kill() };
  try {
    await waitForBundle(preview.url);
    return preview;
  } catch (error) {
    preview.stop();
    throw error;
  }
}

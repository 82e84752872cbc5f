import type { Adapters } from '@/adapters/adapters';
import type { Stores } from '@/state/stores';

import { NetworkError } from './errors';

const SLOW_RESPONSE_MS = 4000;
const REQUEST_TIMEOUT_MS = 20_000;

/** Sends `request` with a timeout, and records in `stores.connection` whether reads are answered. */
export async function sendRequest(
  { fetch }: Adapters,
  { connection }: Stores,
  request: Request,
  signal?: AbortSignal,
): Promise<Response> {
  const isRead = request.method === 'GET';

  function markUnresponsive(): void {
    if (isRead && !signal?.aborted) connection.setState({ isServerResponsive: false });
  }

  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  const slowTimer = setTimeout(markUnresponsive, SLOW_RESPONSE_MS);
  const timeoutTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: Object.fromEntries(request.headers.entries()),
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    if (response.status < 500) connection.setState({ isServerResponsive: true });
    else markUnresponsive();
    return response;
  } catch (cause) {
    markUnresponsive();
    throw new NetworkError(`${request.method} request got no response`, { cause });
  } finally {
    clearTimeout(slowTimer);
    clearTimeout(timeoutTimer);
  }
}

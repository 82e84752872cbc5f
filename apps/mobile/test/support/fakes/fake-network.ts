import { createEmitter } from '../../../../../dev/fake-adapters/create-emitter';
import { nodeNetwork } from '../node-network';

export type RequestFault = 'network_error' | 'server_error' | 'lost_response' | 'no_response';

const CLOSED_WEBSOCKET_STATE = 3;

/** Passes requests to the real server, unless a test has cut the connection or added a fault. */
export function createFakeNetwork() {
  const connectivityChanges = createEmitter<boolean>();
  const faults = new Set<{ pattern: RegExp; fault: RequestFault }>();
  const holds: { pattern: RegExp; release: Promise<void> }[] = [];
  const sockets = new Set<WebSocket>();
  /** Each entry has the form "GET /api/venues?lat=49.4". */
  const requests: string[] = [];
  let isOnline = true;
  let areSocketsBlocked = false;

  async function fetchWithFaults(input: RequestInfo | URL, init?: RequestInit) {
    const request = new Request(input, init);
    const { pathname, search } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}${search}`;
    requests.push(requestLine);

    const fault = [...faults].find(({ pattern }) => pattern.test(requestLine))?.fault;
    if (!isOnline || fault === 'network_error') throw new TypeError('Network request failed');
    if (fault === 'server_error') return new Response(null, { status: 500 });
    if (fault === 'no_response') return new Promise<Response>(() => {});
    const response = await nodeNetwork.fetch(request);
    if (fault === 'lost_response') throw new TypeError('Network request failed');
    await holds.find(({ pattern }) => pattern.test(requestLine))?.release;
    return response;
  }

  class TrackedWebSocket extends nodeNetwork.WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(String(url), protocols);
      // Unlike a phone's WebSocket, ws throws an error event that has no listener.
      this.addEventListener('error', () => {});
      sockets.add(this);
      if (!isOnline || areSocketsBlocked) this.close();
    }
  }

  function closeSockets() {
    for (const socket of sockets) if (socket.readyState !== CLOSED_WEBSOCKET_STATE) socket.close();
    sockets.clear();
  }

  return {
    requests,
    fetch: fetchWithFaults,
    WebSocket: TrackedWebSocket,
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        listener(isOnline);
        return connectivityChanges.subscribe(listener);
      },
    },

    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      if (!isOnline) closeSockets();
      connectivityChanges.emit(isOnline);
    },

    /** Fails each later socket, as a proxy without WebSocket support does. */
    blockSockets() {
      areSocketsBlocked = true;
    },

    /** Delays the responses to the matching request lines, until the returned function is called. */
    holdResponses(pattern: RegExp) {
      let releaseResponses = () => {};
      holds.push({ pattern, release: new Promise((resolve) => (releaseResponses = resolve)) });
      return releaseResponses;
    },

    /** Applies to the request lines that match `pattern`, until the returned function is called. */
    addFault(pattern: RegExp, fault: RequestFault) {
      const entry = { pattern, fault };
      faults.add(entry);
      return () => void faults.delete(entry);
    },
  };
}

import pg from 'pg';

import { SOCKET_EVENT_CHANNEL, type SocketEvent } from './socket-events';

const RECONNECT_DELAY_MS = 1000;

export interface EventListener {
  isConnected(): boolean;
  stop(): Promise<void>;
}

interface ListenerCallbacks {
  onEvent: (event: SocketEvent) => void;
  /** Events are lost from this call until `isConnected` is true again. */
  onDisconnect: () => void;
}

/** Listens on a connection of its own, and reconnects until it is stopped. */
export async function startEventListener(
  pool: pg.Pool,
  { onEvent, onDisconnect }: ListenerCallbacks,
): Promise<EventListener> {
  let client: pg.Client;
  let isConnected = false;
  let isStopped = false;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const newClient = new pg.Client(pool.options);
    client = newClient;
    newClient.on('notification', ({ payload }) => {
      if (payload) onEvent(JSON.parse(payload) as SocketEvent);
    });
    newClient.on('error', () => void newClient.end());
    newClient.once('end', () => {
      isConnected = false;
      if (isStopped) return;
      onDisconnect();
      reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${SOCKET_EVENT_CHANNEL}`);
      isConnected = true;
    } catch {
      await newClient.end();
    }
  }

  await connect();
  return {
    isConnected: () => isConnected,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}

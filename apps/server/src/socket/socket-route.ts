import websocket from '@fastify/websocket';
import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  SocketClientMessage,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import { findSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { startEventListener } from './event-listener';
import { createSocketRegistry, sendMessage } from './socket-registry';

const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
// Close codes of RFC 6455 and its IANA registry.
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const parseClientMessage = type('string.json.parse').to(SocketClientMessage);

/** Keeps proxies from closing an idle socket, and ends one whose device has gone. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

export async function registerSocketRoute(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  const registry = createSocketRegistry(dependencies.database);

  /** The clients reconnect and then refetch what they missed. */
  function disconnectClients(): void {
    for (const socket of app.websocketServer.clients) socket.close(TRY_AGAIN_LATER);
  }

  const listener = await startEventListener(dependencies.pool, {
    onEvent: (event) => void registry.dispatch(event).catch(disconnectClients),
    onDisconnect: disconnectClients,
  });
  app.addHook('onClose', () => listener.stop());

  async function authenticate(socket: WebSocket, text: string): Promise<void> {
    const message = parseClientMessage(text);
    if (message instanceof type.errors) return socket.close(POLICY_VIOLATION);
    const session = await findSession(dependencies, message.token);
    if (!session) return socket.close(SOCKET_UNAUTHORIZED_CODE);
    if (!listener.isConnected()) return socket.close(TRY_AGAIN_LATER);
    if (socket.readyState !== socket.OPEN) return;
    registry.add(socket, session);
    startHeartbeat(socket);
    sendMessage(socket, { type: 'ready' });
  }

  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    const timeout = setTimeout(() => socket.close(POLICY_VIOLATION), AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (data: Buffer) => {
      clearTimeout(timeout);
      authenticate(socket, data.toString()).catch(() => socket.close(TRY_AGAIN_LATER));
    });
  });
}

import { once } from 'node:events';
import { SOCKET_PATH, type SocketServerMessage } from '@restaurant-finder/domain';
import { WebSocket } from 'ws';

export interface TestSocket {
  /** The messages after `ready`. */
  messages: SocketServerMessage[];
  closeCode: Promise<number>;
}

/** Resolves once the server has accepted `token` or closed the socket. */
export async function openSocket(origin: string, token: string): Promise<TestSocket> {
  const socket = new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH);
  const messages: SocketServerMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data: Buffer) => {
    const message = JSON.parse(data.toString()) as SocketServerMessage;
    if (message.type !== 'ready') messages.push(message);
  });

  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { messages, closeCode };
}

import { SOCKET_UNAUTHORIZED_CODE, type SocketServerMessage } from '@restaurant-finder/domain';
import type { WebSocket } from 'ws';

import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { findNotification, toUserNotification } from '../notifications/notification-records';
import type { SocketEvent } from './socket-events';

export interface SocketRegistry {
  add(socket: WebSocket, session: Session): void;
  /** Forwards `event` to the sockets that its user has on this server. */
  dispatch(event: SocketEvent): Promise<void>;
}

export function sendMessage(socket: WebSocket, message: SocketServerMessage): void {
  socket.send(JSON.stringify(message));
}

export function createSocketRegistry(database: Database): SocketRegistry {
  /** Maps each user id to the user's sockets and their session ids. */
  const socketsByUser = new Map<string, Map<WebSocket, string>>();

  function broadcast(userId: string, message: SocketServerMessage): void {
    for (const socket of socketsByUser.get(userId)?.keys() ?? []) sendMessage(socket, message);
  }

  return {
    add(socket, { user, sessionId }) {
      const sockets = socketsByUser.get(user.id) ?? new Map<WebSocket, string>();
      socketsByUser.set(user.id, sockets.set(socket, sessionId));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) socketsByUser.delete(user.id);
      });
    },
    async dispatch(event) {
      const sockets = socketsByUser.get(event.userId);
      if (!sockets) return;

      if (event.type === 'booking_changed') {
        broadcast(event.userId, { type: event.type, bookingId: event.bookingId });
      } else if (event.type === 'notification') {
        const record = await findNotification(database, event.notificationId);
        if (!record) return;
        broadcast(event.userId, {
          type: event.type,
          notification: toUserNotification(record, record.locale),
        });
      } else {
        for (const [socket, sessionId] of sockets) {
          if (!event.sessionId || event.sessionId === sessionId)
            socket.close(SOCKET_UNAUTHORIZED_CODE);
        }
      }
    },
  };
}

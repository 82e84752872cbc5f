import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  type SocketClientMessage,
  SocketServerMessage,
} from '@restaurant-finder/domain';
import { useQueryClient } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';
import { useIsOffline } from '@/state/use-connection';
import { useSessionToken } from '@/state/use-session';

import { invalidateBookings } from './booking-cache';
import { expireSession } from './session';

const MIN_RECONNECTION_DELAY_MS = 1000;

/**
 * Holds the socket open while a user is signed in and online, and refetches what it reports.
 * `hasSettled` becomes true once the session's first connection is ready or has failed.
 */
export function useLiveUpdates(): { hasSettled: boolean } {
  const services = useServices();
  const { WebSocket, appState, toast } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSessionToken();
  const isOffline = useIsOffline();
  const [settledToken, setSettledToken] = useState<string>();

  useEffect(() => {
    if (token === null || isOffline) return;
    const { stores, config } = services;

    function handleMessage(message: SocketServerMessage): void {
      if (message.type === 'notification') {
        toast.show(message.notification.title, 'info');
        // A moderator's decision may change the user's role or any of their venues.
        if (message.notification.bookingId === null) void queryClient.invalidateQueries();
      }
      invalidateBookings(services, queryClient);
    }

    const url = config.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH;
    const socket = new ReconnectingWebSocket(url, [], {
      WebSocket,
      minReconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    });
    const authentication: SocketClientMessage = { type: 'authenticate', token };
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      // A newer server may send message types that this version does not know.
      const message: unknown = JSON.parse(String(data));
      if (SocketServerMessage.allows(message)) handleMessage(message);
      setSettledToken(token);
    };
    socket.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHORIZED_CODE) expireSession(stores, token);
      setSettledToken(token);
    };
    // The system may drop a suspended app's connection without a close event.
    const unsubscribe = appState.subscribe((isForeground) => {
      if (isForeground) socket.reconnect();
    });
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [appState, isOffline, queryClient, services, toast, token, WebSocket]);

  return { hasSettled: settledToken === token };
}

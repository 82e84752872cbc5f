import {
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  SocketServerMessage,
  type SocketClientMessage,
} from '@restaurant-finder/domain';
import { useQueryClient } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { useAdapters } from '@/adapters/context';
import { useServices } from '@/state/services';
import { useIsOffline } from '@/state/use-connection';
import { useSessionToken } from '@/state/use-session';
import { expireSession } from './session';

const MIN_RECONNECTION_DELAY_MS = 1000;

/** Holds the socket open while a user is signed in and online, and refetches what it reports. */
export function useLiveUpdates(): void {
  const { api, stores, config } = useServices();
  const { WebSocket, appState, toast } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSessionToken();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (token === null || isOffline) return;

    function handleMessage(message: SocketServerMessage): void {
      if (message.type === 'notification') {
        toast.show(message.notification.title, 'info');
        // A moderator's decision may change the user's role or any of their venues.
        if (message.notification.bookingId === null) void queryClient.invalidateQueries();
      }
      void queryClient.invalidateQueries({ queryKey: api.bookings.key() });
      void queryClient.invalidateQueries({ queryKey: api.notifications.key() });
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
    };
    socket.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHORIZED_CODE) expireSession(stores, token);
    };
    // The system may drop a suspended app's connection without a close event.
    const unsubscribe = appState.subscribe((isForeground) => {
      if (isForeground) socket.reconnect();
    });
    return () => {
      unsubscribe();
      socket.close();
    };
  }, [api, appState, config, isOffline, queryClient, stores, toast, token, WebSocket]);
}

import { type } from 'arktype';

import { UserNotification } from './notification';

export const SOCKET_PATH = '/api/socket';

/** The close code for an invalid or ended session. A client reconnects after any other code. */
export const SOCKET_UNAUTHORIZED_CODE = 4401;

/** The client's first and only message. */
export const SocketClientMessage = type({ type: "'authenticate'", token: 'string <= 200' });
export type SocketClientMessage = typeof SocketClientMessage.infer;

/**
 * `ready` follows authentication; the client then refetches what it missed while disconnected.
 * `booking_changed` reaches both parties, and `notification` only its recipient.
 */
export const SocketServerMessage = type.or(
  { type: "'ready'" },
  { type: "'booking_changed'", bookingId: 'string' },
  { type: "'notification'", notification: UserNotification },
);
export type SocketServerMessage = typeof SocketServerMessage.infer;

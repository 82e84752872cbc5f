import { sql } from 'kysely';

import type { Database } from '../database/connection';

export const SOCKET_EVENT_CHANNEL = 'socket_events';

export type SocketEvent = { userId: string } & (
  | { type: 'booking_changed'; bookingId: string }
  | { type: 'notification'; notificationId: string }
  /** Without `sessionId`, all sessions of the user have ended. */
  | { type: 'session_ended'; sessionId?: string }
);

/** Every server receives `event` when the transaction commits. */
export async function publishSocketEvent(transaction: Database, event: SocketEvent): Promise<void> {
  await sql`select pg_notify(${SOCKET_EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(
    transaction,
  );
}

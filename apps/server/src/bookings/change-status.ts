import type {
  BookingChange,
  BookingNotificationKind,
  BookingRole,
  BookingStatus,
} from '@restaurant-finder/domain';

import type { Database } from '../database/connection';
import { notifyUser } from '../notifications/notify-user';
import { publishSocketEvent } from '../socket/socket-events';
import type { BookingRow } from './booking-rows';

type Actor = BookingChange['actor'];

/** The notification of each party when an actor sets a status. */
const NOTIFICATION_KINDS: Partial<
  Record<`${Actor}:${BookingStatus}`, Partial<Record<BookingRole, BookingNotificationKind>>>
> = {
  'guest:pending': { operator: 'booking_requested' },
  'guest:cancelled': { operator: 'booking_cancelled_by_guest' },
  'operator:confirmed': { guest: 'booking_confirmed' },
  'operator:declined': { guest: 'booking_declined' },
  'operator:cancelled': { guest: 'booking_cancelled_by_operator' },
  'system:confirmed': { guest: 'booking_confirmed', operator: 'booking_confirmed_instantly' },
  'system:expired': { guest: 'booking_expired', operator: 'booking_missed' },
};

export interface StatusChange {
  status: BookingStatus;
  actor: Actor;
  reason?: string | null;
}

export async function notifyParties(
  transaction: Database,
  booking: BookingRow,
  { status, actor }: StatusChange,
  now: Date,
): Promise<void> {
  const kinds = NOTIFICATION_KINDS[`${actor}:${status}`];
  const parties = [
    { userId: booking.userId, kind: kinds?.guest },
    { userId: booking.operatorId, kind: kinds?.operator },
  ];
  for (const { userId, kind } of parties) {
    if (!userId) continue;
    await publishSocketEvent(transaction, {
      type: 'booking_changed',
      userId,
      bookingId: booking.id,
    });
    if (kind) await notifyUser(transaction, { userId, kind, bookingId: booking.id }, now);
  }
}

/** Stores `change` and notifies the parties. The caller has locked `booking` and checked the transition. */
export async function changeStatus(
  transaction: Database,
  booking: BookingRow,
  change: StatusChange,
  now: Date,
): Promise<BookingRow> {
  const { status, actor, reason = null } = change;
  const changedAt = (status === 'expired' ? booking.startsAt : now).toISOString();
  const history = [...booking.history, { status, actor, changedAt }];
  await transaction
    .updateTable('bookings')
    .set({ status, reason, history: JSON.stringify(history) })
    .where('id', '=', booking.id)
    .execute();
  await notifyParties(transaction, booking, change, now);
  return { ...booking, status, reason, history };
}

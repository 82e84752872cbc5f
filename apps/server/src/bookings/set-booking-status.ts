import {
  type Booking,
  type BookingRole,
  type BookingStatusUpdate,
  getAllowedTransitions,
  getEffectiveStatus,
  isReasonRequired,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import { selectBookings, toBooking } from './booking-rows';
import { changeStatus } from './change-status';
import { requireViewer } from './get-booking';

export function setBookingStatus(
  { database, clock }: Dependencies,
  user: User,
  update: BookingStatusUpdate,
): Promise<Booking> {
  return database.transaction().execute(async (transaction) => {
    const row = await selectBookings(transaction)
      .where('id', '=', update.id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const { booking, viewerRole } = requireViewer(row, user);
    // The time is read after the lock, since the booking may have started during the wait.
    const now = clock.now();

    const actor: BookingRole = update.status === 'cancelled' ? viewerRole : 'operator';
    if (actor === 'operator' && booking.operatorId !== user.id) {
      throw new ApiError('FORBIDDEN', `Only the operator can set status "${update.status}"`);
    }
    if (!getAllowedTransitions(booking, actor, now).includes(update.status)) {
      const status = getEffectiveStatus(booking, now);
      throw new ApiError(
        'TRANSITION_NOT_ALLOWED',
        `status cannot change from "${status}" to "${update.status}" now`,
        { status },
      );
    }
    const reason = update.status === 'confirmed' ? null : update.reason?.trim() || null;
    if (!reason && isReasonRequired(update.status, actor)) {
      throw new ApiError('REASON_REQUIRED', `reason is required for status "${update.status}"`);
    }

    const changed = await changeStatus(
      transaction,
      booking,
      { status: update.status, actor, reason },
      now,
    );
    return toBooking(changed, actor, now);
  });
}

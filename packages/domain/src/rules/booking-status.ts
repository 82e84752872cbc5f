import type { BookingRole, BookingStatus } from '../schemas/booking';

interface BookingState {
  status: BookingStatus;
  startsAt: Date | string;
}

const TRANSITIONS: Record<BookingRole, Partial<Record<BookingStatus, BookingStatus[]>>> = {
  guest: { pending: ['cancelled'], confirmed: ['cancelled'] },
  operator: { pending: ['confirmed', 'declined'], confirmed: ['cancelled'] },
};

function hasStarted({ startsAt }: BookingState, now: Date): boolean {
  return new Date(startsAt) <= now;
}

/** A pending booking is expired from its start, whether or not the job has stored that yet. */
export function getEffectiveStatus(booking: BookingState, now: Date): BookingStatus {
  return booking.status === 'pending' && hasStarted(booking, now) ? 'expired' : booking.status;
}

export function getAllowedTransitions(
  booking: BookingState,
  role: BookingRole,
  now: Date,
): BookingStatus[] {
  return hasStarted(booking, now) ? [] : (TRANSITIONS[role][booking.status] ?? []);
}

export function isReasonRequired(nextStatus: BookingStatus, role: BookingRole): boolean {
  return role === 'operator' && (nextStatus === 'declined' || nextStatus === 'cancelled');
}

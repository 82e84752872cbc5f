import { type } from 'arktype';

/** `seatCount` is the number of guests that confirmed tables may hold at any one time. */
export const InstantConfirmation = type({
  '+': 'reject',
  seatCount: '1 <= number.integer <= 2000',
  durationMinutes: '30 <= number.integer <= 480',
  maxPartySize: '1 <= number.integer <= 50',
  leadMinutes: '0 <= number.integer <= 10080',
});
export type InstantConfirmation = typeof InstantConfirmation.infer;

export const BookingSettings = type({ blockedDates: 'string[]' });
export type BookingSettings = typeof BookingSettings.infer;

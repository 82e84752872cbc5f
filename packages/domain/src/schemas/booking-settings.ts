import { type Type, type } from 'arktype';

export const INSTANT_CONFIRMATION_RANGES = {
  seatCount: { min: 1, max: 2000 },
  durationMinutes: { min: 30, max: 480 },
  maxPartySize: { min: 1, max: 50 },
  leadMinutes: { min: 0, max: 10_080 },
} as const;

function defineSetting(name: keyof typeof INSTANT_CONFIRMATION_RANGES): Type<number> {
  const { min, max } = INSTANT_CONFIRMATION_RANGES[name];
  return type('number.integer').atLeast(min).atMost(max);
}

/** `seatCount` is the number of guests that confirmed tables may hold at any one time. */
export const InstantConfirmation = type({
  '+': 'reject',
  seatCount: defineSetting('seatCount'),
  durationMinutes: defineSetting('durationMinutes'),
  maxPartySize: defineSetting('maxPartySize'),
  leadMinutes: defineSetting('leadMinutes'),
});
export type InstantConfirmation = typeof InstantConfirmation.infer;

export const BookingSettings = type({ blockedDates: 'string[]' });
export type BookingSettings = typeof BookingSettings.infer;

/** `bookings.create` fails with the first issue's code, and lists all issues in `data.issues`. */
const BOOKING_ISSUE_STATUSES = {
  BOOKING_TYPE_NOT_OFFERED: 422,
  DATE_REQUIRED: 422,
  DATE_IN_PAST: 422,
  DATE_TOO_FAR_AHEAD: 422,
  DATE_BLOCKED: 422,
  CHECK_OUT_REQUIRED: 422,
  CHECK_OUT_NOT_AFTER_CHECK_IN: 422,
  STAY_TOO_LONG: 422,
  TIME_REQUIRED: 422,
  TIME_IN_PAST: 422,
  /** The change to daylight saving skips the time. */
  TIME_SKIPPED: 422,
  OUTSIDE_OPENING_HOURS: 422,
  END_TIME_EQUALS_START: 422,
  PARTY_SIZE_OUT_OF_RANGE: 422,
  ROOM_COUNT_OUT_OF_RANGE: 422,
  NOTE_TOO_LONG: 422,
  NAME_REQUIRED: 422,
  NAME_TOO_LONG: 422,
  PHONE_INVALID: 422,
} as const;

export type BookingIssueCode = keyof typeof BOOKING_ISSUE_STATUSES;

export const BOOKING_ERROR_STATUSES = {
  ...BOOKING_ISSUE_STATUSES,
  REASON_REQUIRED: 422,
  /** The booking has started or has another status, which is in `data.status`. */
  TRANSITION_NOT_ALLOWED: 409,
  /** The idempotency key belongs to a booking with other values, which is in `data.bookingId`. */
  IDEMPOTENCY_KEY_REUSED: 409,
} as const;

export const MANAGEMENT_ERROR_STATUSES = {
  /** The pin lies outside Germany, or the address is unknown and there is no pin. */
  ADDRESS_NOT_FOUND: 422,
  OPERATOR_NOT_VERIFIED: 403,
  VENUE_INCOMPLETE: 422,
  /** Only a moderator can change the visibility of hidden content. */
  CONTENT_HIDDEN: 409,
  /** The user or the venue has the maximum number of venues, specials or events. */
  CONTENT_LIMIT_REACHED: 409,
  RECURRING_SPECIAL_LIMIT_REACHED: 409,
  PHOTO_LIMIT_REACHED: 409,
  PHOTO_FORMAT_UNSUPPORTED: 415,
  PHOTO_TOO_LARGE: 413,
  SPECIAL_NOT_ON_HOUR: 422,
  SPECIAL_TOO_LONG: 422,
  START_IN_PAST: 422,
  END_NOT_AFTER_START: 422,
  REQUEST_ALREADY_OPEN: 409,
  VENUE_NOT_CLAIMABLE: 409,
  /** Another moderator has already decided the request or the report. */
  ALREADY_DECIDED: 409,
} as const;

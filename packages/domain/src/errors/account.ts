export const ACCOUNT_ERROR_STATUSES = {
  /** `data.remainingAttempts` is the number of attempts left for the current code. */
  CODE_INCORRECT: 400,
  /** No code is valid for the address: it expired, was used, or has no attempts left. */
  CODE_EXPIRED: 400,
  /** The mail with the code could not be sent. */
  SIGN_IN_UNAVAILABLE: 503,
  FAVOURITE_LIMIT_REACHED: 409,
  TOWN_LIMIT_REACHED: 409,
} as const;

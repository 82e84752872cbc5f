export const COMMON_ERROR_STATUSES = {
  BAD_REQUEST: 400,
  /** The session token is missing, invalid or expired. */
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  /** The edit was made from an outdated copy. */
  STALE_VERSION: 409,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_SERVER_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

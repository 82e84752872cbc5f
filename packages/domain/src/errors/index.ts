import { ACCOUNT_ERROR_STATUSES } from './account';
import { BOOKING_ERROR_STATUSES } from './booking';
import { COMMON_ERROR_STATUSES } from './common';
import { MANAGEMENT_ERROR_STATUSES } from './management';
import { ROUTING_ERROR_STATUSES } from './routing';

/** The HTTP status of each error code. The app translates every code. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...BOOKING_ERROR_STATUSES,
  ...MANAGEMENT_ERROR_STATUSES,
  ...ROUTING_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];

export function isErrorCode(code: unknown): code is ErrorCode {
  return ERROR_CODES.some((errorCode) => errorCode === code);
}

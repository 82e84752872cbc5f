import { ORPCError } from '@orpc/server';
import { ERROR_STATUSES, type ErrorCode } from '@restaurant-finder/domain';

/** `message` is for developers; the app shows its translation of `code`. */
export class ApiError extends ORPCError<ErrorCode, unknown> {
  constructor(code: ErrorCode, message: string, data?: Record<string, unknown>) {
    super(code, { status: ERROR_STATUSES[code], message, data });
  }
}

import { ORPCError } from '@orpc/client';
import { type ErrorCode, isErrorCode } from '@restaurant-finder/domain';

/** The request got no response, because the connection failed or timed out. */
export class NetworkError extends Error {}

export type FailureCode = ErrorCode | 'NETWORK_ERROR';

export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof NetworkError) return 'NETWORK_ERROR';
  if (error instanceof ORPCError && isErrorCode(error.code)) return error.code;
  return 'INTERNAL_SERVER_ERROR';
}

/** True if the same request may succeed later. */
export function isTransientFailure(error: unknown): boolean {
  return !(error instanceof ORPCError) || error.status >= 500;
}

/** Returns the `data` of an API error, which the caller validates. */
export function getErrorData(error: unknown): unknown {
  return error instanceof ORPCError ? error.data : undefined;
}

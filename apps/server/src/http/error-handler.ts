import { ORPCError } from '@orpc/server';
import type { ErrorCode } from '@restaurant-finder/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../api/api-error';

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'TOO_MANY_REQUESTS',
};

/** Socket errors, and the SQLSTATE classes of lost connections and of a server that shuts down. */
const DATABASE_OUTAGE_CODE = /^(ECONNRE|EPIPE|08|53300|57P)/;

function toApiError(error: FastifyError): ORPCError<string, unknown> {
  if (error instanceof ORPCError) return error as ORPCError<string, unknown>;
  const { statusCode = 500 } = error;
  if (statusCode < 500)
    return new ApiError(CODES_BY_STATUS[statusCode] ?? 'BAD_REQUEST', error.message);
  return DATABASE_OUTAGE_CODE.test(error.code)
    ? new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable')
    : new ApiError('INTERNAL_SERVER_ERROR', 'Internal server error');
}

/** Answers every error in oRPC's format, whether an operation, Fastify or a plugin raised it. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error, req: request }, 'Request failed');
  void reply.status(apiError.status).send(apiError.toJSON());
}

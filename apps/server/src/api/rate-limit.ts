import { addMinutes } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { computeHmac } from '../auth/hashing';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';

export interface RateLimit {
  name: string;
  maxRequestsPerHour: number;
}

/**
 * Counts a request of `subject` (a user id, or an e-mail or IP address) in the database, so that
 * the limit holds across servers. Call it outside a transaction.
 */
export async function enforceRateLimit(
  { database, clock, authSecret }: Dependencies,
  { name, maxRequestsPerHour }: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const hasReset = sql`rate_limits.resets_at <= ${now}`;
  const { requestCount, resetsAt } = await database
    .insertInto('rateLimits')
    .values({
      keyHash: computeHmac(authSecret, name, subject),
      requestCount: 1,
      resetsAt: addMinutes(now, 60),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${hasReset} then 1 else rate_limits.request_count + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['requestCount', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (requestCount > maxRequestsPerHour) {
    throw new ApiError('TOO_MANY_REQUESTS', `${name} is limited to ${maxRequestsPerHour} an hour`, {
      retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
    });
  }
}

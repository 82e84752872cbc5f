import {
  isVerifiedOperator,
  type OperatorRequestInput,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import { lockUser } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

const REQUESTS_PER_USER = { name: 'operatorRequests.create', maxRequestsPerHour: 20 };

async function assertClaimable(transaction: Database, venueId: string): Promise<void> {
  const venue = await transaction
    .selectFrom('venues')
    .select('ownerId')
    .where('id', '=', venueId)
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `Venue ${venueId} does not exist`));
  if (venue.ownerId) throw new ApiError('VENUE_NOT_CLAIMABLE', `Venue ${venueId} has an owner`);
}

export async function createOperatorRequest(
  dependencies: Dependencies,
  user: User,
  { companyName, proofNote, venueId }: OperatorRequestInput,
): Promise<void> {
  if (!venueId && isVerifiedOperator(user.role)) {
    throw new ApiError('ALREADY_DECIDED', `role is "${user.role}", which needs no application`);
  }
  await enforceRateLimit(dependencies, REQUESTS_PER_USER, user.id);
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    if (venueId) await assertClaimable(transaction, venueId);
    const openRequest = await transaction
      .selectFrom('operatorRequests')
      .select('id')
      .where('userId', '=', user.id)
      .where('status', '=', 'open')
      .where('venueId', 'is not distinct from', venueId ?? null)
      .executeTakeFirst();
    if (openRequest)
      throw new ApiError('REQUEST_ALREADY_OPEN', `Request ${openRequest.id} is still open`);

    await transaction
      .insertInto('operatorRequests')
      .values({
        userId: user.id,
        venueId,
        companyName,
        proofNote,
        createdAt: dependencies.clock.now(),
      })
      .execute();
  });
}

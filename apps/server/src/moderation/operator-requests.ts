import {
  isVerifiedOperator,
  type OperatorRequest,
  type OperatorRequestInput,
  type Page,
  type User,
} from '@restaurant-finder/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { ApiError } from '../api/api-error';
import { PAGE_SIZE } from '../api/paging';
import { enforceRateLimit } from '../api/rate-limit';
import { lockUser, requireRole } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { formatTimestamp } from '../venues/content-queries';
import { buildCursorFilter, toCreationPage } from './creation-paging';

const REQUEST_RATE_LIMIT = { name: 'operator request', maxRequestsPerHour: 20 };

function listRequests(
  database: Database,
  filter: RawBuilder<SqlBool>,
  direction: 'asc' | 'desc',
): Promise<OperatorRequest[]> {
  return database
    .selectFrom('operatorRequests')
    .select([
      'id',
      'companyName',
      'proofNote',
      'status',
      'reason',
      formatTimestamp('created_at').as('createdAt'),
      sql<string>`(select email from users where id = user_id)`.as('applicantEmail'),
      sql<OperatorRequest['claimedVenue']>`(
        select json_build_object('id', id, 'name', name, 'town', town) from venues where id = venue_id
      )`.as('claimedVenue'),
    ])
    .where(filter)
    .orderBy('operatorRequests.createdAt', direction)
    .orderBy('id', direction)
    .limit(PAGE_SIZE + 1)
    .execute();
}

export function listOwnRequests(
  { database }: Dependencies,
  user: User,
): Promise<OperatorRequest[]> {
  return listRequests(database, sql`user_id = ${user.id}`, 'desc');
}

/** Lists the oldest request first. */
export async function listOpenRequests(
  { database }: Dependencies,
  user: User,
  cursor?: string,
): Promise<Page<OperatorRequest>> {
  requireRole(user, 'moderator');
  const filter = sql<SqlBool>`status = 'open' and ${buildCursorFilter('operatorRequests', 'asc', cursor)}`;
  return toCreationPage(await listRequests(database, filter, 'asc'));
}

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
  await enforceRateLimit(dependencies, REQUEST_RATE_LIMIT, user.id);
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

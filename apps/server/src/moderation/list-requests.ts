import type { OperatorRequest, Page, User } from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { PAGE_SIZE } from '../api/paging';
import { buildCursorFilter, type SortDirection, toTimePage } from '../api/time-paging';
import { requireModerator } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { formatTimestamp } from '../venues/content-queries';

function listRequests(
  database: Database,
  filter: RawBuilder<SqlBool>,
  direction: SortDirection,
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
  requireModerator(user);
  const filter = sql<SqlBool>`status = 'open' and ${buildCursorFilter('operatorRequests', 'createdAt', 'asc', cursor)}`;
  return toTimePage(await listRequests(database, filter, 'asc'), 'createdAt');
}

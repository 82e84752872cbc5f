import type { FeedbackEntry, Page, User } from '@restaurant-finder/domain';

import { PAGE_SIZE } from '../api/paging';
import { buildCursorFilter, toTimePage } from '../api/time-paging';
import { requireModerator } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { formatTimestamp } from '../venues/content-queries';

/** Lists the newest feedback first. */
export async function listFeedback(
  { database }: Dependencies,
  user: User,
  cursor?: string,
): Promise<Page<FeedbackEntry>> {
  requireModerator(user);
  const rows = await database
    .selectFrom('feedback')
    .leftJoin('users', 'users.id', 'feedback.userId')
    .select(['feedback.id', 'text', 'appVersion', 'email as senderEmail'])
    .select(formatTimestamp('feedback.created_at').as('createdAt'))
    .where(buildCursorFilter('feedback', 'createdAt', 'desc', cursor))
    .orderBy('feedback.createdAt', 'desc')
    .orderBy('feedback.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toTimePage(rows, 'createdAt');
}

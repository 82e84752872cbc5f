import type { ContentReport, Page, Photo, ReportsQuery, User } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { PAGE_SIZE } from '../api/paging';
import { buildCursorFilter, toTimePage } from '../api/time-paging';
import { requireModerator } from '../auth/authorization';
import type { Dependencies } from '../dependencies';
import { formatTimestamp, PHOTO_JSON } from '../venues/content-queries';
import { selectReportTargets } from './report-targets';

/** Lists open reports oldest first, and hidden content newest first. Deleted content is omitted. */
export async function listReports(
  { database }: Dependencies,
  user: User,
  { status, cursor }: ReportsQuery,
): Promise<Page<ContentReport>> {
  requireModerator(user);
  const direction = status === 'open' ? 'asc' : 'desc';
  const rows = await database
    .selectFrom('reports')
    .innerJoin(selectReportTargets(), (join) =>
      join
        .onRef('target.id', '=', 'reports.targetId')
        .onRef('target.type', '=', 'reports.targetType'),
    )
    .innerJoin('venues', 'venues.id', 'reports.venueId')
    .select([
      'reports.id',
      'targetType',
      'reason',
      'note',
      'reports.status',
      'hiddenReason',
      'text',
    ])
    .select([
      formatTimestamp('reports.created_at').as('createdAt'),
      sql<string>`coalesce(target.title, venues.name)`.as('title'),
      sql<
        ContentReport['venue']
      >`json_build_object('id', venues.id, 'name', name, 'town', town)`.as('venue'),
      sql<Photo | null>`(select ${PHOTO_JSON} from photos where id = target.photo_id)`.as('photo'),
    ])
    .where('reports.status', '=', status)
    .where(buildCursorFilter('reports', 'createdAt', direction, cursor))
    .orderBy('reports.createdAt', direction)
    .orderBy('reports.id', direction)
    .limit(PAGE_SIZE + 1)
    .execute();
  return toTimePage(rows, 'createdAt');
}

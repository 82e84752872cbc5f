import type { ReportInput } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { getCreationId } from '../management/creation-id';
import { selectReportTargets } from './report-targets';

const REPORTS_PER_CLIENT = { name: 'reports.create', maxRequestsPerHour: 20 };

/** The report of an occurrence applies to its recurring special, which would repeat the content. */
async function resolveTargetId(database: Database, reportedId: string): Promise<string> {
  const special = await database
    .selectFrom('specials')
    .select('recurringSpecialId')
    .where('id', '=', reportedId)
    .executeTakeFirst();
  return special?.recurringSpecialId ?? reportedId;
}

/** A report is anonymous, and needs no account. */
export async function createReport(
  dependencies: Dependencies,
  clientAddress: string,
  { targetType, targetId: reportedId, reason, note, idempotencyKey }: ReportInput,
): Promise<void> {
  const { database, clock } = dependencies;
  await enforceRateLimit(dependencies, REPORTS_PER_CLIENT, clientAddress);
  const targetId = await resolveTargetId(database, reportedId);
  const { venueId } = await database
    .selectFrom(selectReportTargets())
    .innerJoin('venues', 'venues.id', 'target.venueId')
    .select('target.venueId')
    .where('target.type', '=', targetType)
    .where('target.id', '=', targetId)
    .where('target.isHidden', '=', false)
    .where('venues.status', '=', 'published')
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `The ${targetType} ${reportedId} does not exist`),
    );

  const id = getCreationId(targetId, idempotencyKey);
  await database
    .insertInto('reports')
    .values({ id, venueId, targetType, targetId, reason, note, createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ reason, note }).where('reports.status', '=', 'open'),
    )
    .execute();
}

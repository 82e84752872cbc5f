import type { ReportInput } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import type { Dependencies } from '../dependencies';
import { selectReportTargets } from './report-targets';

const REPORT_RATE_LIMIT = { name: 'report', maxRequestsPerHour: 20 };

/** A report is anonymous, and needs no account. */
export async function createReport(
  dependencies: Dependencies,
  clientAddress: string,
  { targetType, targetId, reason, note }: ReportInput,
): Promise<void> {
  const { database, clock } = dependencies;
  await enforceRateLimit(dependencies, REPORT_RATE_LIMIT, clientAddress);
  const { venueId } = await database
    .selectFrom(selectReportTargets())
    .innerJoin('venues', 'venues.id', 'target.venueId')
    .select('target.venueId')
    .where('target.type', '=', targetType)
    .where('target.id', '=', targetId)
    .where('target.isHidden', '=', false)
    .where('venues.status', '=', 'published')
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `The ${targetType} ${targetId} does not exist`),
    );

  await database
    .insertInto('reports')
    .values({ venueId, targetType, targetId, reason, note, createdAt: clock.now() })
    .execute();
}

import type { ReportDecision, ReportStatus, User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { requireModerator } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { refreshListings } from '../listings/refresh-listings';
import { loadUserTexts } from '../notifications/load-user-texts';
import { notifyUser } from '../notifications/notify-user';
import { selectReportTargets } from './report-targets';

const TRANSITIONS: Record<ReportDecision['action'], { from: ReportStatus; to: ReportStatus }> = {
  hide: { from: 'open', to: 'hidden' },
  dismiss: { from: 'open', to: 'dismissed' },
  unhide: { from: 'hidden', to: 'restored' },
};

const TABLES_BY_TARGET_TYPE = {
  photo: ['photos'],
  special: ['specials', 'recurringSpecials'],
  event: ['events'],
} as const;

async function setTargetHidden(
  transaction: Database,
  report: Row<'reports'>,
  isHidden: boolean,
): Promise<void> {
  const { targetType, targetId } = report;
  if (targetType === 'venue') {
    const status = isHidden ? 'hidden' : (report.previousVenueStatus ?? 'draft');
    await transaction.updateTable('venues').set({ status }).where('id', '=', targetId).execute();
    return;
  }
  for (const table of TABLES_BY_TARGET_TYPE[targetType]) {
    await transaction.updateTable(table).set({ isHidden }).where('id', '=', targetId).execute();
  }
}

/** Hiding settles the other open reports of the same content too. */
async function dismissOtherReports(transaction: Database, targetId: string): Promise<void> {
  await transaction
    .updateTable('reports')
    .set({ status: 'dismissed' })
    .where('targetId', '=', targetId)
    .where('status', '=', 'open')
    .execute();
}

export async function decideReport(
  { database, clock }: Dependencies,
  user: User,
  { id, action, reason }: ReportDecision,
): Promise<void> {
  requireModerator(user);
  if (action === 'hide' && !reason)
    throw new ApiError('REASON_REQUIRED', 'reason is required to hide content');
  const now = clock.now();

  await database.transaction().execute(async (transaction) => {
    // The lock on the venue serializes all decisions about its content.
    const { venueId, ownerId, name, venueStatus, title } = await transaction
      .selectFrom('reports')
      .innerJoin('venues', 'venues.id', 'reports.venueId')
      .innerJoin(selectReportTargets(), (join) => join.onRef('target.id', '=', 'reports.targetId'))
      .select(['reports.venueId', 'ownerId', 'name', 'venues.status as venueStatus', 'title'])
      .where('reports.id', '=', id)
      .forNoKeyUpdate('venues')
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `Report ${id} does not exist`));

    const { from, to } = TRANSITIONS[action];
    const report = await transaction
      .updateTable('reports')
      .set({ status: to })
      .$if(action === 'hide', (query) =>
        query.set({ hiddenReason: reason, previousVenueStatus: venueStatus }),
      )
      .where('id', '=', id)
      .where('status', '=', from)
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('ALREADY_DECIDED', `Report ${id} is not ${from}`),
      );

    const { targetType, targetId } = report;
    await transaction
      .insertInto('moderationActions')
      .values({ moderatorId: user.id, action, targetType, targetId, reason, createdAt: now })
      .execute();
    if (action === 'dismiss') return;

    await setTargetHidden(transaction, report, action === 'hide');
    await dismissOtherReports(transaction, targetId);
    await refreshListings(transaction, [venueId], now);
    if (ownerId) {
      const kind = action === 'hide' ? 'content_hidden' : 'content_restored';
      const texts = await loadUserTexts(transaction, ownerId);
      const subject = targetType === 'photo' ? texts.formatPhotoTitle(name) : (title ?? name);
      await notifyUser(transaction, { userId: ownerId, kind, subject, venueId, reason }, now);
    }
  });
}

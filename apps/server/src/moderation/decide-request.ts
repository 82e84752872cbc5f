import type { RequestDecision, User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { requireModerator } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { notifyUser } from '../notifications/notify-user';

async function approveRequest(
  transaction: Database,
  { userId, venueId }: Row<'operatorRequests'>,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ role: 'operator' })
    .where('id', '=', userId)
    .where('role', '=', 'guest')
    .execute();
  if (!venueId) return;
  await transaction
    .updateTable('venues')
    .set({ ownerId: userId })
    .where('id', '=', venueId)
    .where('ownerId', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('VENUE_NOT_CLAIMABLE', `Venue ${venueId} has an owner`),
    );
}

/** An approval verifies the applicant, and transfers the venue if the request is a claim. */
export async function decideRequest(
  { database, clock }: Dependencies,
  user: User,
  { id, status, reason }: RequestDecision,
): Promise<void> {
  requireModerator(user);
  if (status === 'rejected' && !reason)
    throw new ApiError('REASON_REQUIRED', 'reason is required to reject a request');
  const now = clock.now();

  await database.transaction().execute(async (transaction) => {
    const request = await transaction
      .updateTable('operatorRequests')
      .set({ status, reason: reason || null })
      .where('id', '=', id)
      .where('status', '=', 'open')
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('ALREADY_DECIDED', `Request ${id} is not open`));
    if (status === 'approved') await approveRequest(transaction, request);

    await transaction
      .insertInto('moderationActions')
      .values({
        moderatorId: user.id,
        action: status === 'approved' ? 'approve' : 'reject',
        targetType: 'operator_request',
        targetId: id,
        reason,
        createdAt: now,
      })
      .execute();

    const { userId, venueId, companyName } = request;
    const venue = await transaction
      .selectFrom('venues')
      .select('name')
      .where('id', '=', venueId)
      .executeTakeFirst();
    const kind = `${venue ? 'claim' : 'application'}_${status}` as const;
    await notifyUser(
      transaction,
      { userId, kind, subject: venue?.name ?? companyName, venueId, reason },
      now,
    );
  });
}

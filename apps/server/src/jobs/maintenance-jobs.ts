import { addMinutes, getBerlinDate, MINUTES_PER_DAY } from '@restaurant-finder/domain';

import { getSessionCutoff } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { refreshDueListings } from '../listings/refresh-listings';

const NOTIFICATION_RETENTION_DAYS = 180;

/** Removes ended specials, creates the next occurrences, and renews dated opening hours. */
export async function renewListings({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('specials').where('endsAt', '<=', now).execute();
  await refreshDueListings(database, now);
}

export async function deleteExpiredRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', getSessionCutoff(now)).execute();
  await database.deleteFrom('blockedDates').where('date', '<', getBerlinDate(now)).execute();
  await database
    .deleteFrom('notifications')
    .where('createdAt', '<', addMinutes(now, -NOTIFICATION_RETENTION_DAYS * MINUTES_PER_DAY))
    .execute();
}

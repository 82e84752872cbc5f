import type { Database } from '../../apps/server/src/database/connection';
import { isAnyOf } from '../../apps/server/src/database/expressions';
import type { Dependencies } from '../../apps/server/src/dependencies';
import { refreshListings } from '../../apps/server/src/listings/refresh-listings';
import { DEMO_ACCOUNTS } from './accounts';
import { renewBookings } from './renew-bookings';
import { renewDatedContent } from './renew-dated-content';
import { seedActivity } from './seed-activity';
import { seedPhotos } from './seed-photos';
import { seedVenues } from './seed-venues';
import { DEMO_VENUES } from './venues';

const accounts = Object.values(DEMO_ACCOUNTS);

async function listExistingIds(
  transaction: Database,
  table: 'users' | 'venues',
  rows: { id: string }[],
): Promise<string[]> {
  const existingRows = await transaction
    .selectFrom(table)
    .select('id')
    .where(
      isAnyOf(
        'id',
        rows.map(({ id }) => id),
      ),
    )
    .execute();
  return existingRows.map(({ id }) => id);
}

/**
 * Creates the demo data in a database that has no demo account. A later call only renews the
 * specials, events and bookings that have ended, so edited and deleted venues stay as they are.
 */
export async function seedDemoData(
  { database, clock, photoStore }: Pick<Dependencies, 'database' | 'clock' | 'photoStore'>,
  demoPhotoDirectory?: string,
): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const isFirstRun = (await listExistingIds(transaction, 'users', accounts)).length === 0;
    if (isFirstRun) {
      await transaction
        .insertInto('users')
        .values(accounts.map((account) => ({ ...account, createdAt: now })))
        .execute();
      await seedVenues(transaction, now);
      await seedPhotos(transaction, photoStore, demoPhotoDirectory);
    }

    const userIds = await listExistingIds(transaction, 'users', accounts);
    const venueIds = await listExistingIds(
      transaction,
      'venues',
      DEMO_VENUES.map(({ row }) => row),
    );
    const venues = DEMO_VENUES.filter(({ row }) => venueIds.includes(row.id));
    await renewDatedContent(transaction, venues, now);
    await renewBookings(transaction, venues, userIds, now);
    if (isFirstRun) await seedActivity(transaction, now);
    await refreshListings(transaction, venueIds, now);
  });
}

import type { Database } from '../../apps/server/src/database/connection';
import { isAnyOf } from '../../apps/server/src/database/expressions';
import type { Dependencies } from '../../apps/server/src/dependencies';
import { refreshListings } from '../../apps/server/src/listings/refresh-listings';
import { DEMO_ACCOUNTS } from './accounts';
import { renewBookings } from './renew-bookings';
import { renewDatedContent } from './renew-dated-content';
import { loadUserIds, seedAccounts } from './seed-accounts';
import { seedActivity } from './seed-activity';
import { seedPhotos } from './seed-photos';
import { seedVenues } from './seed-venues';
import { DEMO_VENUES } from './venues';

const accounts = Object.values(DEMO_ACCOUNTS);
const venueRows = DEMO_VENUES.map(({ row }) => row);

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

async function hasDemoData(transaction: Database): Promise<boolean> {
  const userIds = await listExistingIds(transaction, 'users', accounts);
  const venueIds = await listExistingIds(transaction, 'venues', venueRows);
  return userIds.length + venueIds.length > 0;
}

/**
 * Creates the demo data in a database that has none of it. A later call only renews the
 * specials, events and bookings that have ended, so edited and deleted venues stay as they are.
 */
export async function seedDemoData(
  { database, clock, photoStore }: Pick<Dependencies, 'database' | 'clock' | 'photoStore'>,
  demoPhotoDirectory?: string,
): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const isFirstRun = !(await hasDemoData(transaction));
    if (isFirstRun) await seedAccounts(transaction, now);
    const userIds = await loadUserIds(transaction);
    if (isFirstRun) {
      await seedVenues(transaction, userIds, now);
      await seedPhotos(transaction, photoStore, demoPhotoDirectory);
    }

    const venueIds = await listExistingIds(transaction, 'venues', venueRows);
    const venues = DEMO_VENUES.filter(({ row }) => venueIds.includes(row.id));
    await renewDatedContent(transaction, venues, now);
    await renewBookings(transaction, venues, userIds, now);
    if (isFirstRun) await seedActivity(transaction, userIds, now);
    await refreshListings(transaction, venueIds, now);
  });
}

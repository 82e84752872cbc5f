import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { insertRows } from '../database/insert-rows';
import { materializeOccurrences } from '../recurring-specials/materialize-occurrences';
import { lockVenues } from '../venues/lock-venues';
import { insertWhatsOnEntries } from '../whats-on/insert-whats-on-entries';
import { buildListing } from './build-listing';
import { buildSearchEntries } from './build-search-entries';
import { loadListingSources } from './listing-sources';

const BATCH_SIZE = 250;

async function refreshBatch(transaction: Database, venueIds: string[], now: Date): Promise<void> {
  // The lock keeps a concurrent refresh from overwriting a listing with older content.
  await lockVenues(transaction, venueIds);
  await materializeOccurrences(transaction, venueIds, now);
  const sources = await loadListingSources(transaction, venueIds, now);

  await transaction.deleteFrom('venueListings').where(isAnyOf('id', venueIds)).execute();
  const listings = sources.map((source) => {
    const entries = buildSearchEntries(source);
    return { entries, row: buildListing(source, entries, now) };
  });
  await insertRows(
    transaction,
    'venueListings',
    listings.map(({ row }) => row),
  );
  await insertRows(
    transaction,
    'venuePositions',
    sources.map(({ id, lat, lng, areas }) => ({ id, lat, lng, areas })),
  );
  await insertRows(
    transaction,
    'searchEntries',
    listings.flatMap(({ entries }) => entries),
  );
  await insertWhatsOnEntries(transaction, venueIds);
}

/**
 * Derives everything that lists, maps and searches read from the current state of the venues, and
 * removes it for those that are not published. Given a transaction, it works inside it; otherwise
 * each batch of venues commits separately.
 */
export async function refreshListings(
  database: Database,
  venueIds: string[],
  now: Date,
): Promise<void> {
  for (let offset = 0; offset < venueIds.length; offset += BATCH_SIZE) {
    const batch = venueIds.slice(offset, offset + BATCH_SIZE);
    if (database.isTransaction) await refreshBatch(database, batch, now);
    else
      await database.transaction().execute((transaction) => refreshBatch(transaction, batch, now));
  }
}

export async function refreshDueListings(database: Database, now: Date): Promise<void> {
  const listings = await database
    .selectFrom('venueListings')
    .select('id')
    .where('refreshDueAt', '<=', now)
    .execute();
  await refreshListings(
    database,
    listings.map((listing) => listing.id),
    now,
  );
}

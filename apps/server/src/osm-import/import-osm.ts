import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { refreshListings } from '../listings/refresh-listings';
import { convertFeature, type ImportedVenue, type SkipReason } from './convert-feature';
import { readFeatures } from './read-features';
import { upsertVenues } from './upsert-venues';

const BATCH_SIZE = 500;

type ImportSkipReason = SkipReason | 'repeated in the file' | 'claimed or hidden';

export interface ImportReport {
  featureCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Venues stored with unknown hours although they have an `opening_hours` tag. */
  unsupportedHoursCount: number;
  skippedCounts: Map<ImportSkipReason, number>;
}

function countSkipped(
  { skippedCounts }: ImportReport,
  reason: ImportSkipReason,
  count: number,
): void {
  if (count > 0) skippedCounts.set(reason, (skippedCounts.get(reason) ?? 0) + count);
}

/** osmium writes a closed way twice. The ids are kept in the database, so memory stays constant. */
async function removeRepeated(
  transaction: Database,
  venues: ImportedVenue[],
): Promise<ImportedVenue[]> {
  const { rows } = await sql<{ id: string }>`
    insert into seen_osm_ids select unnest(${venues.map((venue) => venue.osmId)}::text[])
    on conflict do nothing returning id`.execute(transaction);
  const newIds = new Set(rows.map((row) => row.id));
  return venues.filter((venue) => newIds.delete(venue.osmId));
}

async function importBatch(
  transaction: Database,
  batch: ImportedVenue[],
  report: ImportReport,
  now: Date,
): Promise<void> {
  const venues = await removeRepeated(transaction, batch);
  const { createdIds, updatedIds, protectedCount } = await upsertVenues(transaction, venues, now);
  await refreshListings(transaction, [...createdIds, ...updatedIds], now);

  report.createdCount += createdIds.length;
  report.updatedCount += updatedIds.length;
  report.unchangedCount += venues.length - createdIds.length - updatedIds.length - protectedCount;
  report.unsupportedHoursCount += venues.filter((venue) => venue.hasUnsupportedHours).length;
  countSkipped(report, 'repeated in the file', batch.length - venues.length);
  countSkipped(report, 'claimed or hidden', protectedCount);
}

/** Imports a GeoJSON file in one transaction, so that a malformed file changes nothing. */
export async function importOsm(
  database: Database,
  filePath: string,
  now: Date,
  onProgress?: (featureCount: number) => void,
): Promise<ImportReport> {
  const report: ImportReport = {
    featureCount: 0,
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    unsupportedHoursCount: 0,
    skippedCounts: new Map(),
  };
  await database.transaction().execute(async (transaction) => {
    await sql`create temporary table seen_osm_ids (id text primary key) on commit drop`.execute(
      transaction,
    );
    const batch: ImportedVenue[] = [];
    for await (const feature of readFeatures(filePath)) {
      const result = convertFeature(feature);
      if (typeof result === 'string') countSkipped(report, result, 1);
      else batch.push(result);

      if (batch.length === BATCH_SIZE) await importBatch(transaction, batch.splice(0), report, now);
      report.featureCount++;
      onProgress?.(report.featureCount);
    }
    await importBatch(transaction, batch, report, now);
  });
  await sql`analyze venues, venue_listings, venue_positions, search_entries`.execute(database);
  return report;
}

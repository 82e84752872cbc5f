import {
  Id,
  type NearbyVenue,
  type Page,
  Timestamp,
  type VenueSummary,
  type WhatsOnQuery,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { buildChordDistance, buildRegionFilter, toDistanceMeters } from '../listings/geometry';

const TimeAndDistanceCursor = type([Timestamp, '0 <= number <= 20000000', Id]);

/** Describes a list of specials or events. `filter` and `item` refer to `table` by its name. */
export interface TimedList<Item> {
  table: 'specials' | 'events';
  sortColumn: 'starts_at' | 'ends_at';
  filter: RawBuilder<SqlBool>;
  item: RawBuilder<Item>;
}

interface TimedRow<Item> {
  item: Item;
  summary: VenueSummary;
  time: Date;
  chord: number;
}

/** Lists the items of published venues in the region, by time and then by distance. */
export async function listInRegion<Item extends { id: string }>(
  dependencies: Dependencies,
  query: WhatsOnQuery,
  list: TimedList<Item>,
): Promise<Page<Item & { venue: NearbyVenue }>> {
  const cursor = decodeCursor(query.cursor, TimeAndDistanceCursor);
  const table = sql.table(list.table);
  const time = sql.ref(`${list.table}.${list.sortColumn}`);
  const chord = buildChordDistance(query);

  // The inner query sorts keys only; the outer one reads the content of one page.
  const rows = await executePrepared(
    dependencies,
    sql<TimedRow<Item>>`
      select ${list.item} as item, summary, time, chord
      from (
        select ${table}.id, ${time} as time, ${chord} as chord
        from venue_listings join ${table} on venue_id = venue_listings.id
        where ${buildRegionFilter(query)} and ${list.filter}
          ${cursor ? sql`and (${time}, ${chord}, ${table}.id) > (${sql.join(cursor)})` : sql``}
        order by time, chord, id
        limit ${sql.lit(PAGE_SIZE + 1)}
      ) page
      join ${table} using (id)
      join venue_listings on venue_listings.id = venue_id
      order by time, chord, page.id`,
  );
  return toPage(
    rows,
    (row) => ({
      ...row.item,
      venue: { ...row.summary, distanceMeters: toDistanceMeters(row.chord) },
    }),
    (row) => [row.time.toISOString(), row.chord, row.item.id],
  );
}

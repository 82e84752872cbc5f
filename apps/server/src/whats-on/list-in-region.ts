import {
  type BoundingBox,
  DEFAULT_RADIUS_KM,
  Id,
  type NearbyVenue,
  type Page,
  Timestamp,
  type VenueSummary,
  type WhatsOnQuery,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { earthRadius, toDeg, toRad } from 'geolib';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import { executePrepared } from '../database/prepared-statement';
import type { Dependencies } from '../dependencies';
import { buildChordDistance, buildRegionFilter, toDistanceMeters } from '../listings/geometry';

const TimeAndDistanceCursor = type([Timestamp, '0 <= number <= 20000000', Id]);

/** Describes a list of specials or events. `filter` reads `starts_at` and `ends_at`. */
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

function getEnclosingBounds(query: WhatsOnQuery): BoundingBox {
  if (query.bbox) return query.bbox;
  const { lat, lng, radiusKm = DEFAULT_RADIUS_KM } = query;
  const latMargin = toDeg((radiusKm * 1000 + 1) / earthRadius);
  const lngMargin = latMargin / Math.abs(Math.cos(toRad(Math.abs(lat) + latMargin)));
  return [lat - latMargin, lat + latMargin, lng - lngMargin, lng + lngMargin];
}

/** Lists the items of published venues in the region, by time and then by distance. */
export async function listInRegion<Item extends { id: string }>(
  dependencies: Dependencies,
  query: WhatsOnQuery,
  list: TimedList<Item>,
): Promise<Page<Item & { venue: NearbyVenue }>> {
  const cursor = decodeCursor(query.cursor, TimeAndDistanceCursor);
  const table = sql.table(list.table);
  const time = sql.ref(list.sortColumn);
  const [south, north, west, east] = getEnclosingBounds(query);
  const chord = buildChordDistance(query);

  // The inner query reads only an index. Its alias lets the listings' region filter apply.
  const rows = await executePrepared(
    dependencies,
    sql<TimedRow<Item>>`
      select ${list.item} as item, summary, time, chord
      from (
        select id, ${time} as time, ${chord} as chord
        from whats_on_entries venue_listings
        where source_table = ${list.table} and ${list.filter} and ${buildRegionFilter(query)}
          and lat between ${south} and ${north} and lng between ${west} and ${east}
          ${cursor ? sql`and (${time}, ${chord}, id) > (${sql.join(cursor)})` : sql``}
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

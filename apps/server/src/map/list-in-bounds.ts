import {
  getWorldSizePixels,
  type MapContent,
  type MapPin,
  type MapQuery,
  MIN_PIN_ZOOM,
} from '@restaurant-finder/domain';
import { toRad } from 'geolib';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Dependencies } from '../dependencies';
import { executeFiltered } from '../listings/execute-filtered';
import { buildVenueFilter, hasOnlyAreaCondition } from '../listings/venue-filter';
import { type GridCell, mergeCells } from './merge-cells';

/** More pins than this cover each other, so they are clustered at any zoom level. */
export const MAX_PIN_COUNT = 400;
const CELL_SIZE_PIXELS = 64;
/** Bounds the response when `bbox` is far larger than a screen at `zoom`. */
const MAX_CELLS_PER_AXIS = 24;
/** A fixed ratio keeps the grid in place while the map is panned. Cells are square at 51° N. */
const CELL_HEIGHT_RATIO = Math.cos(toRad(51));

function buildMapFilter(query: MapQuery, now: Date): RawBuilder<SqlBool> {
  const [south, north, west, east] = query.bbox;
  return sql`lat between ${south} and ${north} and lng between ${west} and ${east}
    and ${buildVenueFilter(query, now)}`;
}

/** With an area filter, every pin shows that area. */
function buildPin({ area }: MapQuery): RawBuilder<MapPin> {
  return sql`json_build_object(
    'id', id, 'name', summary -> 'name', 'area', coalesce(${area ?? null}, areas[1]),
    'lat', lat, 'lng', lng
  )`;
}

async function listPins(dependencies: Dependencies, query: MapQuery): Promise<MapPin[] | null> {
  // The aggregate counts first, so that a view with too many venues reads no summary.
  const [row] = await executeFiltered(
    dependencies,
    query,
    sql<{ pins: MapPin[] | null }>`
      select case when cardinality(ids) <= ${sql.lit(MAX_PIN_COUNT)} then
        to_json(array(select ${buildPin(query)} from venue_listings where id = any(ids) order by id))
      end as pins
      from (
        select array(
          select id from venue_listings
          where ${buildMapFilter(query, dependencies.clock.now())}
          limit ${sql.lit(MAX_PIN_COUNT + 1)}
        ) as ids
        offset 0
      ) matches`,
  );
  return row?.pins ?? null;
}

async function listCells(dependencies: Dependencies, query: MapQuery): Promise<GridCell[]> {
  const [south, north, west, east] = query.bbox;
  const cellWidth = Math.max(
    (360 * CELL_SIZE_PIXELS) / getWorldSizePixels(Math.floor(query.zoom)),
    (east - west) / MAX_CELLS_PER_AXIS,
    (north - south) / MAX_CELLS_PER_AXIS / CELL_HEIGHT_RATIO,
  );
  const now = dependencies.clock.now();
  const filter = buildMapFilter(query, now);
  const table = hasOnlyAreaCondition(query) ? 'venue_positions' : 'venue_listings';
  // The mean of one venue is its exact position, which finds its row again.
  // `sum` and one grouping key take a third less time than `avg` and two keys.
  const statement = sql<GridCell>`
      select mean_lat as lat, mean_lng as lng, venue_count as "venueCount",
        case when venue_count = 1 then (
          select ${buildPin(query)} from venue_listings
          where lat = mean_lat and lng = mean_lng and ${buildVenueFilter(query, now)}
          limit 1
        ) end as pin
      from (
        select sum(lat) / count(*) as mean_lat, sum(lng) / count(*) as mean_lng, count(*) as venue_count
        from ${sql.table(table)} venue_listings
        where ${filter}
        group by (lat / ${cellWidth * CELL_HEIGHT_RATIO})::bigint * 1000000000 + (lng / ${cellWidth})::bigint
      ) cells`;
  // Not prepared: a generic plan expects a few rows, and sorts them where it should hash.
  return (await statement.execute(dependencies.database.withoutPlugins())).rows;
}

export async function listVenuesInBounds(
  dependencies: Dependencies,
  query: MapQuery,
): Promise<MapContent> {
  const pins = query.zoom >= MIN_PIN_ZOOM ? await listPins(dependencies, query) : null;
  if (pins) return { pins, clusters: [] };
  return mergeCells(await listCells(dependencies, query), query.zoom);
}

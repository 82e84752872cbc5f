import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { DEFAULT_EVENT_MINUTES } from '../venues/content-queries';

/**
 * Copies the times of visible specials and events next to their venue's position. Without these
 * entries, a list would probe every venue of the region. Deleting a listing removes its entries.
 */
export async function insertWhatsOnEntries(
  transaction: Database,
  venueIds: string[],
): Promise<void> {
  await sql`
    insert into whats_on_entries
      (source_table, id, venue_id, lat, lng, location, starts_at, ends_at)
    select source_table, item.id, venue_id, lat, lng, location, starts_at, ends_at
    from (
      select 'specials' as source_table, id, venue_id, starts_at, ends_at, is_hidden from specials
      union all
      select 'events', id, venue_id, starts_at,
        coalesce(ends_at, starts_at + make_interval(mins => ${DEFAULT_EVENT_MINUTES})), is_hidden
      from events
    ) item
    join venue_listings on venue_listings.id = venue_id
    where ${isAnyOf('venue_id', venueIds)} and not is_hidden`.execute(transaction);
}

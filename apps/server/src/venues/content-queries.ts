import {
  addMinutes,
  type MenuItem,
  type MenuSection,
  type Offer,
  type Photo,
  type Special,
  type VenueEvent,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

// Each `select…` function returns a JSON array of what guests see of the current row of `venues`.

/** An event without an end counts as running for this long. */
export const DEFAULT_EVENT_MINUTES = 180;

export function formatTimestamp(column: string): RawBuilder<string> {
  return sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

export const PHOTO_JSON = sql<Photo>`json_build_object('id', id, 'thumbhash', thumbhash)`;

export const SPECIAL_JSON = sql<Special>`json_build_object(
  'id', specials.id, 'title', title, 'details', details, 'priceCents', price_cents,
  'startsAt', ${formatTimestamp('starts_at')}, 'endsAt', ${formatTimestamp('ends_at')}
)`;

export const EVENT_JSON = sql<VenueEvent>`json_build_object(
  'id', events.id, 'title', title, 'description', description, 'priceCents', price_cents,
  'startsAt', ${formatTimestamp('starts_at')}, 'endsAt', ${formatTimestamp('ends_at')},
  'photo', (
    select ${PHOTO_JSON} from photos
    where id = events.photo_id and not is_hidden
  )
)`;

export function toJsonArray<Item>(query: RawBuilder<unknown>): RawBuilder<Item[]> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

export function selectGalleryPhotos(): RawBuilder<Photo[]> {
  return toJsonArray(sql`
    select id, thumbhash from photos
    where venue_id = venues.id and sort_order is not null and not is_hidden
    order by sort_order`);
}

export function selectActiveOffers(): RawBuilder<Offer[]> {
  return toJsonArray(sql`
    select id, title, price_cents as "priceCents", unit from offers
    where venue_id = venues.id and is_active
    order by sort_order, title`);
}

export function selectMenuItems(): RawBuilder<(MenuItem & { section: string })[]> {
  return toJsonArray(sql`
    select id, section, name, description, variants, diet, allergens from menu_items
    where venue_id = venues.id
    order by sort_order`);
}

export function groupBySection(menuItems: (MenuItem & { section: string })[]): MenuSection[] {
  const sections = new Map<string, MenuSection>();
  for (const { section: name, ...item } of menuItems) {
    const section = sections.get(name) ?? { name, items: [] };
    section.items.push(item);
    sections.set(name, section);
  }
  return [...sections.values()];
}

export function selectVisibleSpecials(now: Date): RawBuilder<Special[]> {
  return sql`to_json(array(
    select ${SPECIAL_JSON} from specials
    where venue_id = venues.id and ends_at > ${now} and not is_hidden
    order by starts_at, ends_at
  ))`;
}

export function buildUnendedEventFilter(now: Date): RawBuilder<SqlBool> {
  return sql`(
    events.ends_at > ${now}
    or (events.ends_at is null and events.starts_at > ${addMinutes(now, -DEFAULT_EVENT_MINUTES)})
  )`;
}

export function selectUpcomingEvents(now: Date): RawBuilder<VenueEvent[]> {
  return sql`to_json(array(
    select ${EVENT_JSON} from events
    where venue_id = venues.id and not is_hidden and ${buildUnendedEventFilter(now)}
    order by starts_at
  ))`;
}

export function selectBlockedDates(today: string): RawBuilder<string[]> {
  return sql`to_json(array(
    select date from blocked_dates where venue_id = venues.id and date >= ${today} order by date
  ))`;
}

import {
  addMinutes,
  type MenuItem,
  type Offer,
  type Photo,
  type Special,
  type VenueEvent,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

// Each `select…` function returns a JSON array of what guests see of the current row of `venues`.

/** An event without an end counts as running for this long. */
const DEFAULT_EVENT_MINUTES = 180;

function formatTimestamp(column: string): RawBuilder<string> {
  return sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

function toJsonArray<Item>(query: RawBuilder<unknown>): RawBuilder<Item[]> {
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

export function selectVisibleSpecials(now: Date): RawBuilder<Special[]> {
  return toJsonArray(sql`
    select id, title, details, price_cents as "priceCents",
      ${formatTimestamp('starts_at')} as "startsAt", ${formatTimestamp('ends_at')} as "endsAt"
    from specials
    where venue_id = venues.id and ends_at > ${now} and not is_hidden
    order by starts_at, ends_at`);
}

/** Selects the rows of `events` that are not hidden and have not ended. */
export function buildUpcomingEventFilter(now: Date): RawBuilder<SqlBool> {
  return sql`not events.is_hidden and (
    events.ends_at > ${now}
    or (events.ends_at is null and events.starts_at > ${addMinutes(now, -DEFAULT_EVENT_MINUTES)})
  )`;
}

export function selectUpcomingEvents(now: Date): RawBuilder<VenueEvent[]> {
  return toJsonArray(sql`
    select id, title, description, price_cents as "priceCents",
      ${formatTimestamp('starts_at')} as "startsAt", ${formatTimestamp('ends_at')} as "endsAt",
      (
        select json_build_object('id', id, 'thumbhash', thumbhash) from photos
        where id = events.photo_id and not is_hidden
      ) as photo
    from events
    where venue_id = venues.id and ${buildUpcomingEventFilter(now)}
    order by starts_at`);
}

export function selectBlockedDates(today: string): RawBuilder<string[]> {
  return sql`to_json(array(
    select date from blocked_dates where venue_id = venues.id and date >= ${today} order by date
  ))`;
}

import {
  getBerlinDate,
  getEndOfDay,
  getSuitableDiets,
  hasDishConditions,
  type MatchedDish,
  type VenueFilter,
} from '@restaurant-finder/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { buildOpenFilter } from './open-minutes';
import { toSearchWords } from './search-text';

const MAX_SEARCH_WORDS = 8;

function joinConditions(conditions: RawBuilder<unknown>[]): RawBuilder<SqlBool> {
  return conditions.length === 0 ? sql`true` : sql`${sql.join(conditions, sql` and `)}`;
}

function getSearchWords({ query }: VenueFilter): string[] {
  return query ? toSearchWords(query).slice(0, MAX_SEARCH_WORDS) : [];
}

function buildWordConditions(table: string, filter: VenueFilter): RawBuilder<SqlBool>[] {
  return getSearchWords(filter).map(
    (word) => sql`${sql.table(table)}.search_text like ${`%${word}%`}`,
  );
}

/** The best plan of a search depends on its words, so do not run it as a prepared statement. */
export function isSearch(filter: VenueFilter): boolean {
  return Boolean(filter.query?.trim()) || hasDishConditions(filter);
}

/** Such a filter also applies to `venue_positions`, under the alias `venue_listings`. */
export function hasOnlyAreaCondition(filter: VenueFilter): boolean {
  return !filter.properties?.length && !filter.openNow && !isSearch(filter);
}

/** Selects the venue's rows of `search_entries` that satisfy the query and all dish conditions. */
function buildEntryFilter(filter: VenueFilter, now: Date): RawBuilder<SqlBool> {
  const { query, maxPriceCents, diet, withoutAllergens = [] } = filter;
  const midnight = getEndOfDay(getBerlinDate(now));
  const conditions = [
    sql`venue_id = venue_listings.id`,
    sql`(ends_at is null or (ends_at > ${now} and starts_at < ${midnight}))`,
    ...buildWordConditions('search_entries', filter),
  ];
  if (query?.trim() && getSearchWords(filter).length === 0) conditions.push(sql`false`);
  if (maxPriceCents !== undefined) conditions.push(sql`price_cents <= ${maxPriceCents}`);
  if (diet) conditions.push(sql`diet = any(${getSuitableDiets(diet)})`);
  // Undeclared allergens are null, for which this condition is not true.
  if (withoutAllergens.length > 0) conditions.push(sql`not allergens && ${withoutAllergens}`);
  return joinConditions(conditions);
}

/** Selects the rows of `venue_listings` that satisfy `filter`. The table must have no alias. */
export function buildVenueFilter(filter: VenueFilter, now: Date): RawBuilder<SqlBool> {
  const { area, properties = [], openNow } = filter;
  const conditions = [];
  // Only a literal lets a prepared statement use the partial index of the area.
  if (area) conditions.push(sql`venue_listings.areas @> ${sql.lit(`{${area}}`)}`);
  if (properties.length > 0) conditions.push(sql`venue_listings.properties @> ${properties}`);
  if (openNow) conditions.push(buildOpenFilter(now));
  if (isSearch(filter)) {
    // `offset 0` prevents a join, so that entries are read only for venues that have the words.
    conditions.push(
      ...buildWordConditions('venue_listings', filter),
      sql`exists (select from search_entries where ${buildEntryFilter(filter, now)} offset 0)`,
    );
  }
  return joinConditions(conditions);
}

/** The cheapest dish that satisfies `filter` for the row of `venue_listings`, or null. */
export function buildMatchedDish(filter: VenueFilter, now: Date): RawBuilder<MatchedDish | null> {
  if (!isSearch(filter)) return sql`null`;
  return sql`(
    select json_build_object('kind', kind, 'name', name, 'priceCents', price_cents)
    from search_entries
    where kind <> 'venue' and ${buildEntryFilter(filter, now)}
    order by price_cents, name
    limit 1
  )`;
}

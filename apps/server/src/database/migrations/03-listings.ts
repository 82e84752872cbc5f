import { AREAS } from '@restaurant-finder/domain';

// With one shared index, a query for a rare area would read every nearer venue of other areas.
const areaIndexes = AREAS.map(
  (area) => `
    create index venue_listings_${area}_index on venue_listings using gist (location)
      where areas @> '{${area}}';`,
).join('');

export const listingsMigration = `
  create extension if not exists cube;
  create extension if not exists pg_trgm;

  create table venue_listings (
    id uuid primary key references venues on delete cascade,
    lat double precision not null,
    lng double precision not null,
    location cube not null,
    areas text[] not null,
    properties text[] not null,
    weekly_open_minutes int4multirange not null,
    irregular_minutes int4multirange not null,
    irregular_open_minutes int4multirange not null,
    refresh_due_at timestamptz,
    summary json not null,
    search_text text not null
  );
  create index venue_listings_location_index on venue_listings using gist (location) include (id);
  create index venue_listings_search_index on venue_listings using gin (search_text gin_trgm_ops);
  create index on venue_listings (refresh_due_at) where refresh_due_at is not null;
  ${areaIndexes}
  create index venue_listings_map_index on venue_listings (lat, lng);
  -- The factor 100 is ROWS_PER_DEGREE of the corridor grid.
  create index venue_listings_corridor_index on venue_listings ((floor(lat * 100)::integer), lng)
    include (lat, id);

  create table venue_positions (
    id uuid primary key references venue_listings on delete cascade,
    lat double precision not null,
    lng double precision not null,
    areas text[] not null
  );
  create index on venue_positions (lat, lng) include (areas);

  create table search_entries (
    venue_id uuid not null references venue_listings on delete cascade,
    kind text not null,
    name text not null,
    search_text text not null,
    price_cents integer,
    diet text,
    allergens text[],
    starts_at timestamptz,
    ends_at timestamptz
  );
  create index on search_entries (venue_id);

  create table whats_on_entries (
    source_table text not null,
    id uuid not null,
    venue_id uuid not null references venue_listings on delete cascade,
    lat double precision not null,
    lng double precision not null,
    location cube not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null
  );
  create index on whats_on_entries (venue_id);
  create index on whats_on_entries (source_table, lat, lng, starts_at, ends_at)
    include (id, location);
`;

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
  create index venue_listings_location_index on venue_listings using gist (location);
  create index venue_listings_search_index on venue_listings using gin (search_text gin_trgm_ops);
  create index on venue_listings (refresh_due_at) where refresh_due_at is not null;
  ${areaIndexes}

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
`;

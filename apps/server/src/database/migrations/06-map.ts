// The first two indexes hold every column that clusters and corridors read, which spares them the
// wide rows of venue_listings. The factor 100 is ROWS_PER_DEGREE of the corridor grid.
export const mapMigration = `
  create index venue_listings_map_index on venue_listings (lat, lng) include (areas);
  create index venue_listings_corridor_index on venue_listings ((floor(lat * 100)::integer), lng)
    include (lat, id);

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

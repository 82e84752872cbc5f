export const venuesMigration = `
  create domain price_cents as integer check (value between 0 and 10000000);

  create table venues (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid references users,
    osm_id text unique,
    status text not null default 'draft' check (status in ('draft', 'published', 'hidden')),
    version integer not null default 1,
    last_edit_key uuid,
    name text not null,
    areas text[] not null check (cardinality(areas) between 1 and 3),
    description text not null default '',
    street text not null default '',
    postcode text not null default '',
    town text not null,
    state text not null,
    lat double precision not null,
    lng double precision not null,
    phone text,
    website text,
    properties text[] not null default '{}',
    booking_types text[] not null default '{}',
    schedule jsonb not null default '{"weekly": [], "holiday": null, "exceptions": []}',
    instant_confirmation jsonb,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on venues (owner_id) where owner_id is not null;

  create table photos (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    thumbhash text not null,
    sort_order integer,
    idempotency_key uuid,
    is_hidden boolean not null default false
  );
  create index on photos (venue_id);

  create table offers (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    title text not null,
    price_cents price_cents not null,
    unit text,
    is_active boolean not null default true,
    sort_order integer not null default 0,
    updated_at timestamptz not null
  );
  create index on offers (venue_id);

  create table menu_items (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    section text not null,
    name text not null,
    description text,
    variants jsonb not null check (jsonb_array_length(variants) > 0),
    diet text check (diet in ('vegetarian', 'vegan')),
    allergens text[],
    sort_order integer not null
  );
  create index on menu_items (venue_id);

  create table recurring_specials (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    version integer not null default 1,
    title text not null,
    start_time text not null,
    end_time text not null,
    days jsonb not null,
    is_hidden boolean not null default false
  );
  create index on recurring_specials (venue_id);

  create table specials (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    recurring_special_id uuid references recurring_specials on delete cascade,
    title text not null,
    details text not null default '',
    price_cents price_cents,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    is_hidden boolean not null default false,
    unique (recurring_special_id, starts_at)
  );
  create index on specials (venue_id, starts_at);
  create index on specials (ends_at);

  create table events (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    photo_id uuid references photos on delete set null,
    title text not null,
    description text not null default '',
    price_cents price_cents,
    starts_at timestamptz not null,
    ends_at timestamptz check (ends_at > starts_at),
    is_hidden boolean not null default false
  );
  create index on events (venue_id, starts_at);
  create index on events (photo_id) where photo_id is not null;

  create table favourites (
    user_id uuid not null references users on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    sort_order bigint generated always as identity,
    created_at timestamptz not null,
    primary key (user_id, venue_id)
  );
  create index on favourites (venue_id);
`;

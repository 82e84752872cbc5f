export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null default '',
    phone text,
    locale text not null default 'de' check (locale in ('de', 'en')),
    role text not null default 'guest' check (role in ('guest', 'operator', 'moderator')),
    active_town_id text,
    created_at timestamptz not null
  );

  create table sign_in_codes (
    email_hash bytea primary key,
    code_hash bytea not null,
    attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash bytea not null unique,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table push_tokens (
    token text primary key,
    session_id uuid not null unique references sessions on delete cascade,
    platform text not null
  );

  create table rate_limits (
    key_hash bytea primary key,
    request_count integer not null,
    resets_at timestamptz not null
  );

  create table preferred_towns (
    user_id uuid not null references users on delete cascade,
    town_id text not null,
    town jsonb not null,
    sort_order bigint generated always as identity,
    primary key (user_id, town_id)
  );

  create table feedback (
    id uuid primary key default gen_random_uuid(),
    user_id uuid references users on delete cascade,
    text text not null,
    app_version text not null,
    created_at timestamptz not null
  );
  create index on feedback (user_id);
  create index on feedback (created_at, id);
`;

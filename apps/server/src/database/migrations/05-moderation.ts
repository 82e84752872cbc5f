export const moderationMigration = `
  create table operator_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    venue_id uuid references venues on delete cascade,
    company_name text not null,
    proof_note text not null,
    status text not null default 'open' check (status in ('open', 'approved', 'rejected')),
    reason text,
    created_at timestamptz not null
  );
  create index on operator_requests (user_id);
  create index on operator_requests (venue_id) where venue_id is not null;
  create index on operator_requests (status, created_at, id);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid not null references venues on delete cascade,
    target_type text not null check (target_type in ('venue', 'photo', 'special', 'event')),
    target_id uuid not null,
    reason text not null,
    note text not null default '',
    status text not null default 'open'
      check (status in ('open', 'hidden', 'dismissed', 'restored')),
    hidden_reason text,
    previous_venue_status text,
    created_at timestamptz not null
  );
  create index on reports (venue_id);
  create index on reports (target_id);
  create index on reports (status, created_at, id);

  create table moderation_actions (
    id uuid primary key default gen_random_uuid(),
    moderator_id uuid references users on delete set null,
    action text not null,
    target_type text not null,
    target_id uuid not null,
    reason text,
    created_at timestamptz not null
  );
  create index on moderation_actions (moderator_id);
`;

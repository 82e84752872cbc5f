export const bookingsMigration = `
  create table blocked_dates (
    venue_id uuid not null references venues on delete cascade,
    date date not null,
    primary key (venue_id, date)
  );

  create table bookings (
    id uuid primary key default gen_random_uuid(),
    venue_id uuid references venues on delete set null,
    user_id uuid references users on delete set null,
    idempotency_key text,
    venue_snapshot jsonb not null,
    type text not null check (type in ('table', 'lodging', 'catering', 'event_room')),
    date date not null,
    end_date date,
    time text,
    end_time text,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    party_size integer not null check (party_size > 0),
    rooms integer,
    note text,
    contact_name text,
    contact_phone text,
    status text not null
      check (status in ('pending', 'confirmed', 'declined', 'cancelled', 'expired')),
    reason text,
    history jsonb not null,
    remind_at timestamptz,
    created_at timestamptz not null,
    unique (user_id, idempotency_key)
  );
  create index on bookings (user_id, starts_at, id);
  create index on bookings (venue_id, starts_at, id);
  create index on bookings (venue_id, starts_at, id) where status = 'pending';
  create index on bookings (starts_at) where status = 'pending';
  create index on bookings (remind_at) where status = 'pending' and remind_at is not null;

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    kind text not null,
    booking_id uuid references bookings on delete cascade,
    venue_id uuid references venues on delete set null,
    subject text,
    reason text,
    is_read boolean not null default false,
    created_at timestamptz not null
  );
  create index on notifications (user_id, sequence_number);
  create index on notifications (user_id) where not is_read;
  create index on notifications (booking_id);
  create index on notifications (venue_id) where venue_id is not null;
`;

export const parking = `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  vehicle_id uuid not null references vehicles,
  garage_id uuid not null references garages,
  entry_gate_id uuid not null references gates,
  exit_gate_id uuid references gates,
  status text not null check (status in
    ('pending_entry', 'active', 'pending_payment', 'paid', 'payment_failed', 'closed_manual')),

  -- Frozen at entry.
  plate text not null,
  plate_key text not null,
  tariff jsonb not null,

  started_at timestamptz not null,
  ended_at timestamptz,
  paid_at timestamptz,
  left_at timestamptz,
  amount_cents bigint check (amount_cents >= 0),
  refunded_cents bigint not null default 0,
  invoice_id uuid,

  -- The last exit scan, which a retry repeats, and the moment whose price is being held.
  exit_payload text,
  exit_scanned_at timestamptz,
  price_held_at timestamptz,

  -- The payment attempt or gate command that some server is waiting on.
  in_flight_id uuid,
  in_flight_until timestamptz,

  -- Goes up by one with every lock and every edit.
  version integer not null default 0,

  rental_expired boolean not null default false,
  in_progress boolean generated always as
    (status <> 'closed_manual' and (status <> 'paid' or left_at is null)) stored,

  constraint paid_means_invoiced check ((status = 'paid') = (invoice_id is not null)),
  constraint refunds_within_charge check (refunded_cents <= coalesce(amount_cents, 0))
);
create unique index one_unsettled_session on sessions (user_id)
  where status not in ('paid', 'closed_manual');
create index on sessions (user_id, seq);
create index on sessions (garage_id, seq) where in_progress;
create index on sessions (garage_id, seq) where not in_progress;
create index on sessions (garage_id, plate_key, seq) where not in_progress;

create function refuse_stale_edit() returns trigger language plpgsql as $$
begin
  raise serialization_failure using message = 'the stay has changed since it was read';
end $$;
create trigger edits_take_turns before update of version on sessions
  for each row when (new.version <> old.version + 1) execute function refuse_stale_edit();

-- Written before the provider is called. The id is the provider's idempotency key.
create table payment_attempts (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  status text not null check (status in ('unknown', 'approved', 'declined')),
  quote jsonb not null,
  provider_ref text not null,
  card_label text not null
);
create unique index one_charge_per_session on payment_attempts (session_id) where status <> 'declined';
create index on payment_attempts (session_id);

create table gate_commands (
  id uuid primary key,
  gate_id uuid not null references gates,
  session_id uuid references sessions on delete cascade,
  action text not null default 'open' check (action = 'open'),
  status text not null default 'sent' check (status in ('sent', 'acked', 'failed')),
  sent_at timestamptz not null
);
create index on gate_commands (session_id);
`;

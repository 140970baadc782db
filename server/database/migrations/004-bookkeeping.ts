export const bookkeeping = `
-- Unlike a sequence, a counter rolls back with its transaction, so numbers have no gaps.
create table document_counters (
  garage_id uuid not null references garages,
  kind text not null check (kind in ('invoice', 'credit_note')),
  last_serial integer not null,
  primary key (garage_id, kind)
);

create table invoices (
  id uuid primary key,
  session_id uuid not null unique references sessions on delete cascade,
  garage_id uuid not null references garages,
  serial integer not null,
  number text not null,
  issued_at timestamptz not null,
  -- The day in the garage's timezone.
  issued_on date not null,
  timezone text not null,
  seller jsonb not null,
  garage_name text not null,
  driver_name text not null,
  plate text not null,
  started_at timestamptz not null,
  ended_at timestamptz not null,
  lines jsonb not null,
  subtotal_cents bigint not null,
  tax_cents bigint not null,
  total_cents bigint not null check (total_cents = subtotal_cents + tax_cents),
  currency text not null,
  tax_percent double precision not null,
  tax_included boolean not null,
  card_label text,
  provider_txn_id text check ((provider_txn_id is null) = (total_cents = 0)),
  unique (garage_id, serial)
);
create index on invoices (garage_id, issued_on, serial);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'the number and amounts of an invoice never change';
end $$;
create trigger invoices_are_final
  before update of serial, number, lines, subtotal_cents, tax_cents, total_cents, currency on invoices
  for each row execute function refuse_change();

-- Written before the provider is called. The id is the provider's idempotency key.
create table refunds (
  id uuid primary key default gen_random_uuid(),
  invoice_id uuid not null references invoices on delete cascade,
  request_id text not null,
  status text not null check (status in ('unknown', 'approved', 'declined')),
  amount_cents bigint not null check (amount_cents > 0),
  currency text not null,
  provider_txn_id text not null,
  unique (invoice_id, request_id)
);
create unique index one_unknown_refund on refunds (invoice_id) where status = 'unknown';

create table credit_notes (
  id uuid primary key references refunds on delete cascade,
  invoice_id uuid not null references invoices on delete cascade,
  garage_id uuid not null references garages,
  serial integer not null,
  number text not null,
  issued_at timestamptz not null,
  issued_on date not null,
  subtotal_cents bigint not null,
  tax_cents bigint not null,
  total_cents bigint not null check (total_cents = subtotal_cents + tax_cents),
  currency text not null,
  unique (garage_id, serial)
);
create index on credit_notes (invoice_id);
create index on credit_notes (garage_id, issued_on, serial);

-- Numbers a document LL7-000042, after its garage. That garage's next one waits until this one commits.
create function take_next_number() returns trigger language plpgsql as $$
begin
  insert into document_counters as counter values (new.garage_id, tg_argv[0], 1)
  on conflict (garage_id, kind) do update set last_serial = counter.last_serial + 1
  returning last_serial into new.serial;
  select tg_argv[1] || seq || '-' || to_char(new.serial, 'FM9999000000') into new.number
  from garages where id = new.garage_id;
  return new;
end $$;
create trigger take_next_number before insert on invoices
  for each row when (new.serial is null) execute function take_next_number('invoice', 'LL');
create trigger take_next_number before insert on credit_notes
  for each row when (new.serial is null) execute function take_next_number('credit_note', 'CN');

create function queue_receipt() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('email-receipt', json_build_object('invoiceId', new.id, 'userId', users.id))
  from sessions join users on users.id = user_id
  where sessions.id = new.session_id and email_confirmed;
  return null;
end $$;
create trigger queue_receipt after insert on invoices
  for each row execute function queue_receipt();

-- Kept by the triggers below, so a year's chart reads 366 rows however busy the garage is.
create table daily_takings (
  garage_id uuid not null references garages,
  day date not null,
  currency text not null,
  kind text not null check (kind in ('invoice', 'credit_note')),
  documents integer not null,
  total_cents bigint not null,
  tax_cents bigint not null,
  primary key (garage_id, day, currency, kind)
);

create function add_to_takings() returns trigger language plpgsql as $$
begin
  insert into daily_takings as takings
    values (new.garage_id, new.issued_on, new.currency, tg_argv[0], 1, new.total_cents, new.tax_cents)
  on conflict (garage_id, day, currency, kind) do update set
    documents = takings.documents + 1,
    total_cents = takings.total_cents + new.total_cents,
    tax_cents = takings.tax_cents + new.tax_cents;
  return null;
end $$;
create trigger add_to_takings after insert on invoices
  for each row execute function add_to_takings('invoice');
create trigger add_to_takings after insert on credit_notes
  for each row execute function add_to_takings('credit_note');

create function remove_from_takings() returns trigger language plpgsql as $$
begin
  update daily_takings set
    documents = documents - 1,
    total_cents = total_cents - old.total_cents,
    tax_cents = tax_cents - old.tax_cents
  where (garage_id, day, currency, kind) = (old.garage_id, old.issued_on, old.currency, tg_argv[0]);
  return null;
end $$;
create trigger remove_from_takings after delete on invoices
  for each row execute function remove_from_takings('invoice');
create trigger remove_from_takings after delete on credit_notes
  for each row execute function remove_from_takings('credit_note');

create table desk_log (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  garage_id uuid not null references garages,
  operator_id uuid not null references users,
  action text not null check (action in ('open_gate', 'charge_stay', 'waive_stay', 'mark_left', 'refund')),
  reason text not null,
  at timestamptz not null,
  gate_id uuid references gates,
  session_id uuid references sessions on delete set null,
  amount_cents bigint,
  currency text
);
create index on desk_log (garage_id, seq);
create index on desk_log (session_id);
`;

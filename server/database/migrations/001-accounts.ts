export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  email text not null,
  phone text not null,
  password_hash text not null,
  role text not null default 'driver' check (role in ('driver', 'operator')),
  email_confirmed boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create unique index users_email on users (email) where deleted_at is null;

-- One for each signed-in phone: the family that its tokens belong to.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  last_refresh_hash text
);
create index on sign_ins (user_id);

create table token_pairs (
  refresh_hash text primary key,
  access_hash text not null unique,
  parent_hash text,
  sign_in_id uuid not null references sign_ins on delete cascade,
  issued_at timestamptz not null
);
create index on token_pairs (sign_in_id);

create table emailed_codes (
  user_id uuid not null references users,
  purpose text not null check (purpose in ('confirm_email', 'reset_password')),
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  plate text not null,
  region text not null,
  make text,
  model text,
  colour text,
  is_rental boolean not null,
  rental_ends_at timestamptz,
  auto_delete boolean not null,
  last_used_at timestamptz,
  deleted_at timestamptz,
  check (not auto_delete or (is_rental and rental_ends_at is not null))
);
create index on vehicles (user_id);
create index on vehicles (rental_ends_at) where auto_delete and deleted_at is null;

create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  provider_ref text not null,
  label text not null,
  is_default boolean not null default false,
  -- The row outlives the driver's removal until the provider has dropped the card too.
  removed boolean not null default false,
  unique (user_id, provider_ref),
  check (not (removed and is_default))
);
create unique index one_default_card on payment_methods (user_id) where is_default;
`;

export const garages = `
create table garages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  name text not null,
  address text not null,
  city text not null,
  lat double precision not null,
  lon double precision not null,
  timezone text not null,
  help_phone text not null,
  capacity_note text,
  height_limit_cm integer,
  seller_name text,
  seller_address text,
  seller_tax_id text,
  hours jsonb not null,
  rates jsonb not null,
  photo_ids uuid[] not null default '{}',
  active boolean not null default true,
  added_at timestamptz not null
);

-- Each server keeps the garages in memory, and reads this to learn that its copy is stale.
create table catalog_version (version bigint not null);
insert into catalog_version values (0);

create function bump_catalog_version() returns trigger language plpgsql as $$
begin
  update catalog_version set version = version + 1;
  return null;
end $$;
create trigger bump_catalog_version after insert or update or delete on garages
  for each statement execute function bump_catalog_version();

create table garage_operators (
  garage_id uuid not null references garages,
  user_id uuid not null references users,
  primary key (user_id, garage_id)
);
create index on garage_operators (garage_id);

create table photos (
  id uuid primary key default gen_random_uuid(),
  garage_id uuid not null references garages,
  large bytea not null,
  small bytea not null
);

create table gates (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  garage_id uuid not null references garages,
  name text not null,
  direction text not null check (direction in ('entry', 'exit')),
  controller_id text not null,
  code_secret text not null,
  has_vehicle_sensor boolean not null default false,
  active boolean not null default true
);
create index on gates (garage_id);
create index on gates (controller_id);
`;

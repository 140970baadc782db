export const coordination = `
-- The shape that rate-limiter-flexible expects.
create table throttles (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The shape that socket.io's adapter expects, for events too large for NOTIFY.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;

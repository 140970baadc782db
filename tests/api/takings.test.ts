import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { refusal, useServer } from '../support/useServer';

const server = useServer();
const PERIOD = 'from=2030-07-01&to=2030-07-03';

const takingsOf = async ({ id, operator }, period = PERIOD) =>
  (await operator.get(`/admin/garages/${id}/takings?${period}`)).items;

async function csvRows({ id, operator }) {
  const csv = String(
    await operator.get(`/admin/garages/${id}/takings.csv?${PERIOD}`),
  );
  const [headings, ...rows] = csv
    .trim()
    .split('\n')
    .map(row => row.split(','));
  return rows.map(row =>
    Object.fromEntries(row.map((cell, column) => [headings[column], cell])),
  );
}

/** 9.90 taken late on 1 July in Chicago, which is 2 July in UTC, and 3.30 refunded the next day. */
async function saleAndRefund() {
  const { garage, invoice } = await server.finished();
  await server.advance(1440);
  await garage.operator.post(`/admin/invoices/${invoice.id}/refunds`, {
    amountCents: 330,
    requestId: 'one',
    reason: 'Gate fault',
  });
  return garage;
}

beforeEach(() => server.clock.set(new Date('2030-07-02T01:00:00Z')));

it('counts each day in the garage’s timezone', async () => {
  const [{ days }] = await takingsOf(await saleAndRefund());
  expect(days).toEqual([
    { date: '2030-07-01', netCents: 990 },
    { date: '2030-07-02', netCents: -330 },
    { date: '2030-07-03', netCents: 0 },
  ]);
});

it('nets refunds off the totals', async () => {
  expect(await takingsOf(await saleAndRefund())).toMatchObject([
    {
      currency: 'USD',
      invoiceCount: 1,
      invoicedCents: 990,
      refundedCents: 330,
      netCents: 660,
      taxCents: 60,
    },
  ]);
});

it('lists the same amounts in the CSV', async () => {
  expect(await csvRows(await saleAndRefund())).toMatchObject([
    { Type: 'Invoice', Date: '2030-07-01', Tax: '0.90', Total: '9.90' },
    { Type: 'Credit note', Date: '2030-07-02', Tax: '-0.30', Total: '-3.30' },
  ]);
});

it('lists every invoice once in a CSV of several batches', async () => {
  const { garage, invoice } = await server.finished();
  await sql`
    with copies as (
      insert into sessions (user_id, vehicle_id, garage_id, entry_gate_id, status, plate, plate_key, tariff, started_at)
      select user_id, vehicle_id, garage_id, entry_gate_id, 'closed_manual', plate, plate_key, tariff, started_at
      from sessions, generate_series(1, 1200) where id = ${invoice.sessionId}
      returning id, seq
    )
    insert into invoices
    select (jsonb_populate_record(invoices, jsonb_build_object('id', copies.id, 'session_id', copies.id, 'serial', seq, 'number', seq))).*
    from invoices, copies where invoices.id = ${invoice.id}`.execute(
    server.context.db,
  );

  const numbers = (await csvRows(garage)).map(row => row.Number);
  expect([numbers.length, new Set(numbers).size]).toEqual([1201, 1201]);
});

it.each([
  ['a name that is a formula', { name: '=1+1' }, { Driver: "'=1+1" }],
  [
    'a plate that is a number',
    { vehicle: { plate: '007' } },
    { Plate: "'007" },
  ],
])('keeps %s as text', async (_kind, driver, cells) => {
  const { garage } = await server.finished({ driver });
  expect(await csvRows(garage)).toMatchObject([cells]);
});

it('refuses a period of more than a year', async () => {
  const { fields } = await refusal(
    takingsOf(await server.newGarage(), 'from=2028-01-01&to=2030-01-01'),
  );
  expect(fields).toEqual({ to: 'Choose a period of a year at most' });
});

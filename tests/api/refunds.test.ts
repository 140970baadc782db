import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { textOf } from '../support/pdf';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
let garage, driver, invoice;

beforeEach(async () => {
  ({ garage, driver, invoice } = await server.finished());
});

const refund = (amountCents, requestId = randomUUID()) =>
  garage.operator.post(`/admin/invoices/${invoice.id}/refunds`, {
    amountCents,
    requestId,
    reason: 'Gate fault',
  });
const refunded = () =>
  server.payments.refunds
    .filter(made => made.providerTxnId === invoice.providerTxnId)
    .map(made => made.amountCents);
const creditNotes = async () =>
  (await driver.get(`/invoices/${invoice.id}`)).creditNotes;

it('adds a credit note and leaves the invoice as it was', async () => {
  await refund(330);
  expect(await driver.get(`/invoices/${invoice.id}`)).toMatchObject({
    ...invoice,
    creditNotes: [{ subtotalCents: 300, taxCents: 30, totalCents: 330 }],
  });
});

it('prints the credit note after the invoice', async () => {
  await refund(330);
  expect(
    await textOf(await driver.get(`/invoices/${invoice.id}/pdf`), 2),
  ).toContain('Refunded (USD) $3.30');
});

it('is logged', async () => {
  await refund(330);
  const { items } = await garage.operator.get(
    `/admin/garages/${garage.id}/log`,
  );
  expect(items).toMatchObject([
    { action: 'refund', amountCents: 330, reason: 'Gate fault' },
  ]);
});

it('gives one credit note for a request that is sent five times', async () => {
  await Promise.all(Array.from({ length: 5 }, () => refund(330, 'same')));
  expect(await creditNotes()).toHaveLength(1);
});

it('refunds once when two operators each refund everything', async () => {
  await Promise.allSettled([refund(990), refund(990)]);
  expect(refunded()).toEqual([990]);
});

it('refuses more than is left', async () => {
  await refund(900);
  expect((await refusal(refund(91))).message).toBe(
    'At most $0.90 is left to refund',
  );
});

it('gives back exactly the tax over several parts', async () => {
  for (const part of [5, 5, 980]) {
    await refund(part);
  }
  expect((await creditNotes()).map(note => note.taxCents)).toEqual([0, 1, 89]);
});

it('issues no credit note when the provider refuses', async () => {
  await server.setPayments('decline');
  await refusal(refund(330));
  expect(await creditNotes()).toEqual([]);
});

it('takes no other refund while one has no answer', async () => {
  await server.setPayments('lose_reply');
  await refusal(refund(330));
  expect(await refusalCode(refund(330))).toBe('refund_pending');
  expect(refunded()).toEqual([330]);
});

it('is finished by the job after a lost reply', async () => {
  await server.setPayments('lose_reply');
  await refusal(refund(330));
  await server.setPayments('approve');
  await server.runJob('settle-refunds');
  expect((await creditNotes()).map(note => note.totalCents)).toEqual(
    refunded(),
  );
});

import { describe, expect, it } from 'vitest';
import { holdNextCall } from '../support/hold';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const reason = 'Dead phone';

const openExit = (garage, body = {}) =>
  garage.operator.post(`/admin/gates/${garage.exit.id}/open`, {
    reason,
    ...body,
  });
const end = ({ garage, session }, resolution, body = {}) =>
  garage.operator.post(`/admin/sessions/${session.id}/end`, {
    resolution,
    reason,
    ...body,
  });
const logOf = async garage =>
  (await garage.operator.get(`/admin/garages/${garage.id}/log`)).items;

describe('opening a gate by hand', () => {
  it('is logged with who and why', async () => {
    const garage = await server.newGarage();
    await openExit(garage);
    expect(await logOf(garage)).toMatchObject([
      {
        action: 'open_gate',
        operatorName: 'Omar Operator',
        gateName: 'North exit',
        reason,
      },
    ]);
  });

  it('needs a reason', async () => {
    expect(
      (await refusal(openExit(await server.newGarage(), { reason: ' ' })))
        .fields,
    ).toHaveProperty('reason');
  });

  it('reports a gate that does not answer', async () => {
    const garage = await server.newGarage();
    await garage.exit.set({ mode: 'silent' });
    expect(await refusalCode(openExit(garage))).toBe('gate_no_ack');
  });

  it('works while the stay’s charge hangs at the provider', async () => {
    const { garage, driver, session } = await server.parked();
    const charge = holdNextCall(server.payments, 'charge');
    const paying = driver.exit(garage);
    await charge.reached();
    await openExit(garage, { sessionId: session.id });
    charge.release();
    await paying;
    expect(await garage.exit.openings()).toBe(1);
  });

  it('stops the meter of the stay that it lets out', async () => {
    const { garage, driver, session } = await server.parked();
    await openExit(garage, { sessionId: session.id });
    await server.advance(3000);
    expect((await driver.retry(session)).invoice.totalCents).toBe(990);
  });

  it('cannot let out another garage’s stay', async () => {
    const { session } = await server.parked();
    expect(
      await refusalCode(
        openExit(await server.newGarage(), { sessionId: session.id }),
      ),
    ).toBe('not_found');
  });
});

describe('ending a stay', () => {
  it('charges up to the stated time', async () => {
    const stay = await server.parked();
    await end(stay, 'charge', { endedAt: await server.timeIn(-60) });
    expect(server.chargesFor(stay.session)).toEqual([550]);
  });

  it('charges once for two taps', async () => {
    const stay = await server.parked();
    await Promise.allSettled([end(stay, 'charge'), end(stay, 'charge')]);
    expect(server.chargesFor(stay.session)).toEqual([990]);
  });

  it('opens no gate', async () => {
    const stay = await server.parked();
    await end(stay, 'charge');
    expect(await stay.garage.exit.openings()).toBe(0);
  });

  it.each([
    ['charge', { action: 'charge_stay', amountCents: 990 }],
    ['waive', { action: 'waive_stay', amountCents: null }],
  ])('logs a %s', async (resolution, entry) => {
    const stay = await server.parked();
    await end(stay, resolution);
    expect(await logOf(stay.garage)).toMatchObject([
      { ...entry, plate: 'ABC123', reason },
    ]);
  });

  it.each([-200, 10])('refuses a time %i minutes from now', async minutes => {
    const stay = await server.parked();
    expect(
      (
        await refusal(
          end(stay, 'charge', { endedAt: await server.timeIn(minutes) }),
        )
      ).fields,
    ).toHaveProperty('endedAt');
  });

  it('shows a waived stay in History at no cost', async () => {
    const stay = await server.parked();
    await end(stay, 'waive');
    expect((await stay.driver.get('/sessions')).items).toMatchObject([
      { status: 'closed_manual', amountCents: 0, invoiceId: null },
    ]);
  });

  it('is refused while a payment is still unknown', async () => {
    const stay = await server.parked();
    await server.setPayments('lose_reply');
    await refusal(stay.driver.exit(stay.garage));
    expect(await refusalCode(end(stay, 'waive'))).toBe('payment_timeout');
  });

  it('gives an invoice, not a waiver, when the unknown payment had gone through', async () => {
    const stay = await server.parked();
    await server.setPayments('lose_reply');
    await refusal(stay.driver.exit(stay.garage));
    await server.setPayments('approve');
    expect(await end(stay, 'waive')).toMatchObject({
      status: 'paid',
      leftAt: expect.any(String),
      invoice: { totalCents: 990 },
    });
  });
});

describe('the debt that a declined bill leaves', () => {
  async function inDebt() {
    const stay = await server.parked();
    await server.setPayments('decline');
    await end(stay, 'charge');
    await server.setPayments('approve');
    await server.advance(3000);
    return stay;
  }

  it('keeps the driver from parking again', async () => {
    const { driver, garage } = await inDebt();
    expect((await refusal(driver.enter(garage))).message).toBe(
      'Pay for your last stay before you park again',
    );
  });

  it('is paid at the billed price days later', async () => {
    const { driver, session } = await inDebt();
    await driver.retry(session, { expectedTotalCents: 990 });
    expect(server.chargesFor(session)).toEqual([990]);
  });

  it('opens nothing when it is paid at an exit', async () => {
    const { driver, garage } = await inDebt();
    await driver.exit(garage);
    expect(await garage.exit.openings()).toBe(0);
  });
});

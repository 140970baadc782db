import { describe, expect, it } from 'vitest';
import { RATES } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const changeGarage = (garage, change) =>
  garage.operator.patch(`/admin/garages/${garage.id}`, change);
const flatRate = priceCents => ({
  rates: { ...RATES, tiers: [{ upToMinutes: 120, priceCents }] },
});

describe('an exit', () => {
  it('charges the tier plus tax', async () => {
    const { session } = await server.finished();
    expect(server.chargesFor(session)).toEqual([990]);
  });

  it('ends the stay', async () => {
    const { driver } = await server.finished();
    expect(await driver.activeSession()).toBeNull();
  });

  it('returns the same receipt when repeated', async () => {
    const { driver, garage, invoice } = await server.finished();
    expect((await driver.exit(garage)).invoice).toEqual(invoice);
  });

  it('opens nothing when repeated', async () => {
    const { driver, garage } = await server.finished();
    await driver.exit(garage);
    expect(await garage.exit.openings()).toBe(1);
  });

  it('is refused at another garage', async () => {
    const { driver } = await server.parked();
    expect((await refusal(driver.exit(await server.newGarage()))).message).toBe(
      'This exit belongs to another garage',
    );
  });

  it('is refused without a session', async () => {
    const driver = await server.newDriver();
    expect(await refusalCode(driver.exit(await server.newGarage()))).toBe(
      'no_session',
    );
  });

  it.each([
    ['closed', { hours: [] }],
    ['deactivated', { active: false }],
  ])('works at a garage that is %s', async (_state, change) => {
    const { driver, garage } = await server.parked();
    await changeGarage(garage, change);
    await driver.exit(garage);
    expect(await garage.exit.openings()).toBe(1);
  });

  it('charges nothing while the lane is empty', async () => {
    const { driver, garage, session } = await server.parked({
      garage: { hasVehicleSensor: true },
    });
    await garage.exit.set({ vehiclePresent: false });
    expect(await refusalCode(driver.exit(garage))).toBe('lane_empty');
    expect(server.chargesFor(session)).toEqual([]);
  });
});

describe('the price', () => {
  it('comes from the rates at entry', async () => {
    const { driver, garage } = await server.parked();
    await changeGarage(garage, flatRate(2000));
    expect((await driver.exit(garage)).invoice.totalCents).toBe(990);
  });

  /** The summary shows 990 two minutes before the price rises to the daily maximum. */
  async function shownBeforeRise() {
    const stay = await server.parked();
    await server.advance(23.5);
    await stay.driver.preview(stay.garage.exit);
    return stay;
  }

  it('is held for five minutes', async () => {
    const { driver, garage } = await shownBeforeRise();
    await server.advance(4);
    expect(
      (await driver.exit(garage, { expectedTotalCents: 990 })).invoice
        .totalCents,
    ).toBe(990);
  });

  it('is not held longer by further scans', async () => {
    const { driver, garage } = await shownBeforeRise();
    await server.advance(4);
    await driver.preview(garage.exit);
    await server.advance(2);
    expect((await driver.preview(garage.exit)).quote.totalCents).toBe(2750);
  });

  it('is not charged once it differs from the one shown', async () => {
    const { driver, garage, session } = await shownBeforeRise();
    await server.advance(6);
    expect(
      await refusalCode(driver.exit(garage, { expectedTotalCents: 990 })),
    ).toBe('price_changed');
    expect(server.chargesFor(session)).toEqual([]);
  });

  it('gets an invoice without the provider when it is zero', async () => {
    await server.setPayments('decline');
    const { invoice } = await server.finished({ garage: flatRate(0) });
    expect(invoice).toMatchObject({ totalCents: 0, providerTxnId: null });
  });

  it('is waived below the provider’s minimum', async () => {
    server.payments.minimumCents = 50;
    const { invoice } = await server.finished({ garage: flatRate(30) });
    expect(invoice).toMatchObject({
      totalCents: 0,
      lines: [{ amountCents: 30 }, { amountCents: -30 }],
    });
  });
});

describe('an exit gate that does not open after payment', () => {
  async function paidButStuck(mode = 'silent') {
    const stay = await server.parked();
    await stay.garage.exit.set({ mode });
    return { ...stay, code: await refusalCode(stay.driver.exit(stay.garage)) };
  }

  it.each([
    ['silent', 'gate_no_ack'],
    ['fail', 'gate_failed'],
  ])('in %s mode gives %s', async (mode, code) => {
    expect((await paidButStuck(mode)).code).toBe(code);
  });

  it('leaves the driver free to leave', async () => {
    const { driver } = await paidButStuck();
    expect(await driver.activeSession()).toMatchObject({
      status: 'paid',
      leftAt: null,
    });
  });

  it('lets another exit open hours later with no new charge', async () => {
    const { driver, garage, session } = await paidButStuck();
    await server.advance(300);
    await driver.exit({ exit: await server.newGate(garage, 'exit') });
    expect(server.chargesFor(session)).toEqual([990]);
  });

  it('opens again after a late answer, since the car may still be inside', async () => {
    const { driver, garage, session } = await paidButStuck('late');
    const command = server.context.db
      .selectFrom('gateCommands')
      .select('status')
      .where('gateId', '=', garage.exit.id);
    await expect.poll(() => command.execute()).toEqual([{ status: 'acked' }]);
    await garage.exit.set({ mode: 'ack' });
    await driver.retry(session);
    expect(await garage.exit.openings()).toBe(2);
  });
});

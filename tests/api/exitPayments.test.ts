import { describe, expect, it } from 'vitest';
import { DECLINED_CARD, SECOND_CARD } from '../support/client';
import { holdNextCall } from '../support/hold';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();

async function exitWhile(mode, details = {}) {
  const stay = await server.parked(details);
  await server.setPayments(mode);
  const error = await refusal(stay.driver.exit(stay.garage));
  await server.setPayments('approve');
  return { ...stay, error };
}

describe('a declined card', () => {
  it('gives 402', async () => {
    expect((await exitWhile('decline')).error).toMatchObject({
      status: 402,
      code: 'payment_declined',
    });
  });

  it('keeps the gate closed', async () => {
    const { garage } = await exitWhile('decline');
    expect(await garage.exit.openings()).toBe(0);
  });

  it('gives way to another card on retry', async () => {
    const { driver, session } = await exitWhile('approve', {
      driver: { cardNumber: DECLINED_CARD },
    });
    const card = await driver.addCard(SECOND_CARD);
    expect(
      (await driver.retry(session, { paymentMethodId: card.id })).invoice
        .cardLabel,
    ).toBe('Mastercard •••• 4444');
  });

  it('needs a new scan after five minutes', async () => {
    const { driver, session } = await exitWhile('decline');
    await server.advance(5);
    expect(await refusalCode(driver.retry(session))).toBe('scan_again');
  });

  it('leaves the meter running', async () => {
    const { driver, garage } = await exitWhile('decline');
    await server.advance(60);
    expect((await driver.exit(garage)).invoice.totalCents).toBe(2750);
  });

  it('is not retried with a code that has since been rotated', async () => {
    const { driver, garage, session } = await exitWhile('decline');
    await garage.operator.post(`/admin/gates/${garage.exit.id}/rotate-code`);
    expect(await refusalCode(driver.retry(session))).toBe(
      'not_participating_gate',
    );
  });

  it('is not retried once the car has backed out of the lane', async () => {
    const { driver, garage, session } = await exitWhile('decline', {
      garage: { hasVehicleSensor: true },
    });
    await garage.exit.set({ vehiclePresent: false });
    expect(await refusalCode(driver.retry(session))).toBe('lane_empty');
  });
});

describe.each(['timeout', 'lose_reply'])(
  'a charge with no answer (%s)',
  mode => {
    it('gives 504', async () => {
      expect((await exitWhile(mode)).error).toMatchObject({
        status: 504,
        code: 'payment_timeout',
      });
    });

    it('is taken once when the retry names another card', async () => {
      const { driver, session } = await exitWhile(mode);
      const card = await driver.addCard(SECOND_CARD);
      await driver.retry(session, { paymentMethodId: card.id });
      expect(server.chargesFor(session)).toEqual([990]);
    });

    it('keeps its price however long it takes', async () => {
      const { driver, garage } = await exitWhile(mode);
      await server.advance(600);
      expect((await driver.exit(garage)).invoice).toMatchObject({
        totalCents: 990,
        minutes: 95,
      });
    });

    it('is settled by the job', async () => {
      const { driver } = await exitWhile(mode);
      await server.runJob('settle-payments');
      expect(await driver.activeSession()).toMatchObject({
        status: 'paid',
        amountCents: 990,
      });
    });

    it('opens no gate when the job settles it', async () => {
      const { garage } = await exitWhile(mode);
      await server.runJob('settle-payments');
      expect(await garage.exit.openings()).toBe(0);
    });
  },
);

describe('requests at the same moment', () => {
  async function tenTaps() {
    const stay = await server.parked();
    const receipts = await Promise.all(
      Array.from({ length: 10 }, () => stay.driver.exit(stay.garage)),
    );
    return { ...stay, receipts };
  }

  it('charge once', async () => {
    expect(server.chargesFor((await tenTaps()).session)).toEqual([990]);
  });

  it('lift the arm once', async () => {
    expect(await (await tenTaps()).garage.exit.openings()).toBe(1);
  });

  it('charge once when they retry on different cards', async () => {
    const { driver, session } = await exitWhile('decline');
    const cards = [driver.card, await driver.addCard(SECOND_CARD)];
    await Promise.all(
      cards.map(card => driver.retry(session, { paymentMethodId: card.id })),
    );
    expect(server.chargesFor(session)).toEqual([990]);
  });

  it('give one invoice when a stalled server wakes after another has finished', async () => {
    const { driver, garage, session } = await server.parked();
    const stalledCharge = holdNextCall(server.payments, 'charge');
    const stalled = driver.exit(garage);
    await stalledCharge.reached();
    await server.context.db
      .updateTable('sessions')
      .set({ inFlightUntil: new Date() })
      .where('id', '=', session.id)
      .execute();

    const { invoice } = await driver.retry(session);
    stalledCharge.release();
    expect((await stalled).invoice).toEqual(invoice);
  });
});

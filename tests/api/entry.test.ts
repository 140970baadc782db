import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
let garage, driver;

beforeEach(async () => {
  [garage, driver] = await Promise.all([
    server.newGarage({ hasVehicleSensor: true }),
    server.newDriver(),
  ]);
});

const changeGarage = change =>
  garage.operator.patch(`/admin/garages/${garage.id}`, change);

async function unansweredEntry(mode = 'silent') {
  await garage.entry.set({ mode });
  await refusal(driver.enter(garage));
  return driver.activeSession();
}

describe('an entry', () => {
  it('starts an active session', async () => {
    await driver.enter(garage);
    expect(await driver.activeSession()).toMatchObject({
      status: 'active',
      plate: 'ABC123',
      garage: { name: 'Harbor Deck' },
    });
  });

  it('lifts the arm once for five taps at once', async () => {
    await Promise.allSettled(
      Array.from({ length: 5 }, () => driver.enter(garage)),
    );
    expect(await garage.entry.openings()).toBe(1);
  });

  it('is not started by a preview', async () => {
    await driver.preview(garage.entry);
    expect(await driver.activeSession()).toBeNull();
  });

  it('needs a vehicle', async () => {
    expect(
      await refusalCode(driver.enter(garage, { vehicleId: undefined })),
    ).toBe('vehicle_required');
  });

  it('needs a card', async () => {
    await driver.delete(`/payment-methods/${driver.card.id}`);
    expect(await refusalCode(driver.enter(garage))).toBe(
      'payment_method_required',
    );
  });

  it('gives the exit hint during a stay', async () => {
    await driver.enter(garage);
    expect(await refusalCode(driver.preview(garage.entry))).toBe(
      'session_already_open',
    );
  });

  it('is refused outside opening hours', async () => {
    await changeGarage({ hours: [] });
    expect(await refusalCode(driver.enter(garage))).toBe('garage_closed');
  });

  it('is refused at a deactivated garage', async () => {
    await changeGarage({ active: false });
    expect(await refusalCode(driver.enter(garage))).toBe(
      'not_participating_gate',
    );
  });

  it('is refused with an exit code', async () => {
    expect(await refusalCode(driver.enter({ entry: garage.exit }))).toBe(
      'wrong_direction',
    );
  });

  it('is refused while the lane is empty', async () => {
    await garage.entry.set({ vehiclePresent: false });
    expect((await refusal(driver.enter(garage))).message).toBe(
      'Drive up to the gate, then scan',
    );
  });
});

describe('a code that is not a participating gate', () => {
  const scan = payload => refusal(driver.enter({ entry: { payload } }));
  const NOT_OURS = {
    code: 'not_participating_gate',
    message: 'This code is not a participating gate',
  };

  it.each([
    [
      'a tampered signature',
      payload => payload.slice(0, -1) + (payload.endsWith('A') ? 'B' : 'A'),
    ],
    ['no signature', payload => payload.slice(0, 41)],
    ['an unknown gate', payload => `pk1:${randomUUID()}${payload.slice(40)}`],
    [
      'another gate’s signature',
      payload => payload.slice(0, 41) + garage.exit.payload.slice(41),
    ],
    ['a web address', () => 'https://example.com/pay'],
  ])('is one with %s', async (_kind, forge) => {
    expect(await scan(forge(garage.entry.payload))).toMatchObject(NOT_OURS);
  });

  it('is one that has been rotated', async () => {
    await garage.operator.post(`/admin/gates/${garage.entry.id}/rotate-code`);
    expect(await scan(garage.entry.payload)).toMatchObject(NOT_OURS);
  });

  it('is one of a deactivated gate', async () => {
    await garage.operator.patch(`/admin/gates/${garage.entry.id}`, {
      active: false,
    });
    expect(await scan(garage.entry.payload)).toMatchObject(NOT_OURS);
  });
});

describe('an entry gate that does not open', () => {
  it.each([
    ['silent', 504, 'gate_no_ack'],
    ['fail', 502, 'gate_failed'],
  ])('in %s mode gives %i %s', async (mode, status, code) => {
    await garage.entry.set({ mode });
    expect(await refusal(driver.enter(garage))).toMatchObject({ status, code });
  });

  it('leaves the session pending', async () => {
    expect(await unansweredEntry()).toMatchObject({
      status: 'pending_entry',
      inFlight: false,
    });
  });

  it('reuses the session on a retry', async () => {
    const { id } = await unansweredEntry();
    await garage.entry.set({ mode: 'ack' });
    expect((await driver.enter(garage)).session).toMatchObject({
      id,
      status: 'active',
    });
  });

  it('starts the meter at the retry that opens it', async () => {
    await unansweredEntry();
    await server.advance(200);
    await garage.entry.set({ mode: 'ack' });
    await driver.enter(garage);
    expect((await driver.preview(garage.exit)).quote.minutes).toBe(1);
  });

  it('activates the session when its answer comes late', async () => {
    await unansweredEntry('late');
    await expect.poll(driver.activeSession).toMatchObject({ status: 'active' });
  });

  it('gives way to another garage, and stays out of History', async () => {
    await unansweredEntry();
    const { session } = await driver.enter(await server.newGarage());
    expect((await driver.get('/sessions')).items.map(item => item.id)).toEqual([
      session.id,
    ]);
  });

  it('lets a car that got in anyway leave, priced from the command', async () => {
    await unansweredEntry();
    await server.advance(95);
    expect((await driver.exit(garage)).invoice.totalCents).toBe(990);
  });
});

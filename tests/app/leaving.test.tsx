import { APPROVED_CARD, DECLINED_CARD } from '../support/client';
import {
  openApp,
  openTab,
  scan,
  screen,
  see,
  submitCard,
  tap,
} from './support/phone';
import { useServerProcess } from './support/useServerProcess';

const server = useServerProcess();
let chargesBefore;
beforeEach(async () => {
  chargesBefore = (await server.charges()).length;
});
const newCharges = async () =>
  (await server.charges())
    .slice(chargesBefore)
    .map(charge => charge.amountCents);

async function atTheExit(details = {}, phone = {}) {
  const stay = await server.parked(details);
  const app = await openApp(server, stay.driver, phone);
  await scan(stay.garage.exit);
  await see('Payment summary');
  return { ...stay, ...app };
}

const pay = () => tap('Pay $9.90 and leave');

test('charges 95 minutes at 900 plus tax, opens the gate and files the invoice', async () => {
  const { garage } = await atTheExit();

  await pay();
  await tap('Done');
  await openTab('History');

  await screen.findByRole('button', { name: '$9.90' });
  expect(await newCharges()).toEqual([990]);
  expect(await garage.exit.openings()).toBe(1);
});

test('keeps the gate closed and offers a retry when the card is declined', async () => {
  const { garage, driver } = await atTheExit();
  await server.setPayments('decline');

  await pay();

  await screen.findByRole('button', { name: 'Try again' });
  expect(await driver.activeSession()).toMatchObject({
    status: 'payment_failed',
  });
  expect(await garage.exit.openings()).toBe(0);
});

test('refuses another garage’s exit', async () => {
  const { driver } = await server.parked();
  await openApp(server, driver);

  await scan((await server.newGarage()).exit);

  expect(await see('This exit belongs to another garage')).toBeVisible();
});

describe('a declined driver who adds a card', () => {
  let garage, driver;
  beforeEach(async () => {
    ({ garage, driver } = await atTheExit({
      garage: { hasVehicleSensor: true },
      driver: { cardNumber: DECLINED_CARD },
    }));
    await pay();
    await see(/Your card was declined/);
    await tap('Add a card');
    await submitCard(APPROVED_CARD);
    await screen.findByRole('radio', { name: /4242/, checked: true });
  });

  test('leaves on it', async () => {
    await tap('Try again');

    await see('Receipt');
    expect(await newCharges()).toEqual([990]);
  });

  test('still pays with it after the price has changed', async () => {
    await server.advance(60);
    // Keeps the exit scan fresh enough to retry.
    await driver.preview(garage.exit);
    await tap('Try again');

    await tap('Pay $27.50 and leave');

    await see('Receipt');
    expect(await newCharges()).toEqual([2750]);
  });

  test('still pays with it after a retry is refused', async () => {
    await garage.exit.set({ vehiclePresent: false });
    await tap('Try again');
    await see('Drive up to the gate, then scan');

    await garage.exit.set({ vehiclePresent: true });
    await tap('Try again');

    await see('Receipt');
    expect(await newCharges()).toEqual([990]);
  });
});

test('shows a new summary, and charges nothing, when the price has changed', async () => {
  await atTheExit();
  await server.advance(60);

  await pay();

  await see('Pay $27.50 and leave');
  expect(await newCharges()).toEqual([]);
});

test('charges once when the bank’s answer is lost and the driver retries', async () => {
  await atTheExit();
  await server.setPayments('lose_reply');
  await pay();
  await see(/no answer from your bank/);

  await server.setPayments('approve');
  await tap('Try again');

  await see('Receipt');
  expect(await newCharges()).toEqual([990]);
});

test.each([
  ['approve', 'Receipt'],
  ['decline', /Your card was declined/],
])(
  'shows the true outcome (%s) once a connection lost mid-exit is back',
  async (mode, outcome) => {
    const { network } = await atTheExit({}, { carriesSockets: false });
    await server.setPayments(mode);
    network.fate = call => call === 'POST /scan/exit' && 'lose_reply';
    await pay();
    await see('Reconnecting…');

    network.isUp = true;

    await see(outcome);
    expect(network.count('POST /scan/exit')).toBe(1);
  },
);

test('waits for a tap before sending an exit that never arrived', async () => {
  const { network, garage } = await atTheExit();
  network.fate = call => call === 'POST /scan/exit' && 'lose_request';

  await pay();

  await see(/That did not reach the garage/);
  expect(await garage.exit.openings()).toBe(0);
});

test('pays a debt without opening a gate', async () => {
  const { garage, driver, session } = await server.parked();
  await server.setPayments('decline');
  await garage.operator.post(`/admin/sessions/${session.id}/end`, {
    resolution: 'charge',
    reason: 'Dead phone',
  });
  await server.setPayments('approve');
  await openApp(server, driver);

  await tap('Pay now');
  await tap('Pay $9.90');

  await see('Receipt');
  expect(await garage.exit.openings()).toBe(0);
});

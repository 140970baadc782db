import { describe, test } from 'vitest';
import { DECLINED_CARD } from '../support/client';
import { holdNextCall } from '../support/hold';
import { useServer } from '../support/useServer';
import { LONG_DRIVER, LONG_GARAGE } from './longNames';
import { LARGE_PHONE, SMALL_PHONE, usePreview } from './usePreview';

const server = useServer();
const preview = usePreview(server);

describe.each([SMALL_PHONE, LARGE_PHONE])('at $width × $height', size => {
  test('entering is accessible', async () => {
    const garage = await server.newGarage(LONG_GARAGE);
    const driver = await server.newDriver();
    await driver.post('/vehicles', LONG_DRIVER.vehicle);
    const phone = await preview.openPhone(size);
    await phone.signIn(driver);

    await phone.openTab('Scan');
    await phone.inspect('scan', 'Point at the code');
    await phone.scan({ payload: 'https://example.com' });
    await phone.inspect('scan-refused', 'not a participating gate');
    await phone.scan(garage.entry);
    await phone.inspect('vehicle-pick', 'Which vehicle?');
    await phone.tap('Continue');
    await phone.inspect('check-in', 'Open the gate');

    await garage.entry.set({ mode: 'silent' });
    const command = holdNextCall(server.gates, 'open');
    await phone.tap('Open the gate');
    await phone.inspect('gate-opening', 'Gate opening…');
    command.release();
    await phone.inspect('gate-silent', 'Gate did not respond');
    await garage.entry.set({ mode: 'ack' });
    await phone.tap('Try again');
    await phone.inspect('gate-open', 'Drive in');
    await phone.inspect('garages-parked', 'So far');
  });

  test('leaving is accessible', async () => {
    const { garage, driver } = await server.parked({
      garage: LONG_GARAGE,
      driver: { ...LONG_DRIVER, cardNumber: DECLINED_CARD },
    });
    await driver.addCard();
    const phone = await preview.openPhone(size);
    await phone.signIn(driver);

    await phone.openTab('Scan');
    await phone.inspect('scan-to-exit', 'Scan QR to Exit');
    await phone.scan(garage.exit);
    await phone.inspect('summary', 'Payment summary');
    await phone.tap('Pay $9.90 and leave');
    await phone.inspect('declined', 'Your card was declined');
    await phone.tap('Visa •••• 4242', 'radio');
    await phone.tap('Try again');
    await phone.inspect('receipt', /^Invoice /);
    await phone.tap('View, save or share PDF');
    await phone.inspect('pdf', /^Share$/);
  });

  test('a debt, History and the offline screens are accessible', async () => {
    const { garage, driver, invoice } = await server.finished({
      garage: LONG_GARAGE,
      driver: LONG_DRIVER,
    });
    await garage.operator.post(`/admin/invoices/${invoice.id}/refunds`, {
      requestId: 'first',
      amountCents: 300,
      reason: 'Slow gate',
    });
    const { session } = await driver.enter(garage);
    await server.setPayments('decline');
    await garage.operator.post(`/admin/sessions/${session.id}/end`, {
      resolution: 'charge',
      reason: 'Dead phone',
    });
    const phone = await preview.openPhone(size);
    await phone.signIn(driver);

    await phone.inspect('garages-debt', 'Pay now');
    await phone.tap('Pay now');
    await phone.inspect('summary-debt', 'This stay has ended');
    await phone.tap('Back');
    await phone.openTab('History');
    await phone.inspect('history', 'Unpaid');
    await phone.tap(/Part refunded/);
    await phone.inspect('invoice', 'Credit note');

    await phone.restartWith({ network: 'down' });
    await phone.openTab('Scan');
    await phone.inspect('scan-offline', 'Connect to the internet');
    await phone.openTab('History');
    await phone.inspect('history-offline', 'Offline');
  });
});

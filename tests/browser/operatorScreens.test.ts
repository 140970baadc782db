import { describe, test } from 'vitest';
import { drawGaragePhotos } from '../../dev/demo/city/pictures';
import { addPhoto } from '../../server/photos/photos';
import { refusal, useServer } from '../support/useServer';
import { LONG_DRIVER, LONG_GARAGE } from './longNames';
import { LARGE_PHONE, SMALL_PHONE, usePreview } from './usePreview';

const server = useServer();
const preview = usePreview(server);

async function openAdmin(size, operator) {
  const phone = await preview.openPhone(size);
  await phone.signIn(operator);
  await phone.openTab('Admin');
  return phone;
}

describe.each([SMALL_PHONE, LARGE_PHONE])('at $width × $height', size => {
  test('a garage’s set-up is accessible', async () => {
    const garage = await server.newGarage(LONG_GARAGE);
    for (const photo of await drawGaragePhotos(1)) {
      await addPhoto(server.context, garage.id, photo);
    }
    await garage.exit.set({ mode: 'silent' });
    const phone = await openAdmin(size, garage.operator);
    await phone.inspect('admin', '1 gate offline');
    await phone.tap('Manage');
    await phone.inspect('manage', 'Parked now');
    await phone.inspect('manage-end', 'Deactivate this garage');
    await phone.tap(/^Photo 2/);
    await phone.inspect('photo', 'Make it the cover');
    await phone.tap('Cancel');

    await phone.tap('Details');
    await phone.inspect('details', 'Garage name');
    await phone.inspect('details-map', 'Use my position');
    await phone.tap('Back');

    await phone.tap('Opening hours');
    await phone.tap('Set times', 'radio');
    await phone.tap('Add an interval on Sunday');
    await phone.fill({ Opens: '9' });
    await phone.tap('Save');
    await phone.inspect('hours', 'Enter a time like');
    await phone.fill({ Opens: '9 pm' });
    await phone.tap('Copy Sunday to other days');
    await phone.inspect('hours-copy', 'Copy to 6 days');
    await phone.tap('Copy to 6 days');
    await phone.tap('Save');

    await phone.tap('Rates');
    await phone.inspect('rates', 'Currency');
    await phone.inspect('rates-samples', 'Sample stays');
    await phone.inspect('rates-specials', 'Add a special');
    await phone.tap('Back');

    await phone.tap('Operators');
    await phone.inspect('team', 'Omar Operator');
    await phone.tap('Back');
    await phone.tap('Gates and signs');
    await phone.inspect('gates', 'North entry');
    await phone.tap('Edit');
    await phone.inspect('gate', 'Gate name');
  });

  test('the desk is accessible', async () => {
    const { garage, driver } = await server.finished({
      garage: LONG_GARAGE,
      driver: LONG_DRIVER,
    });
    await driver.enter(garage);
    await server.setPayments('decline');
    await refusal(driver.exit(garage));
    await server.setPayments('approve');
    const phone = await openAdmin(size, garage.operator);

    await phone.tap('Desk');
    await phone.inspect('desk', 'Card declined');
    await phone.tap(/Card declined/);
    await phone.inspect('desk-stay', 'The card was declined');
    await phone.tap('Open a gate for this car');
    await phone.tap(/^North exit/, 'radio');
    await phone.inspect('open-gate', 'stops its meter');
    await phone.fill({ Reason: 'Queue building up behind a declined card' });
    await phone.tap('Open the gate');
    await phone.tap('End the stay');
    await phone.inspect('end-stay', 'It opens no gate');
    await phone.fill({ Reason: 'The driver has topped up' });
    await phone.tap('End it');
    await phone.tap('Refund');
    await phone.fill({ Amount: '1,50', Reason: 'For the wait' });
    await phone.inspect('refund', 'gets a credit note');
    await phone.tap('Send the refund');
    await phone.inspect('desk-invoice', /^Credit note/);
    await phone.tap('Back');
    await phone.inspect('desk-empty', 'Nothing needs attention');
    await phone.tap('Back');

    await phone.tap('Manage');
    await phone.tap('Log');
    await phone.inspect('log', 'For the wait');
    await phone.tap('Back');
    await phone.tap('Takings');
    await phone.inspect('takings', '2 invoices');
  });
});

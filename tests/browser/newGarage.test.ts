import { readFile } from 'node:fs/promises';
import jsQR from 'jsqr';
import { expect, test } from 'vitest';
import { drawGaragePhotos } from '../../dev/demo/city/pictures';
import { pixelsOf } from '../support/pdf';
import { useServer } from '../support/useServer';
import { LARGE_PHONE, usePreview } from './usePreview';

const server = useServer();
const preview = usePreview(server);

async function addGarage(phone) {
  await phone.openTab('Admin');
  await phone.tap('Add your first garage');
  await phone.fill({
    'Garage name': 'Mill Street Garage',
    'Street address': '4 Mill Street',
    City: 'Chicago',
    'Help number': '312-555-0177',
  });
  await phone.tap('Use my position');
  await phone.tap('Next: opening hours');
  await phone.tap('Next: rates');
  await phone.fill({
    'Tax (%)': '10',
    'Daily maximum': '$20',
    'Up to': '1 h',
    Price: '4,50',
    'Each further': '1h',
    costs: '3.5',
  });
  await phone.tap('Fill in the rates');
  await phone.tap('Finish');
}

async function addPhoto(phone) {
  const [buffer] = await drawGaragePhotos(0);
  phone.page.once('filechooser', chooser =>
    chooser.setFiles({ name: 'front.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await phone.tap('Add photos');
  await phone.field('Photo 1 of 1').waitFor();
}

/** Returns the code as a camera would read it off the saved sign. */
async function addGate(phone, direction) {
  await phone.tap('Add a gate');
  await phone.fill({
    'Gate name': `Mill ${direction}`,
    'Relay ID': `mill-${direction}`,
  });
  await phone.tap(direction, 'radio');
  await phone.tap('Save');
  await phone.see(`Relay mill-${direction}`);

  await phone.tap('Sign');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Save');
  const sign = await pixelsOf(await readFile(await (await download).path()));
  await phone.tap('Back');
  return { payload: jsQR(sign.data, sign.width, sign.height).data };
}

test('an operator goes from an empty database to a paid exit', async () => {
  const operator = await preview.openPhone(LARGE_PHONE);
  await operator.signIn(await server.newOperator());
  await addGarage(operator);
  await addPhoto(operator);
  await operator.tap('Set up the gates');
  const entry = await addGate(operator, 'Entry');
  const exit = await addGate(operator, 'Exit');

  const driver = await preview.openPhone(LARGE_PHONE);
  await driver.signIn(await server.newDriver());
  await driver.scan(entry);
  await driver.tap('Continue');
  await driver.tap('Open the gate');
  await driver.see('So far');
  await server.advance(95);
  await driver.scan(exit);
  await driver.tap('Pay $8.80 and leave');
  await driver.see('Receipt');

  expect(await server.charges()).toEqual([
    { amountCents: 880, currency: 'USD' },
  ]);
  expect(server.gates.barrier('mill-Exit').openings).toBe(1);
});

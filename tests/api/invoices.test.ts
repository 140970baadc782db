import { describe, expect, it, vi } from 'vitest';
import { holdNextCall } from '../support/hold';
import { textOf } from '../support/pdf';
import { useServer } from '../support/useServer';

const server = useServer();
const pdfText = async ({ driver, invoice }) =>
  textOf(await driver.get(`/invoices/${invoice.id}/pdf`));

describe('an invoice', () => {
  it('is numbered without gaps when cars leave together', async () => {
    const garage = await server.newGarage();
    const drivers = await Promise.all(
      Array.from({ length: 6 }, () => server.newDriver()),
    );
    await Promise.all(drivers.map(driver => driver.enter(garage)));
    const receipts = await Promise.all(
      drivers.map(driver => driver.exit(garage)),
    );
    expect(
      receipts
        .map(({ invoice }) => Number(invoice.number.split('-')[1]))
        .sort(),
    ).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('is untouched by later edits', async () => {
    const { driver, garage, invoice } = await server.finished();
    await garage.operator.patch(`/admin/garages/${garage.id}`, {
      name: 'Renamed',
      sellerName: 'New Owner',
      timezone: 'Asia/Tokyo',
    });
    await driver.patch(`/vehicles/${driver.vehicle.id}`, { plate: 'NEW1' });
    await driver.patch('/me', { name: 'New Name' });
    expect(await driver.get(`/invoices/${invoice.id}`)).toEqual(invoice);
  });

  it('cannot have its amounts changed, even in SQL', async () => {
    await server.finished();
    await expect(
      server.context.db
        .updateTable('invoices')
        .set({ currency: 'EUR' })
        .execute(),
    ).rejects.toThrow('never change');
  });
});

describe('the PDF', () => {
  it('holds what an expenses department asks for', async () => {
    server.clock.set(new Date('2030-07-01T14:00:00Z'));
    const stay = await server.finished({
      garage: { sellerName: 'Harbor Parking LLC', sellerTaxId: '36-1234567' },
    });
    expect((await pdfText(stay)).split('\n')).toEqual([
      'Liftlane Invoice',
      `Invoice number ${stay.invoice.number}`,
      'Date 1 Jul 2030',
      'Seller Harbor Parking LLC',
      'Address 12 Pier Street, Chicago',
      'Tax ID 36-1234567',
      'Driver Dana Driver',
      'Plate ABC123',
      'Garage Harbor Deck',
      'Entry 1 Jul 2030, 09:00 (America/Chicago)',
      'Exit 1 Jul 2030, 10:34 (America/Chicago)',
      'Duration 1 h 35 min',
      'Parking: Up to 2 h $9.00',
      'Subtotal before tax $9.00',
      'Tax 10% $0.90',
      'Total (USD) $9.90',
      'Paid with Visa •••• 4242',
      `Transaction ${stay.invoice.providerTxnId}`,
    ]);
  });

  it.each([
    'Łukasz Nguyễn',
    'Γιώργος Παπαδόπουλος',
    'Дмитрий Щербаков',
    '张伟 陳麗華',
    '髙橋 さくら ケン 働',
  ])('prints %s as typed', async name => {
    expect(
      await pdfText(await server.finished({ driver: { name } })),
    ).toContain(name);
  });

  it('marks each character that it has no font for', async () => {
    expect(
      await pdfText(await server.finished({ driver: { name: 'Ana 🚗 กข' } })),
    ).toContain('Ana □ □□');
  });
});

describe('a receipt by email', () => {
  async function parkedAndConfirmed() {
    const stay = await server.parked();
    await stay.driver.post('/me/email/code');
    const mail = await vi.waitUntil(
      async () => (await server.mailTo(stay.driver.email))[0],
      10_000,
    );
    await stay.driver.post('/me/email/confirm', {
      code: mail.text.match(/\d{6}/)[0],
    });
    return stay;
  }

  it('goes to confirmed addresses only, with the PDF', async () => {
    const unconfirmed = await server.finished();
    const { driver, garage } = await parkedAndConfirmed();
    const { invoice } = await driver.exit(garage);
    await expect
      .poll(() => server.mailer.messages[0])
      .toMatchObject({
        to: driver.email,
        attachments: [{ filename: `liftlane-invoice-${invoice.number}.pdf` }],
      });
    expect(await server.mailTo(unconfirmed.driver.email)).toEqual([]);
  });

  it('does not hold up the gate while the mail server hangs', async () => {
    const { driver, garage } = await parkedAndConfirmed();
    holdNextCall(server.mailer, 'send');
    await driver.exit(garage);
    expect(await garage.exit.openings()).toBe(1);
  });
});

it('pages History from newest to oldest', async () => {
  const [garage, driver] = [await server.newGarage(), await server.newDriver()];
  const newestFirst = [];
  for (let stay = 0; stay < 3; stay++) {
    await driver.enter(garage);
    newestFirst.unshift((await driver.exit(garage)).session.id);
  }
  const first = await driver.get('/sessions?limit=2');
  const second = await driver.get(
    `/sessions?limit=2&cursor=${first.nextCursor}`,
  );
  expect([...first.items, ...second.items].map(session => session.id)).toEqual(
    newestFirst,
  );
  expect(second.nextCursor).toBeNull();
});

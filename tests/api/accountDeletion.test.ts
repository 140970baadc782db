import { expect, it } from 'vitest';
import { PASSWORD } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const MINUTES_PER_YEAR = 366 * 1440;

const deleteAccount = user => user.delete('/me', { password: PASSWORD });
const storedInvoice = ({ id }) =>
  server.context.db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
const submitPage = form =>
  fetch(`${server.url}/auth/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(form),
  });

it('needs the password', async () => {
  const user = await server.newUser();
  expect(
    (await refusal(user.delete('/me', { password: 'wrong' }))).fields,
  ).toHaveProperty('password');
});

it('is blocked by an open session', async () => {
  const { driver } = await server.parked();
  expect(await refusalCode(deleteAccount(driver))).toBe('session_open');
});

it('closes an unanswered entry', async () => {
  const [garage, driver] = [await server.newGarage(), await server.newDriver()];
  await garage.entry.set({ mode: 'fail' });
  await refusal(driver.enter(garage));
  const { id } = await driver.activeSession();
  await deleteAccount(driver);
  expect((await garage.operator.get(`/admin/sessions/${id}`)).status).toBe(
    'closed_manual',
  );
});

it('is blocked for the only operator of a working garage', async () => {
  const { operator } = await server.newGarage();
  expect(await refusalCode(deleteAccount(operator))).toBe('last_operator');
});

it('ends the tokens at once', async () => {
  const user = await server.newUser();
  await deleteAccount(user);
  expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
});

it('frees the email', async () => {
  const user = await server.newUser();
  await deleteAccount(user);
  expect((await server.newUser({ email: user.email })).id).not.toBe(user.id);
});

it('removes the cards at the provider', async () => {
  const driver = await server.newDriver();
  await deleteAccount(driver);
  await expect.poll(() => server.payments.listMethods(driver.id)).toEqual([]);
});

it('leaves the name, email, phone and plate in no table', async () => {
  const { driver } = await server.finished({
    driver: {
      name: 'Zelda Quill',
      phone: '312 555 0777',
      vehicle: { plate: 'ZZTRACE' },
    },
  });
  await deleteAccount(driver);

  const { db } = server.context;
  const tables = (await db.introspection.getTables()).filter(
    table => table.schema === 'public',
  );
  const everything = await Promise.all(
    tables.map(table => db.selectFrom(table.name).selectAll().execute()),
  );
  expect(JSON.stringify(everything)).not.toMatch(
    new RegExp(`Zelda|3125550777|ZZTRACE|${driver.email}`),
  );
});

it('keeps the invoices under another name for six years', async () => {
  const { driver, invoice } = await server.finished();
  await deleteAccount(driver);
  await server.advance(6 * MINUTES_PER_YEAR);
  await server.runJob('purge-records');
  expect(await storedInvoice(invoice)).toMatchObject({
    driverName: 'Deleted account',
    totalCents: 990,
  });
});

it('removes them after seven years', async () => {
  const { driver, invoice } = await server.finished();
  await deleteAccount(driver);
  await server.advance(7 * MINUTES_PER_YEAR);
  await server.runJob('purge-records');
  expect(await storedInvoice(invoice)).toBeUndefined();
});

it('never removes the invoices of an account that still exists', async () => {
  const { invoice } = await server.finished();
  await server.advance(8 * MINUTES_PER_YEAR);
  await server.runJob('purge-records');
  expect(await storedInvoice(invoice)).toMatchObject({
    number: invoice.number,
  });
});

it('works from the web page', async () => {
  const user = await server.newUser();
  await submitPage({ email: user.email, password: PASSWORD });
  expect(await refusalCode(user.get('/me'))).toBe('unauthorized');
});

it('says on the web page that a password is wrong', async () => {
  const user = await server.newUser();
  const page = await submitPage({ email: user.email, password: 'wrong' });
  expect(await page.text()).toContain('The email or password is not right');
});

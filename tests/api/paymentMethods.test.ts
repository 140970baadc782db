import { expect, it, vi } from 'vitest';
import { SECOND_CARD } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const server = useServer();
const cardsOf = async user => (await user.get('/payment-methods')).items;
const remove = (user, card) => user.delete(`/payment-methods/${card.id}`);

it('makes the first card the default', async () => {
  const driver = await server.newDriver();
  const second = await driver.addCard(SECOND_CARD);
  expect(await cardsOf(driver)).toEqual([
    { id: driver.card.id, label: 'Visa •••• 4242', isDefault: true },
    { id: second.id, label: 'Mastercard •••• 4444', isDefault: false },
  ]);
});

it('saves nothing for a hosted page that goes straight to the return address', async () => {
  const user = await server.newUser();
  await fetch((await user.post('/payment-methods/setup', {})).returnUrl);
  expect(await cardsOf(user)).toEqual([]);
});

it('moves the default to the chosen card', async () => {
  const driver = await server.newDriver();
  const second = await driver.addCard(SECOND_CARD);
  await driver.patch(`/payment-methods/${second.id}`, { isDefault: true });
  expect((await driver.get('/me')).defaultPaymentMethodId).toBe(second.id);
});

it('passes the default on when that card is removed', async () => {
  const driver = await server.newDriver();
  const second = await driver.addCard(SECOND_CARD);
  await remove(driver, driver.card);
  expect(await cardsOf(driver)).toEqual([{ ...second, isDefault: true }]);
});

it('removes a card at the provider too', async () => {
  const driver = await server.newDriver();
  await remove(driver, driver.card);
  await expect.poll(() => server.payments.listMethods(driver.id)).toEqual([]);
});

it('drops a card that the provider no longer has', async () => {
  const driver = await server.newDriver();
  const [saved] = await server.payments.listMethods(driver.id);
  await server.payments.removeMethod(saved.providerRef);
  expect(await cardsOf(driver)).toEqual([]);
});

it('still lists the cards while the provider is down', async () => {
  const driver = await server.newDriver();
  vi.spyOn(server.payments, 'listMethods').mockRejectedValueOnce(
    new Error('down'),
  );
  expect(await cardsOf(driver)).toEqual([driver.card]);
});

it('keeps the last card during a stay', async () => {
  const { driver } = await server.parked();
  expect(await refusalCode(remove(driver, driver.card))).toBe('session_open');
});

it('keeps a card whose charge has no answer', async () => {
  const { driver, garage } = await server.parked();
  await driver.addCard(SECOND_CARD);
  await server.setPayments('timeout');
  await refusal(driver.exit(garage));
  expect((await refusal(remove(driver, driver.card))).message).toBe(
    'A payment on this card is still being confirmed',
  );
});

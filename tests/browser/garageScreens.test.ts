import { beforeAll, describe, expect, test, vi } from 'vitest';
import { DEMO_POSITION } from '../../dev/demo/city/streets';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { seedOnce } from '../../dev/demo/seed';
import { startDemoRouter } from '../support/demoRouter';
import { useServer } from '../support/useServer';
import { LONG_GARAGE } from './longNames';
import { LARGE_PHONE, SMALL_PHONE, usePreview } from './usePreview';

const server = useServer({ router: await startDemoRouter() });
const preview = usePreview(server);
const [demoDriver] = DEMO_LOGINS.drivers;

beforeAll(async () => {
  await seedOnce(server);
  const garage = await server.newGarage(LONG_GARAGE);
  const nearby = () =>
    garage.operator.get(`/garages?${new URLSearchParams(DEMO_POSITION)}`);
  await vi.waitUntil(
    async () =>
      (await nearby()).items.some(
        ({ id, route }) => id === garage.id && !route.estimated,
      ),
    60_000,
  );
});

describe.each([SMALL_PHONE, LARGE_PHONE])('at $width × $height', size => {
  test('finding a garage is accessible', async () => {
    const phone = await preview.openPhone(size);
    await phone.signIn(demoDriver);
    await phone.see(/ drive$/);
    await phone.inspect('garages', 'Garages');
    await phone.tap('2 h', 'radio');
    await phone.inspect('garages-priced', 'total for 2 h');

    await phone.page.getByTestId('garage-name').first().click();
    await phone.see('Total');
    await phone.inspect('garage', 'Directions');
    await phone.inspect('garage-hours', 'Help:');
    await phone.tap('Back');

    await phone.tap(/^Show Northwestern/);
    await phone.inspect('garages-selected', 'Northwestern');
    await phone.tap(/^Northwestern/);
    await phone.inspect('garage-long', 'Directions');
    await phone.inspect('garage-rates', 'tax is added');
    await phone.tap('Back');

    await phone.fill({ 'Search by name or city': 'atlantis' });
    await phone.inspect('garages-no-match', 'Try another name');
  });

  test('the list without a position or a network is accessible', async () => {
    const phone = await preview.openPhone(size);
    await phone.restartWith({ location: 'blocked' });
    await phone.signIn(demoDriver);
    await phone.see('Open now');
    await phone.inspect('garages-no-location', 'Location is off');

    const stalled = [];
    await phone.page.route('**/garages/*', route => stalled.push(route));
    await phone.page.getByTestId('garage-name').first().click();
    await phone.inspect('garage-loading', /^Garage$/);
    await expect.poll(() => stalled).toHaveLength(1);
    await stalled[0].abort();
    await phone.inspect('garage-offline', 'This did not load');
  });
});

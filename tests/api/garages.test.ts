import { beforeAll, describe, expect, it, vi } from 'vitest';
import { refusal, useServer } from '../support/useServer';

const server = useServer();
const HERE = 'lat=41.88&lon=-87.63';
let driver, near;

const namesFor = async query =>
  (await driver.get(`/garages?${query}`)).items.map(garage => garage.name);

beforeAll(async () => {
  const operator = await server.newOperator();
  driver = await server.newUser();
  near = await server.newGarage({ operator, name: 'Zenith', lat: 41.881 });
  await server.newGarage({
    operator,
    name: 'Élysée',
    city: 'Zürich',
    lat: 41.89,
    hours: [],
  });
  await server.newGarage({ operator, name: 'alder Court', lat: 41.9 });
  await server.newGarage({ operator, name: 'Shut', active: false });
});

describe('the list', () => {
  it('is sorted by distance from a position', async () => {
    expect(await namesFor(HERE)).toEqual(['Zenith', 'Élysée', 'alder Court']);
  });

  it('is sorted by name without one', async () => {
    expect(await namesFor('')).toEqual(['alder Court', 'Élysée', 'Zenith']);
  });

  it('says which garages are open', async () => {
    expect(
      (await driver.get('/garages')).items.map(garage => garage.openNow),
    ).toEqual([true, false, true]);
  });

  it.each([
    ['ELYSEE', ['Élysée']],
    [' zurich ', ['Élysée']],
    ['court, chicago', ['alder Court']],
    ['%', []],
  ])('finds %j', async (text, names) => {
    expect(await namesFor(`q=${encodeURIComponent(text)}`)).toEqual(names);
  });

  it('carries on from a cursor', async () => {
    const { nextCursor } = await driver.get(`/garages?${HERE}&limit=2`);
    expect(
      await driver.get(`/garages?${HERE}&cursor=${nextCursor}`),
    ).toMatchObject({ items: [{ name: 'alder Court' }], nextCursor: null });
  });

  it('prices a stay at every garage', async () => {
    expect(
      (await driver.get('/garages?stayMinutes=120')).items.map(
        garage => garage.stayTotalCents,
      ),
    ).toEqual([990, 990, 990]);
  });

  it.each([
    'lat=41.88',
    'lat=&lon=',
    'lat=91&lon=0',
    'limit=101',
    'cursor=nonsense',
  ])('refuses %s', async query => {
    expect(await refusal(driver.get(`/garages?${query}`))).toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });

  it('shows an edit at once', async () => {
    await near.operator.patch(`/admin/garages/${near.id}`, {
      address: '1 New Road',
    });
    expect((await driver.get(`/garages?${HERE}`)).items[0].address).toBe(
      '1 New Road',
    );
  });
});

describe('a garage', () => {
  it('has the same route as its row', async () => {
    const [row] = (await driver.get(`/garages?${HERE}`)).items;
    expect((await driver.get(`/garages/${near.id}?${HERE}`)).route).toEqual(
      row.route,
    );
  });

  it('quotes a stay in the past', async () => {
    expect(
      await driver.get(
        `/garages/${near.id}/quote?from=2020-01-01T10:00:00Z&to=2020-01-02T11:35:00Z`,
      ),
    ).toMatchObject({
      minutes: 1535,
      subtotalCents: 3400,
      taxCents: 340,
      totalCents: 3740,
    });
  });

  it('refuses to quote a stay that ends before it starts', async () => {
    const { fields } = await refusal(
      driver.get(
        `/garages/${near.id}/quote?from=2020-01-02T10:00:00Z&to=2020-01-01T10:00:00Z`,
      ),
    );
    expect(fields).toEqual({ to: 'A stay cannot end before it starts' });
  });
});

it('pages one by one through garages with the same long name and place', async () => {
  const twin = {
    operator: near.operator,
    name: '강'.repeat(100),
    city: 'Twin',
  };
  const twins = await Promise.all([1, 2, 3].map(() => server.newGarage(twin)));
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await driver.get(
      `/garages?${HERE}&q=twin&limit=1&cursor=${cursor}`,
    );
    seen.push(page.items[0].id);
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(twins.map(({ id }) => id).sort());
});

it('prepares the routes to a new garage before anyone lists it', async () => {
  const setDestinations = vi.spyOn(server.context.router, 'setDestinations');

  const { id } = await server.newGarage();

  await expect
    .poll(() => setDestinations.mock.lastCall?.[0], { timeout: 10_000 })
    .toContainEqual(expect.objectContaining({ id }));
});

import type { Position } from '@liftlane/core/api/fields';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toOsmXml } from '../../../dev/demo/city/roadData';
import { STREETS, type Street } from '../../../dev/demo/city/streets';
import { estimateRoute } from '../estimate';
import type { Router } from '../Router';
import { startRouter } from '../startRouter';
import { COSTING, openValhalla } from '../valhalla';
import { at, oneWay, roadFile, twoWay } from './roads';

const GARAGE = at(300, 0);
const BEND = [twoWay(at(0, 0), at(1000, 0), at(1000, 1000))];
const ONE_WAY_BLOCK = [
  oneWay(at(0, 0), at(500, 0)),
  oneWay(at(500, 0), at(500, 500), at(0, 500)),
  oneWay(at(0, 500), at(0, 0)),
];

function prepared(router: Router, garage: Position) {
  return vi.waitUntil(() => !router.from(garage)(garage).estimated, {
    timeout: 20_000,
    interval: 10,
  });
}

async function routerFor(streets: Street[], garage = GARAGE) {
  const options = await roadFile(toOsmXml(streets));
  const router = await startRouter(options);
  onTestFinished(() => router.close());
  router.setDestinations([garage]);
  await prepared(router, garage);
  return {
    router,
    options,
    driveFrom: (origin: Position) => router.from(origin)(garage),
  };
}

/** Matches a route by road, to within 5 metres. */
function byRoad(meters: number) {
  return { meters: expect.closeTo(meters, -1), estimated: false };
}

test('measures along the road, not across the corner', async () => {
  const { driveFrom } = await routerFor(BEND);
  expect(driveFrom(at(1000, 600))).toMatchObject(byRoad(1300));
});

test('takes a minute for 500 metres at 30 km/h', async () => {
  const { driveFrom } = await routerFor(BEND);
  expect(driveFrom(at(800, 0)).seconds).toBe(60);
});

test('drives straight to a garage from either side on a two-way street', async () => {
  const { driveFrom } = await routerFor(BEND);
  expect(driveFrom(at(100, 0))).toMatchObject(byRoad(200));
  expect(driveFrom(at(400, 0))).toMatchObject(byRoad(100));
});

test('drives straight to a garage ahead on a one-way street', async () => {
  const { driveFrom } = await routerFor(ONE_WAY_BLOCK);
  expect(driveFrom(at(100, 0))).toMatchObject(byRoad(200));
});

test('goes round the block to a garage behind on a one-way street', async () => {
  const { driveFrom } = await routerFor(ONE_WAY_BLOCK);
  expect(driveFrom(at(400, 0))).toMatchObject(byRoad(1900));
});

test('gives a driver standing at the garage a short drive, not none', async () => {
  const { driveFrom } = await routerFor(ONE_WAY_BLOCK);
  expect(driveFrom(GARAGE)).toEqual({
    meters: 10,
    seconds: 2,
    estimated: false,
  });
});

test('counts the way in for a driver just past a garage that stands back from the street', async () => {
  const { driveFrom } = await routerFor(ONE_WAY_BLOCK, at(300, 50));
  expect(driveFrom(at(305, 0))).toMatchObject(byRoad(50));
});

test('lets a driver at a junction leave by any of its roads', async () => {
  const { driveFrom } = await routerFor([
    twoWay(at(0, 0), at(500, 0)),
    oneWay(at(500, 0), at(500, 500), at(0, 0)),
  ]);
  expect(driveFrom(at(500, 3))).toMatchObject(byRoad(200));
});

test('starts from the next road when the nearest leads only to another garage', async () => {
  const { router, driveFrom } = await routerFor([
    ...BEND,
    twoWay(at(600, 40), at(900, 40)),
  ]);
  const other = at(850, 40);
  router.setDestinations([GARAGE, other]);
  await prepared(router, other);

  expect(driveFrom(at(700, 30))).toMatchObject(byRoad(400));
});

test('estimates for a driver outside the road data', async () => {
  const { driveFrom } = await routerFor(BEND);
  expect(driveFrom(at(0, 600))).toEqual(estimateRoute(at(0, 600), GARAGE));
});

test('estimates for a garage outside the road data, and logs no error', async () => {
  const { router, options } = await routerFor(BEND);
  const [outside, inside] = [at(0, 600), at(900, 0)];
  router.setDestinations([outside, inside]);
  await prepared(router, inside);

  expect(router.from(GARAGE)(outside)).toEqual(estimateRoute(GARAGE, outside));
  expect(options.logged.at(-1)).toBe('Road tiles are ready');
});

test('routes out to half an hour and estimates beyond', async () => {
  const twoMinuteStretches = Array.from({ length: 20 }, (_, km) =>
    twoWay(at(km * 1000, 0), at((km + 1) * 1000, 0)),
  );
  const { driveFrom } = await routerFor(twoMinuteStretches);

  expect(driveFrom(at(14_800, 0)).estimated).toBe(false);
  expect(driveFrom(at(18_500, 0)).estimated).toBe(true);
});

test('estimates for a new garage until its routes are ready, and keeps those of the others', async () => {
  const { router } = await routerFor(BEND);
  const added = at(900, 0);
  router.setDestinations([added, GARAGE]);

  const routeTo = router.from(at(0, 0));
  expect(routeTo(added).estimated).toBe(true);
  expect(routeTo(GARAGE).estimated).toBe(false);
});

test('drops the routes to a garage that has gone', async () => {
  const { router, driveFrom } = await routerFor(BEND);
  router.setDestinations([]);
  expect(driveFrom(at(0, 0)).estimated).toBe(true);
});

test('tries a failed garage again when the garages are next set', async () => {
  const { router, options } = await routerFor(BEND);
  const added = at(900, 0);
  vi.spyOn(await openValhalla(options), 'expansion').mockRejectedValueOnce(
    new Error('Out of memory'),
  );
  router.setDestinations([added]);
  await vi.waitUntil(() =>
    options.logged.includes('Could not prepare the routes to a garage'),
  );

  router.setDestinations([added]);
  await prepared(router, added);
  expect(router.from(GARAGE)(added)).toMatchObject(byRoad(600));
});

test('abandons the waiting garages when it closes', async () => {
  const { router, options } = await routerFor(BEND);
  const expansion = vi.spyOn(await openValhalla(options), 'expansion');
  router.setDestinations([at(100, 0), at(200, 0)]);
  await router.close();

  expect(expansion).not.toHaveBeenCalled();
});

test("is within 1% of Valhalla's matrix from nineteen in twenty places in a city", async () => {
  const garage = { lat: 41.8784, lon: -87.6325 };
  const { driveFrom, options } = await routerFor(STREETS, garage);
  const degrees = (min: number, max: number) =>
    fc.noBias(fc.nat(10_000)).map(step => min + ((max - min) * step) / 10_000);
  const origins = fc.sample(
    fc.record({ lat: degrees(41.875, 41.896), lon: degrees(-87.647, -87.621) }),
    { seed: 1, numRuns: 200 },
  );

  const valhalla = await openValhalla(options);
  const matrix = await valhalla.matrix({
    ...COSTING,
    sources: origins,
    targets: [garage],
  });
  const agreeing = origins.filter((origin, index) => {
    const meters = matrix.sources_to_targets[index][0].distance * 1000;
    return Math.abs(driveFrom(origin).meters / meters - 1) < 0.01;
  });
  expect(agreeing.length).toBeGreaterThanOrEqual(190);
});

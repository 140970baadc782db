import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hoursInputSchema } from '@liftlane/core/api/hours';
import { ratesInputSchema } from '@liftlane/core/api/pricing';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { estimateRoute } from '../../../../server/routing/estimate';
import type { Route, Router } from '../../../../server/routing/Router';
import { startRouter } from '../../../../server/routing/startRouter';
import { DEMO_GARAGES, type DemoGarage } from '../garages';
import { writeDemoRoads } from '../roadData';
import { DEMO_POSITION, STREETS } from '../streets';

const IN_TOWN = DEMO_GARAGES.filter(garage => garage.city === 'Chicago');

let cacheDir: string;
let router: Router;

beforeAll(async () => {
  cacheDir = await mkdtemp(path.join(tmpdir(), 'liftlane-city-'));
  const roadData = await writeDemoRoads(cacheDir);
  router = await startRouter({
    roadData,
    cacheDir,
    log: pino({ level: 'error' }),
  });
  router.setDestinations(DEMO_GARAGES);
  await vi.waitUntil(
    () =>
      IN_TOWN.map(router.from(DEMO_POSITION)).every(route => !route.estimated),
    { timeout: 20_000 },
  );
});

afterAll(async () => {
  await router.close();
  await rm(cacheDir, { recursive: true });
});

function nearest(routeTo: (garage: DemoGarage) => Route) {
  return DEMO_GARAGES.toSorted(
    (a, b) => routeTo(a).meters - routeTo(b).meters,
  )[0].name;
}

test('the nearest garage by road is not the nearest in a straight line', () => {
  expect(nearest(router.from(DEMO_POSITION))).toBe('Marquee Row Garage');
  expect(nearest(garage => estimateRoute(DEMO_POSITION, garage))).toBe(
    'Tugboat Landing Parking',
  );
});

test('every garage in town can be reached from every junction', () => {
  const stranded = STREETS.flatMap(street => street.points).filter(junction =>
    IN_TOWN.map(router.from(junction)).some(route => route.estimated),
  );
  expect(stranded).toEqual([]);
});

test.each(DEMO_GARAGES)(
  'the API accepts the hours and rates of $name as they are',
  ({ hours, rates }) => {
    expect(hoursInputSchema.parse(hours)).toEqual(hours);
    expect(ratesInputSchema.parse(rates)).toEqual(rates);
  },
);

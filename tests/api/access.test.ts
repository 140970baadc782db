import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { addPhoto } from '../../server/photos/photos';
import {
  callRoute,
  documentedRoutes,
  ROUTE_INPUTS,
} from '../support/routeTable';
import { useServer } from '../support/useServer';

const server = useServer();
const routesLike = pattern =>
  Object.keys(ROUTE_INPUTS).filter(route => pattern.test(route));
let stay, otherDriver, otherOperator;

beforeAll(async () => {
  [stay, otherDriver, { operator: otherOperator }] = await Promise.all([
    server.finished(),
    server.newDriver(),
    server.newGarage(),
  ]);
  const photo = await sharp({
    create: { width: 9, height: 9, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  [stay.photoId] = (
    await addPhoto(server.context, stay.garage.id, photo)
  ).photoIds;
});

it('has every route in its table', async () => {
  expect((await documentedRoutes(server)).sort()).toEqual(
    Object.keys(ROUTE_INPUTS).sort(),
  );
});

it.each(routesLike(/ \/(?!auth|health)/))(
  '%s refuses a visitor',
  async route => {
    expect((await callRoute(server.visitor, route, stay)).status).toBe(401);
  },
);

it.each(routesLike(/ \/admin/))('%s refuses a driver', async route => {
  expect((await callRoute(stay.driver, route, stay)).status).toBe(403);
});

it.each(routesLike(/ \/admin.*\{id\}/))(
  '%s does not exist for another garage’s operator',
  async route => {
    expect((await callRoute(otherOperator, route, stay)).status).toBe(404);
  },
);

it.each(routesLike(/ \/(?!admin|garages).*\{id\}/))(
  '%s does not exist for another driver',
  async route => {
    expect((await callRoute(otherDriver, route, stay)).status).toBe(404);
  },
);

it('lets nobody in with another driver’s vehicle', async () => {
  expect((await callRoute(otherDriver, 'POST /scan/entry', stay)).status).toBe(
    404,
  );
});

it('lets nobody pay with another driver’s card', async () => {
  const { driver, garage } = await server.parked();
  await expect(
    driver.exit(garage, { paymentMethodId: otherDriver.card.id }),
  ).rejects.toMatchObject({ status: 404 });
});

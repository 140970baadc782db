import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { callRoute, ROUTE_INPUTS } from '../support/routeTable';
import { useServer } from '../support/useServer';

const server = useServer();
let stay;

beforeAll(async () => {
  stay = await server.finished();
});

const AWKWARD_VALUES = [
  'a\u0000b',
  '\ud800',
  "'; drop table users; --",
  'constructor',
  '9'.repeat(40),
  'x'.repeat(5000),
  '',
  '0000-01-01T00:00:00Z',
  '9999-12-31',
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  null,
  [],
  {},
];

function pathsIn(value, path = []) {
  const children =
    value && typeof value === 'object'
      ? Object.entries(value).slice(0, Array.isArray(value) ? 1 : undefined)
      : [];
  return children.flatMap(([key, child]) => [
    [...path, key],
    ...pathsIn(child, [...path, key]),
  ]);
}

function withValueAt(input, [key, ...rest], value) {
  return key === undefined
    ? value
    : Object.assign(structuredClone(input), {
        [key]: withValueAt(input[key], rest, value),
      });
}

async function expectAnAnswer(route, request) {
  const caller = route.includes('/admin') ? stay.garage.operator : stay.driver;
  const { status, body } = await callRoute(caller, route, stay, request);
  expect(status, JSON.stringify(request).slice(0, 500)).toBeLessThan(500);
  if (status >= 400) {
    expect(body).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
}

const routes = Object.keys(ROUTE_INPUTS);

it.each(routes)('%s survives each awkward value in each field', async route => {
  const valid = ROUTE_INPUTS[route](stay);
  for (const path of pathsIn(valid)) {
    await Promise.all(
      AWKWARD_VALUES.map(value =>
        expectAnAnswer(route, { input: withValueAt(valid, path, value) }),
      ),
    );
  }
});

it.each(routes)('%s survives any JSON in any place', async route => {
  const valid = ROUTE_INPUTS[route](stay);
  const junk = fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 });
  const property = fc.asyncProperty(
    fc.constantFrom([], ...pathsIn(valid)),
    junk,
    (path, value) =>
      expectAnAnswer(route, { input: withValueAt(valid, path, value) }),
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it.each(routes.filter(route => route.includes('{id}')))(
  '%s survives a malformed id',
  async route => {
    await Promise.all(
      ['1', '%00', '%E0%A4', 'x'.repeat(500)].map(id =>
        expectAnAnswer(route, { id }),
      ),
    );
  },
);

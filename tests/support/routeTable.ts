import { randomUUID } from 'node:crypto';
import { GARAGE, PASSWORD } from './client';

const reason = 'Testing';
const PERIOD = { from: '2027-01-01', to: '2027-01-31' };

/** Every route in the server's OpenAPI document, as "METHOD /path". */
export async function documentedRoutes(server) {
  const { paths } = await server.visitor.get('/docs/json');
  return Object.entries(paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
    );
}

/** What each route takes, given a finished stay: the query of a GET, or else the body. */
export const ROUTE_INPUTS = {
  'GET /health': () => ({}),
  'POST /auth/register': () => ({
    name: 'Ana',
    email: `${randomUUID()}@example.com`,
    phone: '312 555 0100',
    phoneRegion: 'US',
    password: PASSWORD,
  }),
  'POST /auth/login': () => ({ email: 'ana@example.com', password: PASSWORD }),
  'POST /auth/refresh': () => ({ refreshToken: 'unknown' }),
  'POST /auth/logout': () => ({ refreshToken: 'unknown' }),
  'POST /auth/forgot-password': () => ({ email: 'ana@example.com' }),
  'POST /auth/reset-password': () => ({
    email: 'ana@example.com',
    code: '123456',
    password: PASSWORD,
  }),

  'GET /me': () => ({}),
  'PATCH /me': () => ({
    name: 'Ana',
    phone: '312 555 0100',
    phoneRegion: 'US',
  }),
  'DELETE /me': () => ({ password: 'not the password' }),
  'POST /me/password': () => ({
    currentPassword: 'not the password',
    password: PASSWORD,
  }),
  'POST /me/email/code': () => ({}),
  'POST /me/email/confirm': () => ({ code: '123456' }),
  'GET /garages': () => ({
    lat: 41.88,
    lon: -87.63,
    q: 'harbor',
    stayMinutes: 60,
    limit: 5,
    cursor: '',
  }),
  'GET /garages/{id}': () => ({ lat: 41.88, lon: -87.63 }),
  'GET /garages/{id}/quote': () => ({
    from: '2027-01-01T10:00:00Z',
    to: '2027-01-01T11:00:00Z',
  }),
  'POST /scan/preview': ({ garage }) => ({ payload: garage.exit.payload }),
  'POST /scan/entry': ({ garage, driver }) => ({
    payload: garage.entry.payload,
    vehicleId: driver.vehicle.id,
  }),
  'POST /scan/exit': ({ garage, driver }) => ({
    payload: garage.exit.payload,
    paymentMethodId: driver.card.id,
    expectedTotalCents: 990,
  }),
  'GET /sessions': () => ({ limit: 5, cursor: '99' }),
  'GET /sessions/active': () => ({}),
  'GET /sessions/{id}': () => ({}),
  'POST /sessions/{id}/retry-payment': ({ driver }) => ({
    paymentMethodId: driver.card.id,
    expectedTotalCents: 990,
  }),
  'GET /invoices/{id}': () => ({}),
  'GET /invoices/{id}/pdf': () => ({}),
  'GET /vehicles': () => ({}),
  'POST /vehicles': () => ({
    plate: 'AB12',
    region: 'IL',
    make: 'Kia',
    isRental: true,
    rentalEndsAt: '2099-01-01T00:00:00Z',
    autoDelete: true,
  }),
  'PATCH /vehicles/{id}': () => ({
    plate: 'AB12',
    colour: 'Red',
    isRental: true,
    rentalEndsAt: '2099-01-01T00:00:00Z',
  }),
  'DELETE /vehicles/{id}': () => ({}),
  'GET /payment-methods': () => ({}),
  'POST /payment-methods/setup': () => ({}),
  'PATCH /payment-methods/{id}': () => ({ isDefault: true }),
  'DELETE /payment-methods/{id}': () => ({}),

  'GET /admin/garages': () => ({ limit: 5, cursor: '99' }),
  'POST /admin/garages': () => ({
    ...GARAGE,
    heightLimitCm: 200,
    sellerName: 'Harbor LLC',
  }),
  'GET /admin/garages/{id}': () => ({}),
  'PATCH /admin/garages/{id}': () => ({
    name: 'Renamed',
    timezone: 'UTC',
    rates: {
      ...GARAGE.rates,
      specials: [
        {
          name: 'Evening',
          weekdays: [1],
          enterFrom: '17:00',
          enterUntil: '23:00',
          leaveBy: '06:00',
          priceCents: 300,
        },
      ],
    },
  }),
  'POST /admin/garages/{id}/photos': () => ({}),
  'PUT /admin/garages/{id}/photos': () => ({ photoIds: [] }),
  'DELETE /admin/garages/{id}/photos/{photoId}': () => ({}),
  'GET /admin/garages/{id}/operators': () => ({}),
  'POST /admin/garages/{id}/operators': ({ garage }) => ({
    email: garage.operator.email,
  }),
  'DELETE /admin/garages/{id}/operators/{userId}': () => ({}),
  'GET /admin/garages/{id}/gates': () => ({}),
  'POST /admin/garages/{id}/gates': () => ({
    name: 'Side',
    direction: 'exit',
    controllerId: randomUUID(),
    hasVehicleSensor: true,
  }),
  'GET /admin/garages/{id}/sessions': () => ({
    view: 'parked',
    plate: 'AB',
    limit: 5,
    cursor: '99',
  }),
  'GET /admin/garages/{id}/log': () => ({ limit: 5, cursor: '99' }),
  'GET /admin/garages/{id}/takings': () => PERIOD,
  'GET /admin/garages/{id}/takings.csv': () => PERIOD,
  'PATCH /admin/gates/{id}': () => ({
    name: 'Side',
    controllerId: randomUUID(),
    active: true,
  }),
  'POST /admin/gates/{id}/rotate-code': () => ({}),
  'POST /admin/gates/{id}/open': ({ session }) => ({
    reason,
    sessionId: session.id,
  }),
  'GET /admin/gates/{id}/sign.pdf': () => ({}),
  'GET /admin/sessions/{id}': () => ({}),
  'POST /admin/sessions/{id}/end': ({ session }) => ({
    resolution: 'charge',
    endedAt: session.endedAt,
    reason,
  }),
  'POST /admin/invoices/{id}/refunds': () => ({
    requestId: randomUUID(),
    amountCents: 1,
    reason,
  }),
};

/** The id of the thing that a route acts on. */
function idFor(route, { garage, driver, session, invoice }) {
  const things = {
    garages: garage,
    gates: garage.exit,
    sessions: session,
    invoices: invoice,
    vehicles: driver.vehicle,
    'payment-methods': driver.card,
  };
  return things[route.match(/([\w-]+)\/\{id\}/)?.[1]]?.id;
}

export function callRoute(
  caller,
  route,
  stay,
  { id = idFor(route, stay), input = ROUTE_INPUTS[route](stay) } = {},
) {
  const [method, template] = route.split(' ');
  const path = template
    .replace('{id}', () => id)
    .replace('{userId}', stay.garage.operator.id)
    .replace('{photoId}', stay.photoId ?? randomUUID());
  if (method !== 'GET') {
    return caller.send(method, path, input);
  }
  const query = Object.entries(input ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return caller.send(method, `${path}?${new URLSearchParams(query)}`);
}

import { expect, it } from 'vitest';
import { DEV_RATE_LIMITS } from '../../dev/buildDevServer';
import { createLogger } from '../../server/http/logger';
import { PASSWORD } from '../support/client';
import { refusal, refusalCode, useServer } from '../support/useServer';

const logged = [];
const server = useServer({
  rateLimits: {
    ...DEV_RATE_LIMITS,
    userRequestsPerMinute: 60,
    codesPerHour: 2,
  },
  log: createLogger('debug', { write: line => logged.push(line) }),
});

const repeat = (times, call) =>
  Promise.all(Array.from({ length: times }, call));

it('refuses a user who is over their rate', async () => {
  const user = await server.newUser();
  await repeat(60, () => user.get('/me'));
  expect(await refusal(user.get('/me'))).toMatchObject({
    status: 429,
    code: 'too_many_requests',
  });
});

it('still serves another user at the same address', async () => {
  const [noisy, neighbour] = await Promise.all([
    server.newUser(),
    server.newUser(),
  ]);
  await repeat(70, () => noisy.send('GET', '/me'));
  expect((await neighbour.get('/me')).id).toBe(neighbour.id);
});

it('limits the reset codes for one email', async () => {
  const ask = () =>
    server.visitor.post('/auth/forgot-password', { email: 'ana@example.com' });
  await repeat(2, ask);
  expect(await refusalCode(ask())).toBe('too_many_requests');
});

it('refuses a body over 64 KB', async () => {
  expect(
    await refusal(server.newUser({ name: 'x'.repeat(66_000) })),
  ).toMatchObject({ status: 413, code: 'too_large' });
});

it('refuses the 51st vehicle', async () => {
  const user = await server.newUser();
  const add = () => user.post('/vehicles', { plate: 'AB12', region: 'IL' });
  await repeat(50, add);
  expect((await refusal(add())).message).toBe(
    'An account holds at most 50 vehicles',
  );
});

it('logs a request without its position, password or token', async () => {
  const user = await server.newUser();
  await user.get('/garages?lat=41.87654321&lon=-87.61234567');
  expect(logged.join('')).toContain('"path":"/garages"');
  expect(logged.join('')).not.toMatch(
    new RegExp(
      ['41.87654321', PASSWORD, user.accessToken, user.refreshToken].join('|'),
    ),
  );
});

import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createLogger } from '../../server/http/logger';
import { listen } from '../support/socket';
import { useServer } from '../support/useServer';

const server = useServer({ log: createLogger('silent') });

it('tells the driver that the gate answered and the session began', async () => {
  const [garage, driver] = [await server.newGarage(), await server.newDriver()];
  const { events } = await listen(server.url, driver.accessToken);
  const { session } = await driver.enter(garage);
  await expect
    .poll(() => events)
    .toMatchObject([
      { name: 'gate:ack', sessionId: session.id },
      { name: 'session:update', ...session },
    ]);
});

it('tells nobody else', async () => {
  const bystander = await server.newDriver();
  const { events } = await listen(server.url, bystander.accessToken);
  const { garage } = await server.finished();
  const { session } = await bystander.enter(garage);
  await expect
    .poll(() => events)
    .toMatchObject([{ sessionId: session.id }, { id: session.id }]);
});

it('refuses a token that is not ours', async () => {
  await expect(listen(server.url, 'made up')).rejects.toThrow('unauthorized');
});

it('ends at sign-out', async () => {
  const user = await server.newUser();
  const { socket } = await listen(server.url, user.accessToken);
  await server.visitor.post('/auth/logout', {
    refreshToken: user.refreshToken,
  });
  await expect.poll(() => socket.connected).toBe(false);
});

it('listens to other servers again each time its database connection drops', async () => {
  const listener = sql`from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`;
  const dropListener = async () =>
    (
      await sql`select pg_terminate_backend(pid, 5000) ${listener}`.execute(
        server.context.db,
      )
    ).rows.length;
  for (let drop = 0; drop < 3; drop++) {
    await expect.poll(dropListener).toBe(1);
  }
});

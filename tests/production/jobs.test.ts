import { beforeAll, expect, it, vi } from 'vitest';
import { actorsAt } from '../support/client';
import { refusalCode } from '../support/useServer';
import { useDeployment } from './useDeployment';

// The schedule's shortest step is a minute.
const NEXT_RUN = { timeout: 90_000, interval: 250 };

const deployment = useDeployment();
let servers, abandoned;

// Left behind first, so that the other tests run while it waits for the schedule.
beforeAll(async () => {
  servers = await Promise.all([
    deployment.startServer({ LOG_LEVEL: 'debug' }),
    deployment.startServer({ LOG_LEVEL: 'debug' }),
  ]);
  abandoned = await deployment.parked(servers[0]);
  deployment.hyperswitch.pickFault = () => 'error_after_work';
  expect(await refusalCode(abandoned.driver.exit(abandoned.garage))).toBe(
    'payment_timeout',
  );
  deployment.hyperswitch.pickFault = undefined;
});

async function askForCode() {
  const user = await actorsAt(servers[0].url).newUser();
  await user.post('/me/email/code', {});
  return user;
}

const timesLogged = text =>
  servers.flatMap(server => server.output).filter(line => line.includes(text))
    .length;

it('runs each queued job on one server', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, askForCode));
  await vi.waitUntil(() => timesLogged('(email-code, ') >= 10, NEXT_RUN);
  expect(users.map(user => deployment.mailTo(user).length)).toEqual(
    Array(10).fill(1),
  );
});

it(
  'settles a charge that its driver gave up on, and opens nothing',
  NEXT_RUN,
  async () => {
    const { driver, garage, session } = abandoned;
    await expect
      .poll(driver.activeSession, NEXT_RUN)
      .toMatchObject({ status: 'paid', inFlight: false });
    expect(deployment.chargesFor(session)).toEqual([550]);
    expect(garage.exit.relay.openings).toEqual([]);
  },
);

it('runs a scheduled job on one server', NEXT_RUN, async () => {
  await vi.waitUntil(() => timesLogged('(settle-refunds, ') > 0, NEXT_RUN);
  const minutes = servers
    .flatMap(server => server.output)
    .filter(line => line.includes('(settle-refunds, '))
    .map(line => Math.floor(JSON.parse(line).time / 60_000));
  expect(minutes).toEqual([...new Set(minutes)]);
});

it('carries on after losing the database while it records a job', async () => {
  await servers[1].stop('SIGTERM');
  await deployment.db.query(`
    create function hang_up() returns trigger language plpgsql as $$
    begin
      perform pg_terminate_backend(pg_backend_pid());
      return old;
    end $$;
    create trigger hang_up before delete on graphile_worker._private_jobs
      for each row execute function hang_up()`);
  await askForCode();
  await vi.waitUntil(
    () => timesLogged('Failed to complete jobs') > 0,
    NEXT_RUN,
  );
  await deployment.db.query('drop function hang_up cascade');

  const user = await askForCode();
  await expect.poll(() => deployment.mailTo(user)).toHaveLength(1);
});

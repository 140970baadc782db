import { fork } from 'node:child_process';
import { once } from 'node:events';
import { actorsAt } from '../../support/client';

/** Gives a Jest file the real server, on a database of its own. */
export function useServerProcess(parts = {}) {
  const server = {} as ReturnType<typeof actorsAt>;
  let child;
  beforeAll(async () => {
    child = fork('tests/support/serverProcess.mts', [JSON.stringify(parts)], {
      execArgv: ['--import=tsx'],
    });
    const [url] = await once(child, 'message');
    Object.assign(server, actorsAt(url));
  });
  afterEach(() => server.setPayments('approve'));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import { createPool, type DatabaseAccess } from '../database/connect';
import { jobLogger } from './jobLogger';

const JOBS_AT_ONCE = 4;
const RESTART_MS = 1000;

/** The queue gives up when it loses the database while recording a job's result, so this starts it again. */
export async function runQueue(
  access: DatabaseAccess,
  jobs: Pick<RunnerOptions, 'taskList' | 'crontab'>,
): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(access, JOBS_AT_ONCE);
  const options: RunnerOptions = {
    ...jobs,
    pgPool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: jobLogger(access.log),
    // Unbatched, a result that cannot be recorded is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  let runner = await run(options);
  let isStopping = false;

  async function restartWhenEnded(): Promise<void> {
    await runner.promise;
    while (!isStopping) {
      try {
        runner = await run({ ...options });
        await (isStopping ? runner.stop() : runner.promise);
      } catch (err) {
        access.log.error({ err }, 'could not restart the job queue');
        await sleep(RESTART_MS);
      }
    }
  }
  const ended = restartWhenEnded();

  return {
    async stop() {
      isStopping = true;
      // A runner that has already given up refuses to stop.
      await Promise.allSettled([runner.stop(), ended]);
      await pgPool.end();
    },
  };
}

import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { ApiError } from '../http/ApiError';
import type { RunSlowTask } from './tasks';

export interface SlowWorkers {
  run: RunSlowTask;
  close(): Promise<void>;
}

const MAX_WAITING_TASKS = 500;

// Beside this file in the source, and beside the bundle in a build.
const WORKER_FILE = new URL(
  `./slowWorker${extname(import.meta.url)}`,
  import.meta.url,
);

/** Processes rather than threads, because only a process can be given a lower priority. */
export function startSlowWorkers(): SlowWorkers {
  const pool = workerpool.pool(fileURLToPath(WORKER_FILE), {
    workerType: 'process',
    minWorkers: 1,
    maxWorkers: 2,
    forkOpts: {
      serialization: 'advanced',
      // On Linux, `os.setPriority` would miss the threads that hash passwords and resize photos.
      execPath: 'nice',
      execArgv: ['-n', '10', process.execPath, ...process.execArgv],
    },
  });
  return {
    async run(name, ...input) {
      if (pool.stats().pendingTasks >= MAX_WAITING_TASKS) {
        throw new ApiError(
          'too_many_requests',
          'We are busy right now. Try again in a moment',
        );
      }
      return pool.exec(name, input);
    },
    async close() {
      await pool.terminate();
    },
  };
}

import { run, type TaskList } from 'graphile-worker';
import { purgeExpiredRecords } from '../accounts/deletion';
import { emailCode } from '../accounts/emailedCodes';
import { purgeExpiredTokens } from '../accounts/tokens';
import type { Context } from '../context';
import { createPool } from '../database/connect';
import { settleUnknownRefunds } from '../desk/refunds';
import { emailReceipt } from '../invoices/emailReceipt';
import { settleUnknownAttempts } from '../parking/settlement';
import {
  removeAllCardsAtProvider,
  removeCardAtProvider,
} from '../payments/cardRemoval';
import { expireRentals } from '../vehicles/rentals';
import type { JobPayloads } from './enqueue';
import { jobLogger } from './jobLogger';

// The queue runs each line once, however many servers there are.
const CRONTAB = `
* * * * * settle-payments ?max=1
* * * * * settle-refunds ?max=1
*/15 * * * * expire-rentals ?max=1
30 3 * * * purge-records ?fill=1d
45 3 * * * purge-tokens ?fill=1d
`;

const JOBS_AT_ONCE = 4;

type QueuedTasks = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
};

export async function startJobs(
  context: Context,
): Promise<{ stop(): Promise<void> }> {
  const queued: QueuedTasks = {
    'email-code': payload => emailCode(context, payload),
    'email-receipt': payload => emailReceipt(context, payload),
    'remove-card': payload => removeCardAtProvider(context, payload),
    'remove-all-cards': payload => removeAllCardsAtProvider(context, payload),
  };
  const scheduled: TaskList = {
    'settle-payments': () => settleUnknownAttempts(context),
    'settle-refunds': () => settleUnknownRefunds(context),
    'expire-rentals': () => expireRentals(context),
    'purge-records': () => purgeExpiredRecords(context),
    'purge-tokens': () => purgeExpiredTokens(context.db),
  };

  const pgPool = createPool(context, JOBS_AT_ONCE);
  const runner = await run({
    pgPool,
    taskList: { ...(queued as TaskList), ...scheduled },
    crontab: CRONTAB,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: jobLogger(context.log),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}

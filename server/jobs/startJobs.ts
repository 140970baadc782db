import type { TaskList } from 'graphile-worker';
import { purgeExpiredRecords } from '../accounts/deletion';
import { emailCode } from '../accounts/emailedCodes';
import { purgeExpiredTokens } from '../accounts/tokens';
import type { Context } from '../context';
import { settleUnknownRefunds } from '../desk/refunds';
import { emailReceipt } from '../invoices/emailReceipt';
import { settleUnknownAttempts } from '../parking/settlement';
import {
  removeAllCardsAtProvider,
  removeCardAtProvider,
} from '../payments/cardRemoval';
import { expireRentals } from '../vehicles/rentals';
import type { JobPayloads } from './enqueue';
import { runQueue } from './runQueue';

// The queue runs each line once, however many servers there are. Money goes before mail.
const CRONTAB = `
* * * * * settle-payments ?max=1&priority=-1
* * * * * settle-refunds ?max=1&priority=-1
*/15 * * * * expire-rentals ?max=1
30 3 * * * purge-records ?fill=1d
45 3 * * * purge-tokens ?fill=1d
`;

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

  return runQueue(context, {
    taskList: { ...(queued as TaskList), ...scheduled },
    crontab: CRONTAB,
  });
}

import type { Timeouts } from '../../server/context';
import type { Database } from '../../server/database/connect';
import { MovableClock } from './clock';
import { FakeGates } from './gates';
import { Mailbox } from './mailbox';
import { FakePayments } from './payments';

export interface StandIns {
  gates: FakeGates;
  payments: FakePayments;
  mailer: Mailbox;
  clock: MovableClock;
}

export function createStandIns(timeouts: Timeouts): StandIns {
  return {
    gates: new FakeGates(timeouts.gateMs * 1.2),
    payments: new FakePayments(),
    mailer: new Mailbox(),
    clock: new MovableClock(),
  };
}

/** The stand-ins live in memory. After a restart the provider gets its cards back, and the clock does not run backwards. */
export async function restoreStandIns(
  { payments, clock }: StandIns,
  db: Database,
): Promise<void> {
  const cards = await db
    .selectFrom('paymentMethods')
    .select(['userId', 'providerRef', 'label'])
    .orderBy('seq')
    .execute();
  for (const { userId, ...card } of cards) {
    payments.keepCard(userId, card);
  }

  const { latest } = await db
    .selectFrom('gateCommands')
    .select(({ fn }) => fn.max<Date | null>('sentAt').as('latest'))
    .executeTakeFirstOrThrow();
  if (latest && latest > clock.now()) {
    clock.set(latest);
  }
}

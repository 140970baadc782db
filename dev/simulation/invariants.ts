import type { Diary, Evidence, InvoiceRow, Lift } from './evidence';
import type { Outcome } from './Phone';

/** Returns one line for each breach. */
type Invariant = (evidence: Evidence) => string[];

// Any other answer says that the arm stayed down.
const MAY_HAVE_OPENED: Outcome[] = [
  'ok',
  'gate_no_ack',
  'server_error',
  'no_reply',
];
// A killed server's last pulse can still be in the broker when its caller is cut off.
const IN_TRANSIT_MS = 2000;
const LOST_CONNECTION = /connect|socket|ECONNRESET|EPIPE/i;

export const INVARIANTS: Record<string, Invariant> = {
  'at most one charge a stay': ({ charges }) =>
    repeats(charges.map(charge => charge.sessionId)).map(
      id => `stay ${id} was charged again`,
    ),

  'every charge equals its invoice': ({ charges, invoices }) => {
    const invoiceOf = bySession(invoices);
    return charges
      .filter(({ sessionId, paymentId, amountCents, currency }) => {
        const invoice = invoiceOf.get(sessionId);
        return (
          invoice?.providerTxnId !== paymentId ||
          invoice.totalCents !== amountCents ||
          invoice.currency !== currency
        );
      })
      .map(charge => `no invoice matches ${JSON.stringify(charge)}`);
  },

  'every invoice above zero was charged': ({ charges, invoices }) => {
    const charged = new Set(charges.map(charge => charge.sessionId));
    return invoices
      .filter(
        ({ totalCents, sessionId }) =>
          totalCents > 0 && !charged.has(sessionId),
      )
      .map(({ number }) => `nobody paid ${number}`);
  },

  'a driver pays only a total that they were shown': ({ charges, diaries }) => {
    const diaryOf = bySession(diaries);
    return charges
      .filter(({ sessionId, amountCents }) => {
        const diary = diaryOf.get(sessionId);
        return (
          diary?.operatorChose !== 'charge' &&
          !diary?.agreedTotals.includes(amountCents)
        );
      })
      .map(charge => `nobody agreed to ${JSON.stringify(charge)}`);
  },

  'invoice numbers have no gaps': ({ invoices }) =>
    [...new Set(invoices.map(invoice => invoice.garageId))].flatMap(garageId =>
      firstGap(invoices.filter(invoice => invoice.garageId === garageId)),
    ),

  'only an operator opens an exit unpaid': ({ diaries, invoices }) => {
    const invoiceOf = bySession(invoices);
    return diaries
      .filter(diary => invoiceOf.get(diary.sessionId)?.totalCents !== 0)
      .flatMap(({ sessionId, lifts, asks }) =>
        unexplained({
          lifts: lifts.filter(
            lift => lift.direction === 'exit' && !lift.wasCharged,
          ),
          asks: asks.filter(ask => ask.by === 'operator'),
        }).map(() => `stay ${sessionId} was let out unpaid`),
      );
  },

  'an arm lifts only while someone is asking': ({ diaries }) =>
    diaries.flatMap(diary =>
      unexplained(diary).map(
        lift => `nobody asked at ${lift.at}: ${JSON.stringify(diary)}`,
      ),
    ),

  'the relays’ counts agree with our commands': ({ commands, pulses }) => {
    const commandOf = new Map(commands.map(command => [command.id, command]));
    const pulsed = pulses.map(pulse => pulse.commandId);
    const wasPulsed = new Set(pulsed);
    return [
      ...repeats(pulsed).map(id => `command ${id} lifted an arm again`),
      ...pulses
        .filter(({ commandId, controllerId }) => {
          const command = commandOf.get(commandId);
          return (
            command?.controllerId !== controllerId ||
            command.status === 'failed'
          );
        })
        .map(
          ({ commandId }) => `our tables deny that ${commandId} lifted an arm`,
        ),
      ...commands
        .filter(({ id, status }) => status === 'acked' && !wasPulsed.has(id))
        .map(({ id }) => `command ${id} is acknowledged, but lifted nothing`),
    ];
  },

  'every driver gets out': ({ diaries }) =>
    diaries
      .filter(diary => diary.stuckBecause)
      .map(
        ({ sessionId, stuckBecause, asks }) =>
          `stay ${sessionId}: ${stuckBecause} (last answer: ${asks.at(-1)?.outcome})`,
      ),

  'every stay ends paid, or waived by an operator': ({ sessions, diaries }) => {
    const diaryOf = bySession(diaries);
    return sessions
      .filter(({ status }) => status !== 'paid')
      .filter(
        ({ id, status }) =>
          status !== 'closed_manual' ||
          diaryOf.get(id)?.operatorChose !== 'waive',
      )
      .map(({ id, status }) => `stay ${id} is ${status}`);
  },

  'no server ends by itself': ({ crashes }) => crashes,

  'only a lost connection causes a 500': ({ serverErrors }) =>
    serverErrors.filter(message => !LOST_CONNECTION.test(message)),
};

/** The breaches of each invariant that has any. */
export function findBreaches(evidence: Evidence): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(INVARIANTS)
      .map(([name, check]) => [name, check(evidence)] as const)
      .filter(([, breaches]) => breaches.length > 0),
  );
}

/** The lifts that are left over when each call explains at most one, during its own time. */
function unexplained({ lifts, asks }: Pick<Diary, 'lifts' | 'asks'>): Lift[] {
  const unused = new Set(
    asks.filter(ask => MAY_HAVE_OPENED.includes(ask.outcome)),
  );
  return lifts.filter(({ direction, at }) => {
    const cause = [...unused].find(
      ask =>
        ask.direction === direction &&
        ask.sentAt <= at &&
        at <= ask.answeredAt + IN_TRANSIT_MS,
    );
    if (cause) {
      unused.delete(cause);
    }
    return !cause;
  });
}

function firstGap(invoices: InvoiceRow[]): string[] {
  const misplaced = invoices
    .map(({ number }) => number)
    .sort()
    .find((number, index) => Number(number.split('-').at(-1)) !== index + 1);
  return misplaced ? [`${misplaced} does not follow the number before it`] : [];
}

function repeats(ids: string[]): string[] {
  return ids.toSorted().filter((id, index, sorted) => id === sorted[index - 1]);
}

function bySession<Item extends { sessionId: string }>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.sessionId, item]));
}

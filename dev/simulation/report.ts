import type { Diary } from './evidence';
import { INVARIANTS } from './invariants';
import type { Result } from './simulate';

const EXAMPLES = 3;

export function describeResult(
  { evidence, faults, seconds }: Result,
  breaches: Record<string, string[]>,
): string {
  const { diaries, charges, invoices, pulses, serverErrors } = evidence;
  const stays = (matches: (diary: Diary) => unknown): number =>
    diaries.filter(matches).length;
  const answers = diaries.flatMap(({ asks }) => asks.map(ask => ask.outcome));

  return [
    ...table('Faults', Object.entries(faults).sort()),
    ...table('Answers at the gates', tally(answers)),
    ...table('Causes of server errors', tally(serverErrors)),
    ...table('Totals', [
      ['seconds', seconds],
      ['stays', diaries.length],
      [
        'got out',
        stays(diary => diary.lifts.some(lift => lift.direction === 'exit')),
      ],
      ['needed the operator', stays(diary => diary.operatorChose)],
      ['charges', charges.length],
      ['invoices', invoices.length],
      [
        'invoices of zero',
        invoices.filter(invoice => invoice.totalCents === 0).length,
      ],
      ['arm lifts', pulses.length],
    ]),
    'Invariants',
    ...Object.keys(INVARIANTS).flatMap(name => verdict(name, breaches[name])),
  ].join('\n');
}

function verdict(name: string, breaches?: string[]): string[] {
  if (!breaches) {
    return [`    held  ${name}`];
  }
  return [
    `  BROKEN  ${name} (${breaches.length})`,
    ...breaches.slice(0, EXAMPLES).map(breach => `            ${breach}`),
  ];
}

function table(title: string, rows: [string, number][]): string[] {
  const lines = rows.map(
    ([name, count]) => `${String(count).padStart(8)}  ${name}`,
  );
  return [title, ...lines, ''];
}

function tally(names: string[]): [string, number][] {
  return [...new Set(names)]
    .sort()
    .map(name => [name, names.filter(other => other === name).length]);
}

import type { Period, Takings } from '@liftlane/core/api/takings';
import {
  addMinutes,
  MINUTES_PER_DAY,
  minutesBetween,
} from '@liftlane/core/duration';
import type { Database } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import type { DocumentKind, InvoiceTables } from '../invoices/tables';

type DailyRow = InvoiceTables['dailyTakings'];

/** The garage's currency comes first, even if nothing was taken. */
export async function sumTakings(
  db: Database,
  garage: GarageRow,
  period: Period,
): Promise<Takings[]> {
  const rows = await db
    .selectFrom('dailyTakings')
    .selectAll()
    .where('garageId', '=', garage.id)
    .where('day', '>=', period.from)
    .where('day', '<=', period.to)
    .execute();
  const currencies = new Set([
    garage.rates.currency,
    ...rows.map(row => row.currency),
  ]);
  return [...currencies].map(currency =>
    summarise(
      currency,
      rows.filter(row => row.currency === currency),
      period,
    ),
  );
}

function summarise(
  currency: string,
  rows: DailyRow[],
  period: Period,
): Takings {
  const sum = (
    kind: DocumentKind,
    column: 'documents' | 'totalCents' | 'taxCents',
  ): number =>
    rows
      .filter(row => row.kind === kind)
      .reduce((total, row) => total + row[column], 0);

  const netByDay = new Map(daysOf(period).map(day => [day, 0]));
  for (const { day, kind, totalCents } of rows) {
    netByDay.set(
      day,
      (netByDay.get(day) ?? 0) +
        (kind === 'invoice' ? totalCents : -totalCents),
    );
  }

  const invoicedCents = sum('invoice', 'totalCents');
  const refundedCents = sum('credit_note', 'totalCents');
  return {
    currency,
    invoiceCount: sum('invoice', 'documents'),
    invoicedCents,
    refundedCents,
    netCents: invoicedCents - refundedCents,
    taxCents: sum('invoice', 'taxCents') - sum('credit_note', 'taxCents'),
    days: [...netByDay].map(([date, netCents]) => ({ date, netCents })),
  };
}

function daysOf({ from, to }: Period): string[] {
  const first = new Date(from);
  const length = minutesBetween(first, new Date(to)) / MINUTES_PER_DAY + 1;
  return Array.from({ length }, (_, index) =>
    addMinutes(first, index * MINUTES_PER_DAY)
      .toISOString()
      .slice(0, 10),
  );
}

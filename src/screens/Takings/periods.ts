import type { Period } from '@liftlane/core/api/takings';
import type { Dayjs } from 'dayjs';

export const PERIOD_NAMES = ['week', 'month', 'lastMonth'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

export function namedPeriod(name: PeriodName, today: Dayjs): Period {
  const lastMonth = today.subtract(1, 'month');
  const { from, to } = {
    week: { from: today.subtract(6, 'day'), to: today },
    month: { from: today.startOf('month'), to: today },
    lastMonth: {
      from: lastMonth.startOf('month'),
      to: lastMonth.endOf('month'),
    },
  }[name];
  return { from: from.format('YYYY-MM-DD'), to: to.format('YYYY-MM-DD') };
}

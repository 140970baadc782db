import type { HoursRow } from '@liftlane/core/api/hours';
import { typedClockTime } from '@liftlane/core/typed';
import { z } from 'zod';

export const DAY_KINDS = ['allDay', 'intervals', 'closed'] as const;
export const NEW_INTERVAL = { opens: '07:00', closes: '19:00' };

// A day keeps its typed times while it is closed or open all day, and they are checked only when they count.
const daySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('intervals'),
    intervals: z.array(
      z.object({ opens: typedClockTime, closes: typedClockTime }),
    ),
  }),
  z.object({
    kind: z.literal(['allDay', 'closed']),
    intervals: z.array(z.object({ opens: z.string(), closes: z.string() })),
  }),
]);

/** From the form, whose `days` are indexed by weekday, to the API's rows. */
export const weekSchema = z
  .object({ days: z.array(daySchema) })
  .transform(({ days }) =>
    days.flatMap(({ kind, intervals }, weekday): HoursRow[] => {
      if (kind === 'allDay') {
        return [{ weekday, is24h: true, opens: '00:00', closes: '24:00' }];
      }
      return kind === 'closed'
        ? []
        : intervals.map(interval => ({ weekday, is24h: false, ...interval }));
    }),
  );
export type TypedWeek = z.input<typeof weekSchema>;

export function toTypedWeek(hours: HoursRow[]): TypedWeek {
  const days = Array.from(
    { length: 7 },
    (_, weekday): TypedWeek['days'][number] => {
      const rows = hours.filter(row => row.weekday === weekday);
      if (rows.length === 0 || rows.some(row => row.is24h)) {
        return {
          kind: rows.length === 0 ? 'closed' : 'allDay',
          intervals: [NEW_INTERVAL],
        };
      }
      return {
        kind: 'intervals',
        intervals: rows.map(({ opens, closes }) => ({ opens, closes })),
      };
    },
  );
  return { days };
}

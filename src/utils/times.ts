import { wallClock } from '@liftlane/core/localTime';

/** Monday first, as a table of opening hours is read. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function weekdayName(
  weekday: number,
  length: 'ddd' | 'dddd' = 'dddd',
): string {
  return wallClock(0, 0).day(weekday).format(length);
}

/** h:mm:ss, with as many hours as it takes. */
export function formatElapsed(milliseconds: number): string {
  const hours = Math.floor(milliseconds / 3_600_000);
  return `${hours}:${wallClock(milliseconds, 0).format('mm:ss')}`;
}

/** "Mon–Fri" for an unbroken run of three days or more, and "Sat, Sun" otherwise. */
export function formatWeekdays(weekdays: number[]): string {
  const days = WEEK.filter(day => weekdays.includes(day));
  const names = days.map(day => weekdayName(day, 'ddd'));
  const isRun = days.length > 2 && WEEK.join('').includes(days.join(''));
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** What a wall clock at that UTC offset shows. Read it or format it, but do not compare it with real instants. */
export function wallClock(
  instant: Date | string | number,
  utcOffsetMinutes: number,
): Dayjs {
  return dayjs.utc(instant).add(utcOffsetMinutes, 'minute');
}

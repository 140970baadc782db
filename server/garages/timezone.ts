import { wallClock } from '@liftlane/core/localTime';
import dayjs, { type Dayjs } from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';

dayjs.extend(timezonePlugin);

// dayjs(instant).tz() builds a new formatter on every call, which is too slow for a list of garages.
const offsetFormats = new Map<string, Intl.DateTimeFormat>();

export function utcOffsetAt(instant: Date, timeZone: string): number {
  let format = offsetFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    offsetFormats.set(timeZone, format);
  }
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function wallClockAt(instant: Date, timezone: string): Dayjs {
  return wallClock(instant, utcOffsetAt(instant, timezone));
}

/** The instant at which that zone's clocks show `wall`. */
export function instantOf(wall: Dayjs, timezone: string): Date {
  return dayjs.tz(wall.format('YYYY-MM-DD HH:mm'), timezone).toDate();
}

/** The zone's proper spelling, or undefined if there is no such zone. */
export function findTimezone(typed: string): string | undefined {
  const name = typed.replaceAll(' ', '_');
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', {
      timeZone: name,
    }).resolvedOptions();
    // Intl also swaps some current names for old ones, Kolkata for Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return undefined;
  }
}

import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@liftlane/core/duration';
import { wallClock } from '@liftlane/core/localTime';
import type { Dayjs } from 'dayjs';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

// dayjs's timezone plugin builds a new formatter on every call, which is too slow for a list of garages.
const offsetFormats = new Map<string, Intl.DateTimeFormat>();

export function utcOffsetAt(instant: Date | number, timeZone: string): number {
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

/**
 * The instant at which that zone's clocks show what UTC's show at `wallMs`.
 * A time that they skip or repeat is read as if they had not changed yet.
 */
export function instantOf(wallMs: number, timezone: string): Date {
  const at = (offset: number): Date =>
    new Date(wallMs - offset * MS_PER_MINUTE);
  const holds = (offset: number): boolean =>
    utcOffsetAt(at(offset), timezone) === offset;
  const before = utcOffsetAt(wallMs - MS_PER_DAY, timezone);
  const after = utcOffsetAt(wallMs + MS_PER_DAY, timezone);
  const hasChanged = before !== after && !holds(before) && holds(after);
  return at(hasChanged ? after : before);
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

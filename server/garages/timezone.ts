import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@liftlane/core/duration';
import { wallClock } from '@liftlane/core/localTime';
import type { Dayjs } from 'dayjs';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

const MAX_REMEMBERED_DAYS = 4000;

/** Asking Intl is slow, and dayjs's timezone plugin slower still, for a list in which every row needs several offsets. */
class Zone {
  private readonly format: Intl.DateTimeFormat;
  private readonly offsetsByDay = new Map<number, number>();

  constructor(timeZone: string) {
    this.format = new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longOffset',
    });
  }

  offsetAt(ms: number): number {
    const day = Math.floor(ms / MS_PER_DAY);
    const offset = this.offsetAsDayBegins(day);
    const clocksChange = offset !== this.offsetAsDayBegins(day + 1);
    return clocksChange ? this.askIntl(ms) : offset;
  }

  private offsetAsDayBegins(day: number): number {
    let offset = this.offsetsByDay.get(day);
    if (offset === undefined) {
      if (this.offsetsByDay.size === MAX_REMEMBERED_DAYS) {
        this.offsetsByDay.clear();
      }
      offset = this.askIntl(day * MS_PER_DAY);
      this.offsetsByDay.set(day, offset);
    }
    return offset;
  }

  private askIntl(ms: number): number {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(this.format.format(ms)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
}

const zones = new Map<string, Zone>();

export function utcOffsetAt(instant: Date | number, timezone: string): number {
  const zone = zones.get(timezone) ?? new Zone(timezone);
  zones.set(timezone, zone);
  return zone.offsetAt(instant.valueOf());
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

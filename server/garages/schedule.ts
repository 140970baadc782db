import type { HoursRow, Opening } from '@liftlane/core/api/hours';
import type { Rates, Special, Tariff } from '@liftlane/core/api/pricing';
import { addMinutes, MINUTES_PER_DAY } from '@liftlane/core/duration';
import { instantOf, utcOffsetAt } from './timezone';

/** Wall-clock minutes from the midnight that began today. The end is not included. */
interface Span {
  start: number;
  end: number;
}

interface LocalMoment {
  weekday: number;
  minute: number;
  utcOffsetMinutes: number;
  timestampOf(minute: number): string;
}

// Yesterday's hours can run into today, and the next opening can be a week away.
const NEARBY_DAYS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export function openingAt(
  { hours, timezone }: { hours: HoursRow[]; timezone: string },
  instant: Date,
): Opening {
  const { weekday, minute, utcOffsetMinutes, timestampOf } = localMoment(
    instant,
    timezone,
  );
  const next = openSpans(hours, weekday).find(span => span.end > minute);
  if (!next || next.start > minute) {
    return {
      openNow: false,
      closesAt: null,
      opensAt: next ? timestampOf(next.start) : null,
      utcOffsetMinutes,
    };
  }
  const neverCloses = next.end - minute > MINUTES_PER_WEEK;
  return {
    openNow: true,
    closesAt: neverCloses ? null : timestampOf(next.end),
    opensAt: null,
    utcOffsetMinutes,
  };
}

export function tariffAt(
  { rates, timezone }: { rates: Rates; timezone: string },
  entersAt: Date,
): Tariff {
  const entry = localMoment(entersAt, timezone);
  const specials = rates.specials
    .filter(special => isEarned(special, entry))
    .map(({ name, priceCents, leaveBy }) => ({
      name,
      priceCents,
      leaveBy: entry.timestampOf(nextAfter(entry.minute, leaveBy)),
    }));
  return { ...rates, specials };
}

function isEarned(special: Special, entry: LocalMoment): boolean {
  const windows = special.weekdays.map(weekday => ({
    weekday,
    opens: special.enterFrom,
    closes: special.enterUntil,
    is24h: false,
  }));
  return openSpans(windows, entry.weekday).some(
    span => span.start <= entry.minute && entry.minute < span.end,
  );
}

/** In order, with those that touch or overlap joined into one. */
function openSpans(hours: HoursRow[], today: number): Span[] {
  const spans: Span[] = [];
  for (const day of NEARBY_DAYS) {
    for (const row of hours) {
      if (row.weekday === (today + day + 7) % 7) {
        spans.push(spanOf(row, day * MINUTES_PER_DAY));
      }
    }
  }
  spans.sort((a, b) => a.start - b.start);

  const joined: Span[] = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (last && span.start <= last.end) {
      last.end = Math.max(last.end, span.end);
    } else {
      joined.push(span);
    }
  }
  return joined;
}

function spanOf(row: HoursRow, midnight: number): Span {
  if (row.is24h) {
    return { start: midnight, end: midnight + MINUTES_PER_DAY };
  }
  const opens = minuteOf(row.opens);
  return {
    start: midnight + opens,
    end: midnight + nextAfter(opens, row.closes),
  };
}

/** The first minute after `minute` at which the clock shows `time`: today's, or else tomorrow's. */
function nextAfter(minute: number, time: string): number {
  const today = minuteOf(time);
  return today > minute ? today : today + MINUTES_PER_DAY;
}

function minuteOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function localMoment(instant: Date, timezone: string): LocalMoment {
  const utcOffsetMinutes = utcOffsetAt(instant, timezone);
  const wall = addMinutes(instant, utcOffsetMinutes);
  return {
    weekday: wall.getUTCDay(),
    minute: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
    utcOffsetMinutes,
    timestampOf: minute =>
      instantOf(
        new Date(wall).setUTCHours(0, minute, 0, 0),
        timezone,
      ).toISOString(),
  };
}

import { wallClock } from '@liftlane/core/localTime';

const IMPERIAL_COUNTRIES = ['US', 'GB', 'LR', 'MM'];
const TWELVE_HOUR_COUNTRIES = [
  'US',
  'CA',
  'AU',
  'NZ',
  'IN',
  'PH',
  'PK',
  'EG',
  'SA',
];
const METERS_PER_MILE = 1609.344;
const CM_PER_INCH = 2.54;

type Instant = Date | string | number;

/** Instants are shown as the garage's clocks show them, so each takes the garage's UTC offset. */
export interface RegionalFormats {
  distance(meters: number): string;
  height(centimetres: number): string;
  /** From HH:MM. */
  clockTime(time: string): string;
  dayAndTime(instant: Instant, utcOffsetMinutes: number): string;
  dateAndTime(instant: Instant, utcOffsetMinutes: number): string;
}

export function regionalFormats(country: string): RegionalFormats {
  const isImperial = IMPERIAL_COUNTRIES.includes(country);
  const time = TWELVE_HOUR_COUNTRIES.includes(country)
    ? 'h:mm\u00a0A'
    : 'HH:mm';

  return {
    distance(meters) {
      const amount = Math.max(
        0.1,
        meters / (isImperial ? METERS_PER_MILE : 1000),
      );
      return `${amount.toFixed(amount < 10 ? 1 : 0)} ${isImperial ? 'mi' : 'km'}`;
    },
    height(centimetres) {
      // Rounded down, since it is a limit, after allowing for the rounding to whole centimetres.
      const inches = Math.floor((centimetres + 0.5) / CM_PER_INCH);
      return isImperial
        ? `${Math.floor(inches / 12)} ft ${inches % 12} in`
        : `${(centimetres / 100).toFixed(2)} m`;
    },
    clockTime: text => wallClock(`2000-01-01T${text}`, 0).format(time),
    dayAndTime: (instant, offset) =>
      wallClock(instant, offset).format(`MMM\u00a0D, ${time}`),
    dateAndTime: (instant, offset) =>
      wallClock(instant, offset).format(`MMM\u00a0D, YYYY, ${time}`),
  };
}

import { z } from 'zod';
import type { Position } from './api/fields';
import { MINUTES_PER_DAY } from './duration';
import { minorUnitDigits, toDecimalText } from './money';

/** Reads text as an operator types it. What is unreadable or ambiguous gets `message`. */
function typed<Value>(
  read: (text: string) => Value | undefined,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = read(text.normalize('NFKC').trim().toLowerCase());
    if (value === undefined) {
      context.addIssue(message);
      return z.NEVER;
    }
    return value;
  });
}

/** `4.5`, `4,50`, `$4.50` and `1.200,50 EUR`, in minor units. */
export function typedPrice(currency: string): z.ZodType<number, string> {
  const examples = `${toDecimalText(450, currency)} or 1200`;
  return typed(
    text => readPrice(text, currency),
    `Enter a price like ${examples}`,
  );
}

/** `7:00`, `07.30`, `19h30` and `7 pm`, as HH:MM. */
export const typedClockTime = typed(
  readClockTime,
  'Enter a time like 7:30 or 7 pm',
);

/** `90 min`, `1.5 h`, `1h30`, `1:30` and `2 days`, in minutes. A bare number could be any of them. */
export const typedDuration = typed(
  readDuration,
  'Enter a length like 20 min, 2 h or 3 days',
);

/** `8.875`, `19%` and `7,7`. */
export const typedPercent = typed(
  text => readDecimal(text.replace(/\s*%$/, '')),
  'Enter a tax rate like 8.25',
);

/** `2.1 m`, `210 cm` and `6'10"`, in centimetres. Null when left empty. */
export const typedHeight = typed(
  readHeight,
  'Enter a height like 2.1 m or 6 ft 10 in',
);

/** `41.8866, -87.6303` and `41,8866° N, 87,6303° W`, as maps apps copy them. */
export const typedPosition = typed(
  readPosition,
  'Enter coordinates like 41.8866, -87.6303',
);

function readPosition(text: string): Position | undefined {
  const [, latText, northOrSouth, lonText, eastOrWest] =
    /^\(?(-?\d+[.,]\d+)°?\s*([ns])?[\s,;]+(-?\d+[.,]\d+)°?\s*([ew])?\)?$/.exec(
      text.replace(/[−–]/g, '-'),
    ) ?? [];
  const lat =
    Number(latText?.replace(',', '.')) * (northOrSouth === 's' ? -1 : 1);
  const lon =
    Number(lonText?.replace(',', '.')) * (eastOrWest === 'w' ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}

function readPrice(text: string, currency: string): number | undefined {
  if (text === 'free') {
    return 0;
  }
  // The cent sign stays, and so is refused: 50¢ is not 50.
  const amount = text
    .replace(currency.toLowerCase(), '')
    .replace(/(?!¢)\p{Sc}/gu, '')
    .trim();
  const decimals = minorUnitDigits(currency);

  const grouped =
    /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(
      amount,
    );
  const plain = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(amount);
  // "1,200" reads both ways. Only a currency with no decimals, or a point in one with three, settles it.
  if (
    grouped &&
    plain &&
    decimals !== 0 &&
    !(decimals === 3 && amount.includes('.'))
  ) {
    return undefined;
  }
  if (grouped && (!plain || decimals === 0)) {
    return toMinorUnits(decimals, grouped[1], grouped[3]);
  }
  return plain ? toMinorUnits(decimals, plain[1], plain[2]) : undefined;
}

function toMinorUnits(
  decimals: number,
  whole = '',
  fraction = '',
): number | undefined {
  const significant = fraction.replace(/0+$/, '');
  return significant.length > decimals
    ? undefined
    : Number(whole.replace(/\D/g, '') + significant.padEnd(decimals, '0'));
}

function readClockTime(text: string): string | undefined {
  const spelled = text.replace('noon', '12:00').replace('midnight', '0:00');
  const [, hourText, minutes, half] =
    /^(\d\d?)(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?\s?m?\.?)?$/.exec(spelled) ??
    [];
  if (!hourText) {
    return undefined;
  }
  const typedHour = Number(hourText);
  const isOnDial = typedHour >= 1 && typedHour <= 12;
  // A bare "7" could be morning or evening.
  if (half ? !isOnDial : isOnDial && !minutes) {
    return undefined;
  }
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  const time = `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
  return time <= '24:00' ? time : undefined;
}

function readDuration(text: string): number | undefined {
  const withUnits = text.replace(/^(\d+)\s*[:h]\s*([0-5]\d)$/, '$1h $2m');
  const minutes = sumUnits(withUnits, [
    [/^(d|days?)$/, MINUTES_PER_DAY],
    [/^(h|hrs?|hours?)$/, 60],
    [/^(m|mins?|minutes?)$/, 1],
  ]);
  return Number.isInteger(minutes) ? minutes : undefined;
}

function readHeight(text: string): number | null | undefined {
  if (text === '') {
    return null;
  }
  const withUnits = text
    .replace(/["”]|′′|''/, 'in')
    .replace(/['’′]/, 'ft')
    .replace(/(ft\s*\d+)$/, '$1in');
  const centimetres = sumUnits(withUnits, [
    [/^(m|met(er|re)s?)$/, 100],
    [/^cm$/, 1],
    [/^(ft|feet|foot)$/, 30.48],
    [/^(in|inch(es)?)$/, 2.54],
  ]);
  return centimetres && Math.round(centimetres);
}

/** Adds up parts like "2 h 30 min", each a number and one of the units. */
function sumUnits(
  text: string,
  units: [name: RegExp, size: number][],
): number | undefined {
  const part = /([\d.,]+)\s*([a-z]+)\s*/g;
  if (text === '' || text.replace(part, '') !== '') {
    return undefined;
  }
  let sum = 0;
  for (const [, amountText = '', unit = ''] of text.matchAll(part)) {
    const amount = /[.,]\d{3}/.test(amountText)
      ? undefined
      : readDecimal(amountText);
    const size = units.find(([name]) => name.test(unit))?.[1];
    if (amount === undefined || size === undefined) {
      return undefined;
    }
    sum += (Math.round(amount * 100) * size) / 100;
  }
  return sum;
}

function readDecimal(text: string): number | undefined {
  return /^\d*[.,]?\d+$/.test(text)
    ? Number(text.replace(',', '.'))
    : undefined;
}

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDuration } from '../duration';
import { toDecimalText } from '../money';
import {
  typedClockTime,
  typedDuration,
  typedHeight,
  typedPercent,
  typedPosition,
  typedPrice,
} from '../typed';

describe('a typed price', () => {
  it.each([
    ['4.5', 'USD', 450],
    ['4,50', 'USD', 450],
    [' $4.50 ', 'USD', 450],
    ['4,50 €', 'EUR', 450],
    ['usd 4', 'USD', 400],
    ['.5', 'USD', 50],
    ['1,200.50', 'USD', 120_050],
    ['1.200,50', 'EUR', 120_050],
    ['1 200', 'EUR', 120_000],
    ['Free', 'USD', 0],
    ['￥１，２００', 'JPY', 1200],
    ['1.250', 'KWD', 1250],
    ['0,250', 'KWD', 250],
  ])('reads %j in %s as %i', (text, currency, cents) => {
    expect(typedPrice(currency).parse(text)).toBe(cents);
  });

  it.each([
    ['', 'USD'],
    ['1,200', 'USD'],
    ['4.500', 'USD'],
    ['0.505', 'USD'],
    ['-4', 'USD'],
    ['50¢', 'USD'],
    ['4 50', 'USD'],
    ['4.5', 'JPY'],
    ['1,250', 'KWD'],
  ])('refuses %j in %s', (text, currency) => {
    expect(typedPrice(currency).safeParse(text).success).toBe(false);
  });

  it('reads back whatever a form was filled with', () => {
    const property = fc.property(
      fc.nat(100_000_000),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (cents, currency) => {
        expect(typedPrice(currency).parse(toDecimalText(cents, currency))).toBe(
          cents,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('a typed time', () => {
  it.each([
    ['7:00', '07:00'],
    ['07:00', '07:00'],
    ['7 pm', '19:00'],
    ['7:30 P.M.', '19:30'],
    ['12 am', '00:00'],
    ['12pm', '12:00'],
    ['19', '19:00'],
    ['19h30', '19:30'],
    ['7.30', '07:30'],
    ['0730', '07:30'],
    ['24:00', '24:00'],
    ['Noon', '12:00'],
  ])('reads %j as %s', (text, time) => {
    expect(typedClockTime.parse(text)).toBe(time);
  });

  it.each(['', '7', '25:00', '24:30', '7:60', '19 pm'])('refuses %j', text => {
    expect(typedClockTime.safeParse(text).success).toBe(false);
  });
});

describe('a typed length', () => {
  it.each([
    ['20 min', 20],
    ['1,5 h', 90],
    ['1h30', 90],
    ['1:30', 90],
    ['2 Days', 2880],
  ])('reads %j as %i minutes', (text, minutes) => {
    expect(typedDuration.parse(text)).toBe(minutes);
  });

  it.each(['', '2', '1.5 min', '1,000 min', '2 weeks or so'])(
    'refuses %j',
    text => {
      expect(typedDuration.safeParse(text).success).toBe(false);
    },
  );

  it('reads back whatever a form was filled with', () => {
    const property = fc.property(fc.nat(600_000), minutes => {
      expect(typedDuration.parse(formatDuration(minutes))).toBe(minutes);
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['18.375', 18.375],
  ['7,7 %', 7.7],
])('reads the tax rate %j as %d', (text, percent) => {
  expect(typedPercent.parse(text)).toBe(percent);
});

it.each([
  ['2,1 m', 210],
  ['210cm', 210],
  ['6 ft 10 in', 208],
  ['6’10”', 208],
  ["6'10", 208],
  ['', null],
])('reads the height %j as %s', (text, centimetres) => {
  expect(typedHeight.parse(text)).toBe(centimetres);
});

it.each(['41.8866, -87.6303', '(41.8866 −87.6303)', '41,8866° N, 87,6303° W'])(
  'reads the position %s',
  text => {
    expect(typedPosition.parse(text)).toEqual({ lat: 41.8866, lon: -87.6303 });
  },
);

it.each(['', '41,87', '141.5, 12.5'])('refuses the position "%s"', text => {
  expect(typedPosition.safeParse(text).success).toBe(false);
});

import { expect, it } from 'vitest';
import { formatMoney, toDecimalText } from '../money';

it.each([
  [450, 'USD', '4.50'],
  [5, 'USD', '0.05'],
  [-450, 'EUR', '-4.50'],
  [450, 'JPY', '450'],
  [450, 'KWD', '0.450'],
])('writes %i %s as %s', (cents, currency, text) => {
  expect(toDecimalText(cents, currency)).toBe(text);
});

it.each([
  [123_450, 'USD', '$1,234.50'],
  [450, 'JPY', '¥450'],
])('shows %i %s as %s', (cents, currency, text) => {
  expect(formatMoney(cents, currency)).toBe(text);
});

import { expect, it } from 'vitest';
import { isPlate, normalizePlate, plateSearchKey } from '../plate';

it.each([
  [' abc-123 ', 'ABC123'],
  ['a.b–12\u200b', 'AB12'],
  ['ＡＢ１２', 'AB12'],
  ['mu\u0308 ab 12', 'MÜAB12'],
  ['а 123 вс', 'А123ВС'],
  ['京A·12345', '京A12345'],
])('reads %j as %s', (typed, plate) => {
  expect(normalizePlate(typed)).toBe(plate);
});

it.each(['AB', 'ABCDE12345', '京A12345', 'बा२च१२३४'])('accepts %s', plate => {
  expect(isPlate(plate)).toBe(true);
});

it.each(['', 'A', 'ABCDE123456', 'AB_12', 'AB🚗'])('refuses %j', plate => {
  expect(isPlate(plate)).toBe(false);
});

it('searches for O and 0, and for I and 1, alike', () => {
  expect(plateSearchKey('oi-10')).toBe(plateSearchKey('01 IO'));
});

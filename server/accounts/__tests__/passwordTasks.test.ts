import { dictionary } from '@zxcvbn-ts/language-common';
import { expect, it } from 'vitest';
import { findWeakness, hashPassword, matchesPassword } from '../passwordTasks';

it('refuses the 3,000 most common passwords that are long enough', () => {
  const common = dictionary['passwords-common']
    .filter(password => password.length >= 8)
    .slice(0, 3000);
  expect(common.filter(password => findWeakness(password, []))).toHaveLength(
    3000,
  );
});

it.each([
  'orangekettleunderbridge',
  '8403917256602948',
  '橋の下のオレンジ色のやかん',
])('asks for no mix of characters in %s', password => {
  expect(findWeakness(password, [])).toBeNull();
});

const LONG = 'orange kettle under bridge '.repeat(4).trim();

it.each([
  ['another case', LONG.toUpperCase()],
  ['a space after it', `${LONG} `],
  ['its end cut off', LONG.slice(0, -1)],
])('does not match a password with %s', async (_, typed) => {
  expect(await matchesPassword(typed, await hashPassword(LONG))).toBe(false);
});

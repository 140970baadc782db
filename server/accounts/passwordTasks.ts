import { hash, verify } from '@node-rs/argon2';
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import * as common from '@zxcvbn-ts/language-common';
import * as english from '@zxcvbn-ts/language-en';

const MIN_LENGTH = 8;
// On zxcvbn's scale of 0 to 4: more than a hundred million guesses.
const MIN_SCORE = 3;

const strength = new ZxcvbnFactory({
  dictionary: { ...common.dictionary, ...english.dictionary },
  graphs: common.adjacencyGraphs,
  translations: english.translations,
});

/** Why a password is too weak, or null if it is not. */
export function findWeakness(
  password: string,
  ownWords: string[],
): string | null {
  if ([...password].length < MIN_LENGTH) {
    return `Use at least ${MIN_LENGTH} characters.`;
  }
  const { score, feedback } = strength.check(password, [
    ...ownWords,
    'liftlane',
  ]);
  if (score >= MIN_SCORE) {
    return null;
  }
  return `${feedback.warning ?? 'This password is easy to guess.'} Add another word or two.`;
}

// Keyboards differ in how they compose accents, so passwords are normalised before hashing.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Takes as long without a hash as with one, so timing does not tell whether an account exists. */
export async function matchesPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFC'));
}

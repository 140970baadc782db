// Spaces, every kind of hyphen and dot, and the invisible marks that come along with pasted text.
const SEPARATORS = /[\s\p{Pd}\p{Cf}−.·•・]/gu;

export function normalizePlate(typed: string): string {
  // Upper-casing can split a letter from its accent, so the result is composed again.
  return typed
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .normalize('NFC');
}

/** Vowel signs count as letters, since Thai and Indic plates are written with them. */
export function isPlate(normalized: string): boolean {
  return /^[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]{1,9}$/u.test(normalized);
}

/** What plate search compares, so that O finds 0 and I finds 1. */
export function plateSearchKey(typed: string): string {
  return normalizePlate(typed).replace(/O/g, '0').replace(/I/g, '1');
}

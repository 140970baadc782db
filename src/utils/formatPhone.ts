import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';

/** Spaces out an E.164 number. */
export function formatPhone(e164: string): string {
  return formatIncompletePhoneNumber(e164);
}

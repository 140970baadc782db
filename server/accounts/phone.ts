import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { invalidField } from '../http/ApiError';

/** `region` is where a number without a country code is taken to be. */
export function toE164(field: string, typed: string, region = 'US'): string {
  // Numbers copied from a contacts app carry invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(
    visible,
    isSupportedCountry(region) ? region : undefined,
  );
  if (!phone?.isPossible()) {
    throw invalidField(
      field,
      'Enter the whole number, with its country code if it is from abroad',
    );
  }
  if (phone.ext) {
    throw invalidField(field, 'Enter a number that needs no extension');
  }
  return phone.number;
}

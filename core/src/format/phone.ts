import { parsePhoneNumberWithError } from 'libphonenumber-js/mobile';

/** `021 123 4567` for a New Zealand number, and `+61 412 345 678` for any other. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberWithError(e164);
  return phone.country === 'NZ' ? phone.formatNational() : phone.formatInternational();
}

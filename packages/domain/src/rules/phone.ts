import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * Returns `text` in international format ("+49 6221 123456"), or null if it is no phone number.
 * A number without a country code is German.
 */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'DE');
  return phoneNumber?.isValid() ? phoneNumber.formatInternational() : null;
}

import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

const MAX_PHONE_INPUT_LENGTH = 32;

/** Returns the E.164 form of a Ghanaian mobile number, or null for any other text. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'GH');
  return phoneNumber?.isValid() && phoneNumber.country === 'GH' ? phoneNumber.number : null;
}

/** Formats `+233241234567` as `024 123 4567`. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone, 'GH')?.formatNational() ?? phone;
}

/** Accepts any common spelling and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(MAX_PHONE_INPUT_LENGTH, { abort: true })
  .overwrite((text) => parsePhoneNumber(text) ?? text)
  .refine((text) => parsePhoneNumber(text) !== null, 'phone must be a Ghanaian mobile number');

import { parseIncompletePhoneNumber, parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core/es6';
import { z } from 'zod';
import ghanaMetadata from './ghana-metadata.json' with { type: 'json' };

// Ghana's entry of libphonenumber's mobile metadata. The other countries would add 100 KB to each app.
const METADATA: MetadataJson = { ...ghanaMetadata, country_calling_codes: { 233: ['GH'] } };

const MAX_PHONE_INPUT_LENGTH = 32;

/** Returns the E.164 form of a Ghanaian mobile number, or null for any other text. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'GH', METADATA);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats `+233241234567` as `024 123 4567`. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone, 'GH', METADATA)?.formatNational() ?? phone;
}

/** Accepts any common spelling and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(MAX_PHONE_INPUT_LENGTH, { abort: true })
  .overwrite((text) => parsePhoneNumber(text) ?? text)
  .refine((text) => parsePhoneNumber(text) !== null, 'phone must be a Ghanaian mobile number');

/** `phone` is in E.164 form. */
export function isGhanaianPhone(phone: string): boolean {
  return phone.startsWith('+233');
}

/** Checks only the form of the number, since the apps have no other country's numbering plan. */
function parseForeignNumber(text: string): string | null {
  if (/\p{L}/u.test(text)) return null;
  const phone = parseIncompletePhoneNumber(text.normalize('NFKC')).replace(/^00/, '+');
  return /^\+[1-9]\d{6,15}$/.test(phone) && !isGhanaianPhone(phone) ? phone : null;
}

function parseAnyPhoneNumber(text: string): string | null {
  return parsePhoneNumber(text) ?? parseForeignNumber(text);
}

/** Accepts a Ghanaian mobile number, or any other number that starts with its country code. */
export const internationalPhoneSchema = z
  .string()
  .max(MAX_PHONE_INPUT_LENGTH, { abort: true })
  .overwrite((text) => parseAnyPhoneNumber(text) ?? text)
  .refine(
    (text) => parseAnyPhoneNumber(text) !== null,
    'phone must be a Ghanaian mobile number, or start with a country code',
  );

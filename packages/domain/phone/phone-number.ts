import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core/es6';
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

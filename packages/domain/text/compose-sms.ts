import { formatPhoneNumber } from '../phone/phone-number.ts';
import { convertToGsm7 } from './convert-to-gsm7.ts';

const ONE_PART_SEPTET_COUNT = 160;
// Each character of the GSM 03.38 extension table is sent as two septets.
const EXTENSION_CHARACTER_PATTERN = /[\\^{}[\]~|€]/g;

export function fitsOneSmsPart(text: string): boolean {
  const gsm7Text = convertToGsm7(text);
  return gsm7Text.length + (gsm7Text.match(EXTENSION_CHARACTER_PATTERN)?.length ?? 0) <= ONE_PART_SEPTET_COUNT;
}

/** Returns `name` in GSM-7, or null if none of its letters has a GSM-7 form, as in Arabic or Chinese. */
export function convertToSmsName(name: string | null): string | null {
  const gsm7Name = convertToGsm7(name ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  return /[a-z]/i.test(gsm7Name) ? gsm7Name : null;
}

/** Identifies a person in an SMS: by `name`, or by `phone` if an SMS cannot carry the name. */
export function formatSmsName(name: string | null, phone: string): string {
  return convertToSmsName(name) ?? formatPhoneNumber(phone);
}

/** Shortens `name` from its end until the text that `composeText` builds from it fits one SMS part. */
export function composeOnePartSms(name: string, composeText: (name: string) => string): string {
  const text = composeText(name);
  if (fitsOneSmsPart(text) || name.length <= 1) return text;
  return composeOnePartSms(name.slice(0, -1).trimEnd(), composeText);
}

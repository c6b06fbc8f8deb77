import { idSchema } from '@campus-ride/domain/api/endpoint';
import { reasonSchema } from '@campus-ride/domain/corrections/schemas';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { parseCoordinates } from '@campus-ride/domain/geometry/parse-coordinates';
import { parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { nameSchema } from '@campus-ride/domain/text/text-schema';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

export function parseIdArgument(text: string): string {
  const { data: id } = idSchema.safeParse(text.trim());
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

/** Returns the start of the day in campus time. */
export function parseDateArgument(text: string): Date {
  const { data: date } = z.iso.date().safeParse(text.trim());
  if (!date) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return new Date(date);
}

/** `textSchema` is a result of `createTextSchema`. */
export function parseTextArgument(textSchema: z.ZodString, text: string): string {
  const { data: parsedText } = textSchema.safeParse(text);
  if (!parsedText) throw new InvalidArgumentError(`Expected 1 to ${textSchema.maxLength} printable characters.`);
  return parsedText;
}

export function parseNameArgument(text: string): string {
  return parseTextArgument(nameSchema, text);
}

export function parseReasonArgument(text: string): string {
  return parseTextArgument(reasonSchema, text);
}

export function parseEmailArgument(text: string): string {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) throw new InvalidArgumentError('Expected an email address.');
  return email;
}

export function parsePhoneArgument(text: string): string {
  const phone = parsePhoneNumber(text);
  if (!phone) throw new InvalidArgumentError('Expected a Ghanaian mobile number.');
  return phone;
}

/** Returns a normalised email address or an E.164 phone number. */
export function parseAccountArgument(text: string): string {
  const emailOrPhone = emailSchema.safeParse(text).data ?? parsePhoneNumber(text);
  if (!emailOrPhone) throw new InvalidArgumentError('Expected an email address or a Ghanaian mobile number.');
  return emailOrPhone;
}

/** Also accepts a user id, which is the only way to name a deleted account. */
export function parseUserArgument(text: string): string {
  return idSchema.safeParse(text.trim()).data ?? parseAccountArgument(text);
}

export function parseCoordinatesArgument(text: string): Coordinates {
  const coordinates = parseCoordinates(text);
  if (!coordinates) throw new InvalidArgumentError('Expected "latitude, longitude", such as "5.6508, -0.1869".');
  return coordinates;
}

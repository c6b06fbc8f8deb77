import { idSchema } from '@campus-ride/domain/api/endpoint';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { parsePhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MAX_NAME_LENGTH, nameSchema } from '@campus-ride/domain/text/text-schema';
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

export function parseNameArgument(text: string): string {
  const { data: name } = nameSchema.safeParse(text);
  if (!name) throw new InvalidArgumentError(`Expected 1 to ${MAX_NAME_LENGTH} characters.`);
  return name;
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

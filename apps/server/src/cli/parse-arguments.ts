import { idSchema } from '@campus-ride/domain/api/endpoint';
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

import { z } from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

/** A single line typed by a user. Runs of white space become one space. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'text must not contain control characters');
}

export const MAX_NAME_LENGTH = 60;

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

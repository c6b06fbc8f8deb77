import { z } from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

// Pasted text often carries these: zero-width spaces, direction marks and soft hyphens. Emoji need U+200D, so it stays.
const INVISIBLE_FORMATTING_PATTERN = /[\u00ad\u200b\u2060\p{Bidi_Control}]/gu;
// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** A single line typed by a user. Invisible formatting is removed, and runs of white space become one space. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(INVISIBLE_FORMATTING_PATTERN, '').replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .refine((text) => VISIBLE_CHARACTER_PATTERN.test(text), 'text must contain a visible character')
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'text must not contain control characters');
}

export const MAX_NAME_LENGTH = 60;

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

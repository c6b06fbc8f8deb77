import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { nameSchema } from '@campus-ride/domain/text/text-schema';
import type { z } from 'zod';

/** Returns a `@mantine/form` rule that shows `message` for a value that `schema` refuses. */
export function validateWith(schema: z.ZodType, message: string): (value: unknown) => string | null {
  return (value) => (schema.safeParse(value).success ? null : message);
}

export const validateName = validateWith(nameSchema, 'Enter their name.');
export const validateEmail = validateWith(emailSchema, 'Enter an email address.');
export const validatePhone = validateWith(phoneSchema, 'Enter a Ghanaian mobile number.');

import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { formatPhoneNumber, phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { MAX_NAME_LENGTH, nameSchema } from '@campus-ride/domain/text/text-schema';
import type { TextField } from '@campus-ride/ui/components/inputs/text-field';
import type { ComponentProps } from 'react';
import type { z } from 'zod';

export interface TextFieldDefinition {
  /** The schema that the server validates with. */
  schema: z.ZodString;
  invalidMessage: string;
  inputProps: ComponentProps<typeof TextField>;
}

export const EMAIL_FIELD: TextFieldDefinition = {
  schema: emailSchema,
  invalidMessage: 'Enter an email address like ama@example.edu.gh.',
  inputProps: {
    label: 'Email',
    placeholder: 'you@example.edu.gh',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export const PHONE_FIELD: TextFieldDefinition = {
  schema: phoneSchema,
  invalidMessage: 'Enter a Ghanaian mobile number, like 024 123 4567.',
  inputProps: {
    label: 'Mobile number',
    prefix: '+233',
    placeholder: '24 123 4567',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
};

export const NAME_FIELD: TextFieldDefinition = {
  schema: nameSchema,
  invalidMessage: 'Enter your name.',
  inputProps: {
    label: 'Full name',
    maxLength: MAX_NAME_LENGTH,
    autoComplete: 'name',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
};

/** Formats `+233241234567` as `24 123 4567`, which follows the prefix of `PHONE_FIELD`. */
export function formatPhoneFieldValue(phone: string): string {
  return formatPhoneNumber(phone).replace(/^0/, '');
}

import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 1024;

export const VERIFICATION_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());

export const verificationCodeSchema = z.string().length(VERIFICATION_CODE_LENGTH).regex(/^\d+$/);

export const tokenSchema = z.string().max(MAX_TOKEN_LENGTH);

export const codeSentSchema = z.object({ resendAfterSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const emailVerificationSchema = z.object({
  /** Proves the email step to the phone step. */
  signInToken: z.string(),
  /** The last two digits of a returning user's phone, or null for a new account. */
  phoneSuffix: z.string().nullable(),
});
export type EmailVerification = z.infer<typeof emailVerificationSchema>;

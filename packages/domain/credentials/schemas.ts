import { z } from 'zod';
import { idSchema } from '../api/endpoint.ts';

const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 1024;

export const VERIFICATION_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());

export const codeSubmissionSchema = z.object({
  code: z.string().length(VERIFICATION_CODE_LENGTH).regex(/^\d+$/),
  /** A code is accepted once, and again only with the same `requestId`. */
  requestId: idSchema.optional(),
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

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

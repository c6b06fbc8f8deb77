import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import {
  codeSentSchema,
  codeSubmissionSchema,
  emailSchema,
  emailVerificationSchema,
  tokenSchema,
} from '../credentials/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { profileSchema } from '../profile/schemas.ts';

/** CODE_LOCKED, CODE_RESEND_TOO_SOON and RATE_LIMITED carry `details.retryAfterSeconds`. */
export const sendEmailCodeEndpoint = {
  method: 'POST',
  url: '/api/auth/email-code',
  config: { access: 'public' },
  schema: { body: z.object({ email: emailSchema }), response: { 200: codeSentSchema } },
} as const satisfies Endpoint;

/** CODE_INCORRECT carries `details.remainingAttemptCount`. */
export const verifyEmailCodeEndpoint = {
  method: 'POST',
  url: '/api/auth/email-code/verify',
  config: { access: 'public' },
  schema: {
    body: codeSubmissionSchema.extend({ email: emailSchema }),
    response: { 200: emailVerificationSchema },
  },
} as const satisfies Endpoint;

export const sendPhoneCodeEndpoint = {
  method: 'POST',
  url: '/api/auth/phone-code',
  config: { access: 'public' },
  schema: { body: z.object({ signInToken: tokenSchema, phone: phoneSchema }), response: { 200: codeSentSchema } },
} as const satisfies Endpoint;

export const verifyPhoneCodeEndpoint = {
  method: 'POST',
  url: '/api/auth/phone-code/verify',
  config: { access: 'public' },
  schema: {
    body: codeSubmissionSchema.extend({ signInToken: tokenSchema, phone: phoneSchema }),
    response: { 200: z.object({ sessionToken: z.string(), profile: profileSchema }) },
  },
} as const satisfies Endpoint;

/**
 * `id` is the session's id, which only the holder of its token knows. The app can therefore delete the token at once
 * when it signs out offline, and revoke the session later.
 */
export const signOutEndpoint = {
  method: 'DELETE',
  url: '/api/auth/sessions/:id',
  config: { access: 'public' },
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

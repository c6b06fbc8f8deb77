import { z } from 'zod';
import { emptyResponseSchema, idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { codeSentSchema, codeSubmissionSchema, emailSchema, tokenSchema } from '../credentials/schemas.ts';
import { staffRoleSchema } from './staff.ts';

/** The code comes from `sendEmailCodeEndpoint`, which does not reveal whether an address belongs to staff. */
export const verifyStaffEmailCodeEndpoint = {
  method: 'POST',
  url: '/api/console/sign-in/email-code/verify',
  config: { access: 'public' },
  schema: {
    body: codeSubmissionSchema.extend({ email: emailSchema }),
    response: { 200: z.object({ signInToken: z.string(), phoneSuffix: z.string() }) },
  },
} as const satisfies Endpoint;

export const sendStaffPhoneCodeEndpoint = {
  method: 'POST',
  url: '/api/console/sign-in/phone-code',
  config: { access: 'public' },
  schema: { body: z.object({ signInToken: tokenSchema }), response: { 200: codeSentSchema } },
} as const satisfies Endpoint;

export const verifyStaffPhoneCodeEndpoint = {
  method: 'POST',
  url: '/api/console/sign-in/phone-code/verify',
  config: { access: 'public' },
  schema: {
    body: codeSubmissionSchema.extend({ signInToken: tokenSchema }),
    response: { 200: z.object({ sessionToken: z.string() }) },
  },
} as const satisfies Endpoint;

const staffSessionSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: staffRoleSchema,
  /** Ordered by name. */
  campuses: z.array(z.object({ id: idSchema, name: z.string() })),
  sessionExpiresAt: timestampSchema,
});
export type SignedInStaff = z.infer<typeof staffSessionSchema>;

export const getStaffSessionEndpoint = {
  method: 'GET',
  url: '/api/console/session',
  config: { access: 'dispatcher' },
  schema: { response: { 200: staffSessionSchema } },
} as const satisfies Endpoint;

export const endStaffSessionEndpoint = {
  method: 'DELETE',
  url: '/api/console/session',
  config: { access: 'dispatcher' },
  schema: { response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

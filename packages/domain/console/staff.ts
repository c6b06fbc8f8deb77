import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { emailSchema } from '../credentials/schemas.ts';
import { phoneSchema } from '../phone/phone-number.ts';
import { nameSchema } from '../text/text-schema.ts';
import { campusParamsSchema, reasonBodySchema } from './common.ts';

const MAX_STAFF_CAMPUS_COUNT = 100;

export const staffRoleSchema = z.enum(['dispatcher', 'admin']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffDetailsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema,
  role: staffRoleSchema,
  campusIds: z.array(idSchema).min(1).max(MAX_STAFF_CAMPUS_COUNT),
});
export type StaffDetails = z.infer<typeof staffDetailsSchema>;

const staffMemberSchema = staffDetailsSchema.extend({ id: idSchema });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const listStaffEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/staff',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: z.array(staffMemberSchema) } },
} as const satisfies Endpoint;

/** A repeat with the same `id` changes nothing. */
export const addStaffEndpoint = {
  method: 'POST',
  url: '/api/console/staff',
  config: { access: 'admin' },
  schema: { body: staffMemberSchema.extend(reasonBodySchema.shape), response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

export const editStaffEndpoint = {
  method: 'PUT',
  url: '/api/console/staff/:id',
  config: { access: 'admin' },
  schema: {
    params: idParamsSchema,
    body: staffDetailsSchema.extend(reasonBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const removeStaffEndpoint = {
  method: 'POST',
  url: '/api/console/staff/:id/remove',
  config: { access: 'admin' },
  schema: { params: idParamsSchema, body: reasonBodySchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

import { z } from 'zod';
import { idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { campusParamsSchema } from './common.ts';

const auditSubjectSchema = z.object({
  type: z.enum(['rider', 'driver', 'booking', 'incident', 'staff']),
  id: idSchema,
});
export type AuditSubject = z.infer<typeof auditSubjectSchema>;

/** An entry cannot be erased, so these hold no name, phone or email. A key ending in `Pesewas` is shown in cedis. */
const auditDetailsSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

const auditEntrySchema = z.object({
  id: idSchema,
  actorName: z.string(),
  actionLabel: z.string(),
  /** `label` is read from the subject's current row. */
  subject: auditSubjectSchema.extend({ label: z.string() }).nullable(),
  reason: z.string().nullable(),
  details: auditDetailsSchema,
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const auditQuerySchema = pageQuerySchema.extend({
  kind: z.enum(['all', 'changes', 'views']).default('all'),
  staffId: idSchema.optional(),
  subjectId: idSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

/** Newest first. */
export const listAuditEntriesEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/audit-entries',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    querystring: auditQuerySchema,
    response: { 200: createPageSchema(auditEntrySchema) },
  },
} as const satisfies Endpoint;

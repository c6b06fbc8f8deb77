import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/endpoint.ts';
import { createTextSchema } from '../text/text-schema.ts';

export const MAX_PROBLEM_DESCRIPTION_LENGTH = 1000;
// A reply is the body of a push, whose payload is limited to 4 KB.
export const MAX_INCIDENT_MESSAGE_LENGTH = 800;

/** A note, a reply or a resolution. */
export const incidentMessageSchema = createTextSchema(MAX_INCIDENT_MESSAGE_LENGTH);

export const problemCategorySchema = z.enum(['lostItem', 'fare', 'driver', 'safety', 'other']);
export type ProblemCategory = z.infer<typeof problemCategorySchema>;

export const problemReportSchema = z.object({
  id: idSchema,
  category: problemCategorySchema,
  description: createTextSchema(MAX_PROBLEM_DESCRIPTION_LENGTH),
});
export type ProblemReport = z.infer<typeof problemReportSchema>;

export const riderReportCategorySchema = z.enum(['behaviour', 'safety', 'damage', 'lostItem', 'other']);
export type RiderReportCategory = z.infer<typeof riderReportCategorySchema>;

/** A driver's report about a rider. */
export const riderReportSchema = problemReportSchema.extend({ category: riderReportCategorySchema });
export type RiderReport = z.infer<typeof riderReportSchema>;

/** An incident as its reporter sees it. `id` is the incident's. */
export const ownReportSchema = z.object({
  id: idSchema,
  /** The number by which staff refer to the incident. */
  sequenceNumber: z.int(),
  title: z.string(),
  description: z.string(),
  trip: z.object({ pickupName: z.string(), dropOffName: z.string() }).nullable(),
  status: z.enum(['open', 'acknowledged', 'resolved']).catch('open'),
  createdAt: timestampSchema,
  /** Oldest first. They include the message of the resolution. */
  replies: z.array(z.object({ id: z.string(), text: z.string(), createdAt: timestampSchema })),
});
export type OwnReport = z.infer<typeof ownReportSchema>;

import { z } from 'zod';
import { problemReportSchema } from '../bookings/schemas.ts';
import { createTextSchema } from '../text/text-schema.ts';

// A reply is the body of a push, whose payload is limited to 4 KB.
export const MAX_INCIDENT_MESSAGE_LENGTH = 800;

/** A note, a reply or a resolution. */
export const incidentMessageSchema = createTextSchema(MAX_INCIDENT_MESSAGE_LENGTH);

export const riderReportCategorySchema = z.enum(['behaviour', 'safety', 'damage', 'lostItem', 'other']);
export type RiderReportCategory = z.infer<typeof riderReportCategorySchema>;

/** A driver's report about a rider. */
export const riderReportSchema = problemReportSchema.extend({ category: riderReportCategorySchema });
export type RiderReport = z.infer<typeof riderReportSchema>;

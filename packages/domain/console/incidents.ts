import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { incidentMessageSchema } from '../incidents/schemas.ts';
import { campusParamsSchema } from './common.ts';
import {
  bookingSummarySchema,
  incidentSummarySchema,
  personSchema,
  timedPositionSchema,
  timelineItemSchema,
} from './records.ts';

/** The reporter's position for an SOS, and otherwise the car's. `description` names the nearest stop, if one is close. */
const lastPositionSchema = timedPositionSchema.extend({ description: z.string().nullable() }).nullable();
export type LastPosition = z.infer<typeof lastPositionSchema>;

const urgentIncidentSchema = incidentSummarySchema.extend({ lastPosition: lastPositionSchema });
export type UrgentIncident = z.infer<typeof urgentIncidentSchema>;

const incidentStatusSchema = z.object({
  /** The unresolved ones, oldest first. */
  urgentIncidents: z.array(urgentIncidentSchema),
  unresolvedCountByCampusId: z.record(idSchema, z.int()),
});
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

/** Covers all of the caller's campuses, whichever one the console shows. */
export const getIncidentStatusEndpoint = {
  method: 'GET',
  url: '/api/console/incident-status',
  config: { access: 'dispatcher' },
  schema: { response: { 200: incidentStatusSchema } },
} as const satisfies Endpoint;

const incidentQueueQuerySchema = pageQuerySchema.extend({
  state: z.enum(['unresolved', 'resolved']).default('unresolved'),
});
export type IncidentQueueQuery = z.infer<typeof incidentQueueQuerySchema>;

/** Unacknowledged urgent incidents come first, then acknowledged urgent ones, then the newest. */
export const listIncidentQueueEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/incidents',
  config: { access: 'dispatcher' },
  schema: {
    params: campusParamsSchema,
    querystring: incidentQueueQuerySchema,
    response: { 200: createPageSchema(incidentSummarySchema) },
  },
} as const satisfies Endpoint;

const incidentRecordSchema = z.object({
  incident: incidentSummarySchema,
  booking: bookingSummarySchema.nullable(),
  /** Who receives a reply or the resolution. Null if nobody does. */
  reporterName: z.string().nullable(),
  lastPosition: lastPositionSchema,
  /** Oldest first, as are `reporterTrack` and `timeline`. */
  carTrack: z.array(timedPositionSchema),
  reporterTrack: z.array(timedPositionSchema),
  timeline: z.array(timelineItemSchema),
  people: z.array(personSchema),
});
export type IncidentRecord = z.infer<typeof incidentRecordSchema>;

export const getIncidentRecordEndpoint = {
  method: 'GET',
  url: '/api/console/incidents/:id',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: incidentRecordSchema } },
} as const satisfies Endpoint;

export const acknowledgeIncidentEndpoint = {
  method: 'POST',
  url: '/api/console/incidents/:id/acknowledge',
  config: { access: 'dispatcher' },
  schema: { params: idParamsSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

/** A prompt repeat of the same message changes nothing. */
const messageAction = {
  ...acknowledgeIncidentEndpoint,
  schema: { ...acknowledgeIncidentEndpoint.schema, body: z.object({ message: incidentMessageSchema }) },
} as const;

export const addIncidentNoteEndpoint = {
  ...messageAction,
  url: '/api/console/incidents/:id/notes',
} as const satisfies Endpoint;

export const replyToIncidentEndpoint = {
  ...messageAction,
  url: '/api/console/incidents/:id/replies',
} as const satisfies Endpoint;

export const resolveIncidentEndpoint = {
  ...messageAction,
  url: '/api/console/incidents/:id/resolve',
} as const satisfies Endpoint;

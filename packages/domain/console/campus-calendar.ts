import { z } from 'zod';
import { announcementMessageSchema, announcementSchema, audienceSchema } from '../announcements/schemas.ts';
import { emptyResponseSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { coordinatesSchema } from '../geometry/coordinates.ts';
import { closureMessageSchema, closureSchema } from '../service-calendar/schemas.ts';
import { enteredTimestampSchema } from '../time/date-schemas.ts';
import { affectedBookingsSchema, campusRecordParamsSchema } from './campus-settings.ts';
import { campusParamsSchema, idempotentBodySchema, reasonBodySchema } from './common.ts';

const newClosureSchema = z.object({
  startsAt: enteredTimestampSchema,
  endsAt: enteredTimestampSchema,
  message: closureMessageSchema,
});
export type ClosureRequest = z.infer<typeof newClosureSchema>;

const newRoadClosureSchema = newClosureSchema.extend({ ends: z.tuple([coordinatesSchema, coordinatesSchema]) });

const roadClosurePreviewSchema = affectedBookingsSchema.extend({
  path: z.array(coordinatesSchema),
  lengthMeters: z.number(),
  roadNames: z.array(z.string()),
  changedBandTripCount: z.int(),
  cutOffStops: z.array(z.object({ name: z.string() })),
});
export type RoadClosurePreview = z.infer<typeof roadClosurePreviewSchema>;

const newAnnouncementSchema = z.object({
  id: idSchema,
  audience: audienceSchema,
  message: announcementMessageSchema,
  endsAt: enteredTimestampSchema,
  isPushed: z.boolean(),
});

/** Each list holds the records that have not ended. */
const campusCalendarSchema = z.object({
  closures: z.array(closureSchema),
  roadClosures: z.array(closureSchema.extend({ path: z.array(coordinatesSchema) })),
  announcements: z.array(announcementSchema.extend({ audience: audienceSchema })),
});
export type CampusCalendar = z.infer<typeof campusCalendarSchema>;

/** Succeeds without a change if the campus has no such record, so a repeat is safe. */
const removalSchema = {
  params: campusRecordParamsSchema,
  body: reasonBodySchema,
  response: { 200: emptyResponseSchema },
};

export const getCampusCalendarEndpoint = {
  method: 'GET',
  url: '/api/console/campuses/:campusId/calendar',
  config: { access: 'admin' },
  schema: { params: campusParamsSchema, response: { 200: campusCalendarSchema } },
} as const satisfies Endpoint;

/** Responds with the bookings that the closure would cancel. */
export const previewClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/closures/preview',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newClosureSchema.omit({ message: true }),
    response: { 200: affectedBookingsSchema },
  },
} as const satisfies Endpoint;

export const addClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/closures',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newClosureSchema.extend(idempotentBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const removeClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/closures/:id/remove',
  config: { access: 'admin' },
  schema: removalSchema,
} as const satisfies Endpoint;

export const previewRoadClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/road-closures/preview',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newRoadClosureSchema.omit({ message: true }),
    response: { 200: roadClosurePreviewSchema },
  },
} as const satisfies Endpoint;

export const addRoadClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/road-closures',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newRoadClosureSchema.extend(idempotentBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const endRoadClosureEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/road-closures/:id/end',
  config: { access: 'admin' },
  schema: removalSchema,
} as const satisfies Endpoint;

/** A repeat with the same `id` changes nothing. */
export const addAnnouncementEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/announcements',
  config: { access: 'admin' },
  schema: {
    params: campusParamsSchema,
    body: newAnnouncementSchema.extend(reasonBodySchema.shape),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

export const removeAnnouncementEndpoint = {
  method: 'POST',
  url: '/api/console/campuses/:campusId/announcements/:id/remove',
  config: { access: 'admin' },
  schema: removalSchema,
} as const satisfies Endpoint;

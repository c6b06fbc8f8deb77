import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { announcementSchema } from './schemas.ts';

/** The campus's current announcements for riders, newest first. */
export const listRiderAnnouncementsEndpoint = {
  method: 'GET',
  url: '/api/campuses/:id/announcements',
  schema: { params: idParamsSchema, response: { 200: z.array(announcementSchema) } },
} as const satisfies Endpoint;

/** The current announcements for drivers on the campus where the caller drives, newest first. */
export const listDriverAnnouncementsEndpoint = {
  method: 'GET',
  url: '/api/driver/announcements',
  config: { access: 'driver' },
  schema: { response: { 200: z.array(announcementSchema) } },
} as const satisfies Endpoint;

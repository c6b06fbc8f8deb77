import { z } from 'zod';
import { idParamsSchema, idSchema, type Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { ratingSchema } from './rating.ts';
import { bookingRequestSchema, bookingSchema } from './schemas.ts';
import { quoteRequestSchema, quoteResponseSchema } from './trip-schemas.ts';

/** Stores nothing. It is a POST because a pin's coordinates must not reach proxy logs. */
export const quoteTripEndpoint = {
  method: 'POST',
  url: '/api/quotes',
  schema: { body: quoteRequestSchema, response: { 200: quoteResponseSchema } },
} as const satisfies Endpoint;

/**
 * The client generates `id`, so a replay returns the first booking. FARE_CHANGED carries `details.farePesewas`, and
 * INSUFFICIENT_BALANCE carries `details.balancePesewas`.
 */
export const createBookingEndpoint = {
  method: 'POST',
  url: '/api/bookings',
  schema: { body: bookingRequestSchema, response: { 200: bookingSchema } },
} as const satisfies Endpoint;

/** Bookings in progress or scheduled, earliest pickup first. */
export const listUpcomingBookingsEndpoint = {
  method: 'GET',
  url: '/api/bookings/upcoming',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(bookingSchema) } },
} as const satisfies Endpoint;

/** Ended bookings, most recently ended first. */
export const listPastBookingsEndpoint = {
  method: 'GET',
  url: '/api/bookings/past',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(bookingSchema) } },
} as const satisfies Endpoint;

/** The last few bookings that ended in the past 12 hours, most recently ended first. */
export const listRecentBookingsEndpoint = {
  method: 'GET',
  url: '/api/bookings/recent',
  schema: { response: { 200: z.array(bookingSchema) } },
} as const satisfies Endpoint;

export const getBookingEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id',
  schema: { params: idParamsSchema, response: { 200: bookingSchema } },
} as const satisfies Endpoint;

/** It is JSON because an image element cannot send the session token. `dataUrl` is null for another driver's photo. */
export const getBookingDriverPhotoEndpoint = {
  method: 'GET',
  url: '/api/bookings/:id/driver-photo',
  schema: {
    params: idParamsSchema,
    querystring: z.object({ photoId: idSchema }),
    response: { 200: z.object({ dataUrl: z.string().nullable() }) },
  },
} as const satisfies Endpoint;

/** Fails with BOOKING_STATUS_CONFLICT after pickup. */
export const cancelBookingEndpoint = {
  method: 'POST',
  url: '/api/bookings/:id/cancel',
  schema: { params: idParamsSchema, response: { 200: bookingSchema } },
} as const satisfies Endpoint;

/** Replaces the caller's earlier rating of the same booking. */
export const rateBookingEndpoint = {
  method: 'PUT',
  url: '/api/bookings/:id/rating',
  schema: { params: idParamsSchema, body: ratingSchema, response: { 200: bookingSchema } },
} as const satisfies Endpoint;

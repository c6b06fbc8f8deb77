import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { actionReportSchema } from '../drivers/action-report.ts';
import { driverStateSchema } from './driver-state.ts';
import { dutyUpdateSchema, pickupCodeSchema, pickupEstimateRequestSchema, pickupEstimateSchema } from './schemas.ts';

/** A read. It uses POST because a pin's coordinates in a URL would reach proxy logs. */
export const estimatePickupEndpoint = {
  method: 'POST',
  url: '/api/pickup-estimates',
  schema: { body: pickupEstimateRequestSchema, response: { 200: pickupEstimateSchema } },
} as const satisfies Endpoint;

export const getDriverStateEndpoint = {
  method: 'GET',
  url: '/api/driver/state',
  config: { access: 'driver' },
  schema: { response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

/**
 * Going on duty makes the caller's session the only one that reports positions and receives offers. Going off duty with
 * waypoints remaining fails with DRIVER_HAS_ACTIVE_RIDE.
 */
export const setDutyEndpoint = {
  method: 'PUT',
  url: '/api/driver/duty',
  config: { access: 'driver' },
  schema: { body: dutyUpdateSchema, response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

/** OFFER_UNAVAILABLE when the offer has expired, was withdrawn or is no longer feasible. */
export const acceptOfferEndpoint = {
  method: 'POST',
  url: '/api/driver/offers/:id/accept',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

export const declineOfferEndpoint = {
  method: 'POST',
  url: '/api/driver/offers/:id/decline',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

/** PICKUP_TOO_FAR if the car's position is known and is not at the pickup. */
export const arriveAtPickupEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/arrive',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, body: actionReportSchema.nullish(), response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

/** A wrong code is PICKUP_CODE_INCORRECT. PICKUP_CODE_LOCKED, after five in a minute, carries `details.retryAfterSeconds`. */
export const pickUpRiderEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/pick-up',
  config: { access: 'driver' },
  schema: {
    params: idParamsSchema,
    body: z.object({ pickupCode: pickupCodeSchema }),
    response: { 200: driverStateSchema },
  },
} as const satisfies Endpoint;

/** The driver cancels an assignment before pickup, and its booking is matched again. */
export const cancelAssignmentEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/cancel',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const satisfies Endpoint;

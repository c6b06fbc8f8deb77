import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { cashChargeIdsSchema, driverStateSchema } from '../dispatch/driver-state.ts';
import { actionReportSchema } from '../drivers/action-report.ts';

// Each action names its booking and is idempotent, so an offline queue can replay it at any later time.
const driverAction = {
  method: 'POST',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const;

const dropOffReportSchema = actionReportSchema.extend({
  /**
   * The charges whose cash the driver confirmed while the drop-off was queued. They settle as paid in cash, so their
   * payers are neither debited nor asked for the cash again.
   */
  cashChargeIds: cashChargeIdsSchema.optional(),
  /** The driver confirms that the rider asked to get out here. */
  isRequestedByRider: z.boolean().optional(),
});
export type DropOffReport = z.infer<typeof dropOffReportSchema>;

/** DROP_OFF_TOO_FAR away from the destination, unless `isRequestedByRider` or `isDeferred` is set. */
export const dropOffRiderEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/drop-off',
  // Fastify validates an absent body as null.
  schema: { ...driverAction.schema, body: dropOffReportSchema.nullish() },
} as const satisfies Endpoint;

/**
 * Records each of `cashChargeIds` as paid in cash, and reverses any wallet debit for it. Other charges stay due.
 * BOOKING_STATUS_CONFLICT unless the booking is completed.
 */
export const confirmCashReceivedEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/cash-received',
  schema: { ...driverAction.schema, body: z.object({ cashChargeIds: cashChargeIdsSchema }) },
} as const satisfies Endpoint;

/**
 * NO_SHOW_TOO_EARLY before the waypoint's `noShowAllowedAt`. PICKUP_TOO_FAR or POSITION_UNKNOWN unless the car's last
 * known position is at the pickup.
 */
export const reportNoShowEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/no-show',
} as const satisfies Endpoint;

/**
 * `id` is any booking of the driver's ride, even one that has since left it. Riders aboard end their trips at no charge,
 * waiting riders are matched again, and the driver goes off duty.
 */
export const reportBreakdownEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/breakdown',
} as const satisfies Endpoint;

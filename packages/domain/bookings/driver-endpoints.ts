import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { driverStateSchema } from '../dispatch/driver-state.ts';

// Each action names its booking and is idempotent, so an offline queue can replay it at any later time.
const driverAction = {
  method: 'POST',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const;

export const dropOffRiderEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/drop-off',
} as const satisfies Endpoint;

export const confirmCashReceivedEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/cash-received',
} as const satisfies Endpoint;

/** NO_SHOW_TOO_EARLY before the waypoint's `noShowAllowedAt`. */
export const reportNoShowEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/no-show',
} as const satisfies Endpoint;

/**
 * `id` is any open booking of the driver's ride. Riders aboard end their trips at no charge, waiting riders are matched
 * again, and the driver goes off duty.
 */
export const reportBreakdownEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/breakdown',
} as const satisfies Endpoint;

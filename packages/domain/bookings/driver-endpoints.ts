import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { driverStateSchema } from '../dispatch/driver-state.ts';
import { pesewasSchema } from '../fares/schemas.ts';

// Each action names its booking and is idempotent, so an offline queue can replay it at any later time.
const driverAction = {
  method: 'POST',
  config: { access: 'driver' },
  schema: { params: idParamsSchema, response: { 200: driverStateSchema } },
} as const;

/**
 * `cashReceivedPesewas` is the cash that the driver confirmed while the drop-off was queued. The wallet charges that it
 * covers settle as cash, whatever the balance is by now. The confirmation still follows as its own request.
 */
export const dropOffRiderEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/drop-off',
  // Fastify validates an absent body as null.
  schema: { ...driverAction.schema, body: z.object({ cashReceivedPesewas: pesewasSchema.optional() }).nullish() },
} as const satisfies Endpoint;

/**
 * `amountPesewas` is the amount that the driver was shown. If a wallet fell back to cash while the driver had no signal,
 * more is due, and the collection stays open.
 */
export const confirmCashReceivedEndpoint = {
  ...driverAction,
  url: '/api/driver/bookings/:id/cash-received',
  schema: { ...driverAction.schema, body: z.object({ amountPesewas: pesewasSchema }) },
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

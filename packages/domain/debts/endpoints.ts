import { z } from 'zod';
import { type Endpoint, idParamsSchema, emptyResponseSchema } from '../api/endpoint.ts';
import { cashChargeIdsSchema } from '../dispatch/driver-state.ts';
import { debtListSchema, debtDisputeSchema } from './schemas.ts';

export const listDebtsEndpoint = {
  method: 'GET',
  url: '/api/debts',
  schema: { response: { 200: debtListSchema } },
} as const satisfies Endpoint;

/** Pays the debt from the wallet. Does nothing if the debt is closed. */
export const settleDebtEndpoint = {
  method: 'POST',
  url: '/api/debts/:id/settlement',
  schema: { params: idParamsSchema, response: { 200: debtListSchema } },
} as const satisfies Endpoint;

/** Opens an incident. Does nothing if the debt is closed or has been disputed before. */
export const disputeDebtEndpoint = {
  method: 'POST',
  url: '/api/debts/:id/dispute',
  schema: { params: idParamsSchema, body: debtDisputeSchema, response: { 200: debtListSchema } },
} as const satisfies Endpoint;

/** Makes each of `cashChargeIds` that is still due a debt. UNPAID_CASH_TOO_LATE after the day of the trip. */
export const reportUnpaidCashEndpoint = {
  method: 'POST',
  url: '/api/driver/bookings/:id/unpaid-cash',
  config: { access: 'driver' },
  schema: {
    params: idParamsSchema,
    body: z.object({ cashChargeIds: cashChargeIdsSchema }),
    response: { 200: emptyResponseSchema },
  },
} as const satisfies Endpoint;

import type { Endpoint } from '../api/endpoint.ts';
import { pageQuerySchema, createPageSchema } from '../api/pagination.ts';
import { codeSentSchema } from '../credentials/schemas.ts';
import { driverBalanceSchema, payoutSchema, payoutNumberRequestSchema } from './schemas.ts';

export const getDriverBalanceEndpoint = {
  method: 'GET',
  url: '/api/driver/balance',
  config: { access: 'driver' },
  schema: { response: { 200: driverBalanceSchema } },
} as const satisfies Endpoint;

/** Newest first. */
export const listPayoutsEndpoint = {
  method: 'GET',
  url: '/api/driver/payouts',
  config: { access: 'driver' },
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(payoutSchema) } },
} as const satisfies Endpoint;

export const sendPayoutNumberCodeEndpoint = {
  method: 'POST',
  url: '/api/driver/payout-number-code',
  config: { access: 'driver' },
  schema: { body: payoutNumberRequestSchema.pick({ phone: true }), response: { 200: codeSentSchema } },
} as const satisfies Endpoint;

/** A number that replaces another receives no payout for `PAYOUT_NUMBER_DELAY_HOURS`. */
export const setPayoutNumberEndpoint = {
  method: 'PUT',
  url: '/api/driver/payout-number',
  config: { access: 'driver' },
  schema: { body: payoutNumberRequestSchema, response: { 200: driverBalanceSchema } },
} as const satisfies Endpoint;

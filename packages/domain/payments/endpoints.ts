import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { paymentRequestSchema, paymentSchema } from './schemas.ts';

export const createPaymentEndpoint = {
  method: 'POST',
  url: '/api/payments',
  schema: { body: paymentRequestSchema, response: { 200: paymentSchema } },
} as const satisfies Endpoint;

/** Pending and declined payments, newest first. One whose amount did not match stays until the operator resolves it. */
export const listUnfinishedPaymentsEndpoint = {
  method: 'GET',
  url: '/api/payments/unfinished',
  schema: { response: { 200: z.object({ payments: z.array(paymentSchema) }) } },
} as const satisfies Endpoint;

/** Verifies a pending payment with the gateway before responding. */
export const getPaymentEndpoint = {
  method: 'GET',
  url: '/api/payments/:id',
  schema: { params: idParamsSchema, response: { 200: paymentSchema } },
} as const satisfies Endpoint;

/** The gateway cannot withdraw a charge, so one that the payer approves afterwards is still credited. */
export const cancelPaymentEndpoint = {
  method: 'POST',
  url: '/api/payments/:id/cancel',
  schema: { params: idParamsSchema, response: { 200: paymentSchema } },
} as const satisfies Endpoint;

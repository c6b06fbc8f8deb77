import { z } from 'zod';
import { idParamsSchema, type Endpoint } from '../api/endpoint.ts';
import { paymentRequestSchema, paymentSchema } from './schemas.ts';

export const createPaymentEndpoint = {
  method: 'POST',
  url: '/api/payments',
  schema: { body: paymentRequestSchema, response: { 200: paymentSchema } },
} as const satisfies Endpoint;

export const listPendingPaymentsEndpoint = {
  method: 'GET',
  url: '/api/payments/pending',
  schema: { response: { 200: z.object({ payments: z.array(paymentSchema) }) } },
} as const satisfies Endpoint;

/** Verifies a pending payment with the gateway before responding. */
export const getPaymentEndpoint = {
  method: 'GET',
  url: '/api/payments/:id',
  schema: { params: idParamsSchema, response: { 200: paymentSchema } },
} as const satisfies Endpoint;

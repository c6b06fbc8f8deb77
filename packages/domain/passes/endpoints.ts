import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from '../api/endpoint.ts';
import { passProductSchema, passPurchaseSchema, passSchema } from './schemas.ts';

/** The products on sale at the user's campus. */
export const listPassProductsEndpoint = {
  method: 'GET',
  url: '/api/pass-products',
  schema: { response: { 200: z.object({ products: z.array(passProductSchema) }) } },
} as const satisfies Endpoint;

/** The user's active passes and bundles at every campus, oldest first. */
export const listPassesEndpoint = {
  method: 'GET',
  url: '/api/passes',
  schema: { response: { 200: z.object({ passes: z.array(passSchema) }) } },
} as const satisfies Endpoint;

/** Pays from the wallet balance. `createPaymentEndpoint` pays by mobile money. */
export const purchasePassEndpoint = {
  method: 'POST',
  url: '/api/passes',
  schema: { body: passPurchaseSchema, response: { 200: emptyResponseSchema } },
} as const satisfies Endpoint;

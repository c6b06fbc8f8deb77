import type { Endpoint } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/pagination.ts';
import { walletSchema, walletTransactionSchema } from './schemas.ts';

export const getWalletEndpoint = {
  method: 'GET',
  url: '/api/wallet',
  schema: { response: { 200: walletSchema } },
} as const satisfies Endpoint;

/** Newest first. */
export const listWalletTransactionsEndpoint = {
  method: 'GET',
  url: '/api/wallet/transactions',
  schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(walletTransactionSchema) } },
} as const satisfies Endpoint;

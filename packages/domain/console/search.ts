import { z } from 'zod';
import { idSchema, timestampSchema, type Endpoint } from '../api/endpoint.ts';
import { createTextSchema } from '../text/text-schema.ts';
import { bookingSummarySchema } from './records.ts';
import { accountSummarySchema } from './riders.ts';

const MAX_QUERY_LENGTH = 254;

export const MAX_SEARCH_RESULT_COUNT = 20;

export const searchQuerySchema = createTextSchema(MAX_QUERY_LENGTH);

/** Each list holds at most `MAX_SEARCH_RESULT_COUNT` items. */
const searchResultsSchema = z.object({
  accounts: z.array(accountSummarySchema),
  /** The bookings that match, and the recent ones of the matching account if there is only one. */
  bookings: z.array(bookingSummarySchema),
  payments: z.array(
    z.object({
      supportReference: z.string(),
      userId: idSchema,
      payerName: z.string().nullable(),
      amountPesewas: z.int(),
      createdAt: timestampSchema,
    }),
  ),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** Searches all of the caller's campuses by name, phone, email, plate or support reference. */
export const searchRecordsEndpoint = {
  method: 'GET',
  url: '/api/console/search',
  config: { access: 'dispatcher' },
  schema: { querystring: z.object({ query: searchQuerySchema }), response: { 200: searchResultsSchema } },
} as const satisfies Endpoint;

import { z } from 'zod';
import type { Endpoint } from '../api/endpoint.ts';

/** Returns a short-lived path on the server, from which a browser downloads the caller's data without a session. */
export const createDataExportLinkEndpoint = {
  method: 'POST',
  url: '/api/profile/data-export-link',
  schema: { response: { 200: z.object({ path: z.string() }) } },
} as const satisfies Endpoint;

import { z } from 'zod';

export const sessionClaimsSchema = z.object({ sub: z.uuid(), sid: z.uuid() });

/** Reads the `sid` claim of the JWT `sessionToken`, without verifying its signature. */
export function readSessionId(sessionToken: string): string {
  const [, payload = ''] = sessionToken.split('.');
  const json = String.fromCharCode(...z.util.base64urlToUint8Array(payload));
  return sessionClaimsSchema.parse(JSON.parse(json)).sid;
}

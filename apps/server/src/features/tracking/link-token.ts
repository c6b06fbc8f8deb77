import { randomBytes } from 'node:crypto';
import { z } from 'zod';

const TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, because messaging apps cut a trailing `-` or `_` off a link. */
export function generateLinkToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** Ignores case, and punctuation that was copied with the link. */
export const linkParamsSchema = z.object({
  token: z
    .string()
    .toLowerCase()
    .overwrite((token) => token.replace(/[^a-z\d]/g, '')),
});

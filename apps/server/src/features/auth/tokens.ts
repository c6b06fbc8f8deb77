import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

const ALGORITHM = 'HS256';

// Every request verifies a token, and creating a verifier costs more than running it.
const verifiersBySecret = new LRUCache<string, (token: string) => unknown>({
  max: 1,
  memoMethod: (secret): ((token: string) => unknown) => createVerifier({ key: secret, algorithms: [ALGORITHM] }),
});

export function signToken(secret: string, claims: Record<string, string>): string {
  return createSigner({ key: secret, algorithm: ALGORITHM, noTimestamp: true })(claims);
}

/** Returns null unless the signature is valid and the claims match `claimsSchema`. */
export function verifyToken<Claims>(secret: string, token: string, claimsSchema: z.ZodType<Claims>): Claims | null {
  try {
    const claims = verifiersBySecret.memo(secret)(token);
    return claimsSchema.safeParse(claims).data ?? null;
  } catch (error) {
    if (error instanceof TokenError) return null;
    throw error;
  }
}

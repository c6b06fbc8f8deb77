import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { signToken, verifyToken } from './tokens.ts';

const SIGN_IN_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

// The JWT library checks `exp` against the system time rather than `Clock`, hence a separate claim.
const signInClaimsSchema = z.object({ aud: z.literal('sign-in'), email: z.string(), expiresAt: z.coerce.date() });

export function createSignInToken({ config, clock }: AppContext, email: string): string {
  const expiresAt = addMilliseconds(clock.now(), SIGN_IN_TOKEN_LIFETIME_MS);
  return signToken(config.secret, { aud: 'sign-in', email, expiresAt: expiresAt.toISOString() });
}

export function getVerifiedEmail({ config, clock }: AppContext, signInToken: string): string {
  const claims = verifyToken(config.secret, signInToken, signInClaimsSchema);
  if (!claims || claims.expiresAt <= clock.now()) {
    throw new ApiError('SIGN_IN_EXPIRED', 'signInToken is invalid or expired');
  }
  return claims.email;
}

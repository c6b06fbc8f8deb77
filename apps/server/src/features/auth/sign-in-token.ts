import { ApiError } from '@campus-ride/domain/api/api-error';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { signToken, verifyToken } from './tokens.ts';

const SIGN_IN_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

// The JWT library checks `exp` against the system time rather than `Clock`, hence a separate claim.
const signInClaimsSchema = z.object({ aud: z.string(), email: z.string(), expiresAt: z.coerce.date() });

/** A token continues only the sign-in that issued it: the apps' or the console's. */
type Audience = 'sign-in' | 'console-sign-in';

export function createSignInToken(
  { config, clock }: AppContext,
  email: string,
  audience: Audience = 'sign-in',
): string {
  const expiresAt = addMilliseconds(clock.now(), SIGN_IN_TOKEN_LIFETIME_MS);
  return signToken(config.secret, { aud: audience, email, expiresAt: expiresAt.toISOString() });
}

export function getVerifiedEmail(
  { config, clock }: AppContext,
  signInToken: string,
  audience: Audience = 'sign-in',
): string {
  const claims = verifyToken(config.secret, signInToken, signInClaimsSchema);
  if (claims?.aud !== audience || claims.expiresAt <= clock.now()) {
    throw new ApiError('SIGN_IN_EXPIRED', 'signInToken is invalid or expired');
  }
  return claims.email;
}

import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';

const CREDENTIAL_LIFETIME_MS = 15 * MINUTE_MS;

export function grantRelayAccess({ voiceRelay, clock }: AppContext, userId: string): IceConfiguration {
  const expiresAt = addMilliseconds(clock.now(), CREDENTIAL_LIFETIME_MS);
  return voiceRelay.createIceConfiguration({ participantId: userId, expiresAt });
}

import { createHmac } from 'node:crypto';
import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { VoiceRelay } from '../features/calls/voice-relay.ts';

interface CoturnOptions {
  /** `turn:` and `turns:` URLs. */
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
}

/** Issues the time-limited credentials of coturn's `use-auth-secret` mechanism. */
export function createCoturnVoiceRelay({ urls, secret }: CoturnOptions): VoiceRelay {
  return {
    createIceConfiguration({ participantId, expiresAt }): IceConfiguration {
      const username = `${Math.floor(expiresAt.getTime() / SECOND_MS)}:${participantId}`;
      const credential = createHmac('sha1', secret).update(username).digest('base64');
      return { iceServers: [{ urls, username, credential }], iceTransportPolicy: 'relay' };
    },
  };
}

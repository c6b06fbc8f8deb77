import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import type { VoiceRelay } from '@campus-ride/server/features/calls/voice-relay';

/** Allows a direct connection, so calls work on one network without coturn. */
export class FakeVoiceRelay implements VoiceRelay {
  createIceConfiguration(): IceConfiguration {
    return { iceServers: [], iceTransportPolicy: 'all' };
  }
}

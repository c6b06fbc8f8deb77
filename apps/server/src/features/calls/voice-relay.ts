import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';

interface RelayGrant {
  /** The relay applies its allocation quota to this id. */
  participantId: string;
  expiresAt: Date;
}

export interface VoiceRelay {
  createIceConfiguration(grant: RelayGrant): IceConfiguration;
}

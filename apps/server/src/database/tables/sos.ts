import type { SosActorType, SosDetails, SosPosition } from '@campus-ride/domain/sos/schemas';
import type { GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

interface SosEventsTable {
  id: string;
  sequenceNumber: GeneratedAlways<string>;
  actorType: SosActorType;
  actorId: string;
  campusId: string;
  bookingId: string | null;
  position: JSONColumnType<SosPosition | null, string | null, string | null>;
  details: JSONColumnType<SosDetails>;
  contactName: string | null;
  contactPhone: string | null;
  /** The SMS to the trusted contact. */
  contactSmsId: string | null;
  /** Null only after the actor's account is deleted. */
  linkToken: string | null;
  wasComposerOpened: boolean;
  triggeredAt: Date;
  markedSafeAt: Date | null;
}
export type SosEventRow = Selectable<SosEventsTable>;

export interface SosTables {
  sosEvents: SosEventsTable;
}

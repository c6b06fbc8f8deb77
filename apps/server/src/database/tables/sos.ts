import type { SosActorType, SosDetails, SosPosition } from '@campus-ride/domain/sos/schemas';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

export interface StoredSosPosition extends SosPosition {
  /** Absent from a position that the actor's device reported. */
  isFromCar?: boolean;
}

/** One press of the SOS button. */
interface SosEventsTable {
  id: string;
  sequenceNumber: GeneratedAlways<string>;
  actorType: SosActorType;
  actorId: string;
  campusId: string;
  incidentId: string;
  bookingId: string | null;
  position: JSONColumnType<StoredSosPosition | null, string | null, string | null>;
  details: JSONColumnType<SosDetails>;
  contactName: string | null;
  contactPhone: string | null;
  /**
   * The SMS with the link, which the presses of one minute share. While this event's is deferred, it is that of an
   * earlier press, if the contact has one.
   */
  contactSmsId: string | null;
  isContactSmsDeferred: Generated<boolean>;
  /** The SMS that tells the contact "I'm safe". */
  safeSmsId: string | null;
  /** Null only after the actor's account is deleted. */
  linkToken: string | null;
  wasComposerOpened: boolean;
  /** By the device's clock. */
  triggeredAt: Date;
  receivedAt: Date;
  markedSafeAt: Date | null;
}
export type SosEventRow = Selectable<SosEventsTable>;

export interface SosTables {
  sosEvents: SosEventsTable;
}

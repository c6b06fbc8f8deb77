import type { IncidentKind } from '@campus-ride/domain/incidents/incident-kinds';
import type { ReportCategory } from '@campus-ride/domain/incidents/report-category-labels';
import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

interface OnCallContactsTable {
  campusId: string;
  sequenceNumber: number;
  name: string;
  phone: string;
}

interface IncidentsTable {
  id: Generated<string>;
  /** The number by which staff refer to the incident. */
  sequenceNumber: GeneratedAlways<number>;
  campusId: string;
  kind: IncidentKind;
  /** Identifies the cause within `kind`, so that one cause opens one incident. */
  sourceId: string;
  isUrgent: boolean;
  status: Generated<'open' | 'acknowledged' | 'resolved'>;
  summary: string;
  /** The user who receives the replies and the resolution. */
  reporterId: string | null;
  bookingId: string | null;
  trip: JSONColumnType<SosDetails['trip'], string | null, string | null>;
  /** True until the booking has ended and its last positions have been copied. */
  isRecordingRide: Generated<boolean>;
  createdAt: Date;
  /** The start of the latest escalation. */
  escalationStartAt: Date | null;
  /** When the reporter of an SOS said that they are safe. A new press clears it. */
  markedSafeAt: Date | null;
  acknowledgedAt: Date | null;
  resolvedAt: Date | null;
}
export type IncidentRow = Selectable<IncidentsTable>;

/** A copy of each identity, which outlives the deletion of the account. */
interface IncidentPeopleTable {
  incidentId: string;
  /** A `booker` is not in the car: they booked for the `guest`. */
  role: 'rider' | 'booker' | 'guest' | 'driver' | 'trustedContact';
  phone: string;
  name: string | null;
  userId: string | null;
  vehicle: string | null;
  plate: string | null;
  sequenceNumber: GeneratedAlways<string>;
}
export type IncidentPersonRow = Selectable<IncidentPeopleTable>;

interface IncidentPositionsTable {
  incidentId: string;
  source: 'car' | 'reporter';
  recordedAt: Date;
  lat: number;
  lng: number;
}
export type IncidentPositionRow = Selectable<IncidentPositionsTable>;

/** The timeline. Only a `reply` and the message of `resolved` reach the reporter. */
interface IncidentEventsTable {
  id: GeneratedAlways<string>;
  incidentId: string;
  type: 'opened' | 'updated' | 'sms' | 'acknowledged' | 'note' | 'reply' | 'resolved';
  /** The staff member who acted. */
  staffName: string | null;
  /** Set for an `sms` event, as is `smsId`. */
  recipientName: string | null;
  message: string | null;
  smsId: string | null;
  createdAt: Date;
}
export type IncidentEventRow = Selectable<IncidentEventsTable>;

/** A step that has not run yet. Its job deletes the row, so a job that runs twice acts once. */
interface EscalationStepsTable {
  id: Generated<string>;
  incidentId: string;
  /** The start of the escalation that the step belongs to. */
  startAt: Date;
  stepIndex: number;
}
export type EscalationStepRow = Selectable<EscalationStepsTable>;

/** An on-call contact who was sent the link to the staff page. Resolution deletes the row. */
interface IncidentRecipientsTable {
  incidentId: string;
  phone: string;
  name: string;
  token: string;
  lastSmsId: string | null;
}
export type IncidentRecipientRow = Selectable<IncidentRecipientsTable>;

/** Erased with the reporter's account. Its incident keeps a copy. */
interface ProblemReportsTable {
  id: string;
  bookingId: string;
  userId: string;
  reporterRole: 'rider' | 'driver';
  category: ReportCategory;
  description: string;
  createdAt: Date;
}
export type ProblemReportRow = Selectable<ProblemReportsTable>;

export interface IncidentTables {
  problemReports: ProblemReportsTable;
  onCallContacts: OnCallContactsTable;
  incidents: IncidentsTable;
  incidentPeople: IncidentPeopleTable;
  incidentPositions: IncidentPositionsTable;
  incidentEvents: IncidentEventsTable;
  escalationSteps: EscalationStepsTable;
  incidentRecipients: IncidentRecipientsTable;
}

import { INCIDENT_KINDS } from '@campus-ride/domain/incidents/incident-kinds';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import type { IncidentMessage } from '../../database/tables/messages.ts';
import type { SmsStatus } from '../../database/tables/sms.ts';
import type { TimelineEntry } from '../incident-records/incident-timeline.ts';

const ROLE_LABELS: Record<IncidentPersonRow['role'], string> = {
  rider: 'Rider',
  booker: 'Booked the ride',
  guest: 'Guest passenger',
  driver: 'Driver',
  trustedContact: 'Trusted contact',
};

const SMS_STATUS_LABELS: Record<SmsStatus, string> = {
  queued: 'Sending a text to',
  sent: 'Text sent to',
  delivered: 'Text delivered to',
  failed: 'Text not delivered to',
};

/** For example `SOS from Ama Owusu`. */
export function formatIncidentTitle(
  { kind }: IncidentRow,
  reporter: Pick<IncidentPersonRow, 'name' | 'phone'> | undefined,
): string {
  const { title } = INCIDENT_KINDS[kind];
  return reporter ? `${title} from ${reporter.name ?? formatPhoneNumber(reporter.phone)}` : title;
}

/** For example `Driver · AS 4821-24 · White Toyota Vitz`. */
export function describePerson({
  role,
  vehicle,
  plate,
}: Pick<IncidentPersonRow, 'role'> & Partial<IncidentPersonRow>): string {
  return [ROLE_LABELS[role], plate, vehicle].filter(Boolean).join(' · ');
}

export function describeTimelineEntry(entry: TimelineEntry): { title: string; detail: string | null } {
  const { type, staffName, recipientName, message, smsStatus } = entry;
  switch (type) {
    case 'opened':
      return { title: 'Incident opened', detail: null };
    case 'updated':
      return { title: message ?? 'Updated', detail: null };
    case 'sms':
      return { title: `${SMS_STATUS_LABELS[smsStatus ?? 'sent']} ${recipientName}`, detail: null };
    case 'acknowledged':
      return { title: `${staffName} acknowledged`, detail: null };
    case 'note':
      return { title: `Note from ${staffName}`, detail: message };
    case 'reply':
      return { title: `${staffName} replied`, detail: message };
    case 'resolved':
      return { title: staffName === null ? 'Resolved' : `${staffName} resolved it`, detail: message };
  }
}

/** For example `Ama Owusu (rider)`. */
export function formatMessageSender({ kind, senderName, senderRole }: IncidentMessage): string {
  return `${senderName ?? 'No name'} (${kind === 'pickupNote' ? 'pickup note' : senderRole})`;
}

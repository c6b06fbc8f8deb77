import { INCIDENT_KINDS } from '@campus-ride/domain/incidents/incident-kinds';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { buildMapUrl } from '@campus-ride/domain/sos/describe-position';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { CoreContext } from '../context.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { getIncidentByNumber } from '../features/incident-records/queries.ts';
import {
  describePerson,
  describeTimelineEntry,
  formatIncidentTitle,
  formatMessageSender,
} from '../features/incidents/describe-incident.ts';
import { getIncidentDetails, listIncidents } from '../features/incidents/queries.ts';
import { getCliActor } from './cli-request.ts';
import { formatTable } from './format-table.ts';

export async function printIncidentList(
  { database, clock }: CoreContext,
  { campus: slug, since }: { campus?: string; since?: Date },
): Promise<void> {
  const campus = slug === undefined ? undefined : await getCampusBySlug(database, slug);
  const rows = (await listIncidents(database, { campusId: campus?.id, since })).map((incident) => [
    incident.sequenceNumber,
    formatDayAndTime(incident.createdAt, clock.now()),
    incident.campusSlug,
    INCIDENT_KINDS[incident.kind].title,
    incident.isUrgent ? `${incident.status}, urgent` : incident.status,
    incident.summary,
  ]);
  console.log(formatTable(['Number', 'Opened', 'Campus', 'Kind', 'Status', 'Summary'], rows));
}

export async function printIncident(context: CoreContext, incidentNumber: number): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const incident = await getIncidentByNumber(database, incidentNumber);
  await recordAuditView(context, getCliActor(), { type: 'incident', id: incident.id }, incident.campusId);
  const { reporter, people, timeline, messages, lastPosition } = await getIncidentDetails(database, incident);
  const { status, summary, bookingId, trip } = incident;

  const factRows = [
    ['Status', status],
    ['Summary', summary],
    ['Booking', bookingId],
    ['Trip', trip && `${trip.pickupName} to ${trip.dropOffName}`],
    [
      'Last position',
      lastPosition && `${buildMapUrl(lastPosition)} (${formatDayAndTime(lastPosition.recordedAt, now)})`,
    ],
  ];
  const personRows = people.map((person) => [person.name, formatPhoneNumber(person.phone), describePerson(person)]);
  const timelineRows = timeline.map((entry) => {
    const { title, detail } = describeTimelineEntry(entry);
    return [formatDayAndTime(entry.createdAt, now), title, detail];
  });
  const messageRows = messages.map((message) => [
    formatDayAndTime(message.writtenAt, now),
    formatMessageSender(message),
    message.text,
  ]);

  console.log(formatTable([`Incident ${incidentNumber}`, formatIncidentTitle(incident, reporter)], factRows));
  console.log(formatTable(['Name', 'Phone', 'Role'], personRows));
  console.log(formatTable(['Time', 'Event', 'Message'], timelineRows));
  if (messages.length > 0) console.log(formatTable(['Time', 'Sender', 'Ride message'], messageRows));
}

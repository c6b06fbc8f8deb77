import { ApiError } from '@campus-ride/domain/api/api-error';
import type { IncidentRecord } from '@campus-ride/domain/console/incidents';
import type { Person, TimelineItem } from '@campus-ride/domain/console/records';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Database } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import { getBooking } from '../booking-records/queries.ts';
import { buildScopeFilter, type CampusScope } from '../campuses/campus-scope.ts';
import type { TimelineEntry } from '../incident-records/incident-timeline.ts';
import { describePerson, describeTimelineEntry, formatMessageSender } from '../incidents/describe-incident.ts';
import { findReachableReporter } from '../incidents/notify-reporter.ts';
import { getIncidentDetails } from '../incidents/queries.ts';
import { getBookingSummary } from './booking-summaries.ts';
import { listTripTimeline } from './booking-timeline.ts';
import { findLastPositionView } from './get-incident-status.ts';
import { buildIncidentSummary, selectIncidentSummaries } from './incident-summaries.ts';
import { buildPositionView, buildTimelineItem, sortTimeline } from './record-views.ts';

function buildPerson(person: IncidentPersonRow): Person {
  const { name, phone, role, userId } = person;
  const type = role === 'driver' ? 'driver' : 'rider';
  return {
    name: name ?? formatPhoneNumber(phone),
    description: describePerson(person),
    phone,
    account: userId ? { type, id: userId } : null,
  };
}

function classifySeverity({ isUrgent }: IncidentRow, { type, smsStatus }: TimelineEntry): TimelineItem['severity'] {
  if (smsStatus === 'failed' || (type === 'opened' && isUrgent)) return 'critical';
  return smsStatus === 'queued' || type === 'opened' || type === 'updated' ? 'warning' : 'normal';
}

export async function getIncidentRecord(
  database: Database,
  incidentId: string,
  scope: CampusScope,
): Promise<IncidentRecord> {
  const incident = await selectIncidentSummaries(database)
    .where('id', '=', incidentId)
    .where(buildScopeFilter(scope, 'campusId'))
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `incident ${incidentId} does not exist`));
  const { people, timeline, messages, carTrack, reporterTrack } = await getIncidentDetails(database, incident);
  const booking = incident.bookingId ? await getBooking(database, incident.bookingId) : null;
  const reporter = await findReachableReporter(database, incident);
  const incidentItems = timeline.map((entry) =>
    buildTimelineItem(entry.createdAt, {
      ...describeTimelineEntry(entry),
      severity: classifySeverity(incident, entry),
    }),
  );
  const messageItems = messages.map((message) =>
    buildTimelineItem(message.writtenAt, {
      title: `Message from ${formatMessageSender(message)}`,
      detail: message.text,
    }),
  );

  return {
    incident: buildIncidentSummary(incident),
    booking: booking && (await getBookingSummary(database, booking)),
    reporterName: reporter ? buildPerson(reporter).name : null,
    lastPosition: await findLastPositionView(database, incident),
    carTrack: carTrack.map(buildPositionView),
    reporterTrack: reporterTrack.map(buildPositionView),
    timeline: sortTimeline([
      ...(booking ? await listTripTimeline(database, booking) : []),
      ...messageItems,
      ...incidentItems,
    ]),
    people: people.map(buildPerson),
  };
}

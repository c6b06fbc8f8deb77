import type { Database } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import type { IncidentMessage } from '../../database/tables/messages.ts';
import { getBooking } from '../booking-records/queries.ts';
import { listIncidentMessages } from '../incident-records/incident-messages.ts';
import { listIncidentPositions, type TimedPosition } from '../incident-records/incident-positions.ts';
import { listTimelineEntries, type TimelineEntry } from '../incident-records/incident-timeline.ts';
import { findIncidentReporter, listIncidentPeople } from '../incident-records/queries.ts';
import { listCarPositions } from '../incident-records/record-incident-ride.ts';
import { findOpenSosPosition } from '../incident-records/sos-position.ts';

interface IncidentFilter {
  campusId?: string;
  /** Without it, only unresolved incidents are listed. */
  since?: Date;
}

interface IncidentTracks {
  /** Oldest first, as is `reporterTrack`. */
  carTrack: TimedPosition[];
  reporterTrack: TimedPosition[];
  lastPosition: TimedPosition | null;
}

export interface IncidentDetails extends IncidentTracks {
  incident: IncidentRow;
  reporter: IncidentPersonRow | undefined;
  people: IncidentPersonRow[];
  timeline: TimelineEntry[];
  messages: IncidentMessage[];
}

/** Unacknowledged urgent incidents come first, then the newest. */
export function listIncidents(
  database: Database,
  { campusId, since }: IncidentFilter,
): Promise<(IncidentRow & { campusSlug: string })[]> {
  let query = database
    .selectFrom('incidents')
    .innerJoin('campuses', 'campuses.id', 'incidents.campusId')
    .selectAll('incidents')
    .select('campuses.slug as campusSlug')
    .orderBy((builder) => builder('isUrgent', '=', true).and('status', '=', 'open'), 'desc')
    .orderBy('sequenceNumber', 'desc');
  query = since ? query.where('incidents.createdAt', '>=', since) : query.where('status', '<>', 'resolved');
  return (campusId ? query.where('campusId', '=', campusId) : query).execute();
}

/** The copy is made once a minute, so the newest positions of an open booking are read from its ride. */
async function listCarTrack(database: Database, incident: IncidentRow): Promise<TimedPosition[]> {
  const copiedPositions = await listIncidentPositions(database, incident.id, 'car');
  if (!incident.isRecordingRide || incident.bookingId === null) return copiedPositions;

  const livePositions = await listCarPositions(database, await getBooking(database, incident.bookingId));
  const positionByTime = new Map(
    [...copiedPositions, ...livePositions].map((position) => [position.recordedAt.getTime(), position]),
  );
  return [...positionByTime.values()].sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime());
}

/** The last position of the reporter of an SOS, who may not be in the car. For other kinds, that of the car. */
export async function findLastPosition(database: Database, incident: IncidentRow): Promise<TimedPosition | null> {
  if (incident.kind !== 'sos') return (await listCarTrack(database, incident)).at(-1) ?? null;

  // The reporter's track grows only while their device reports, but their car may move on after that.
  const openPosition = incident.status === 'resolved' ? null : await findOpenSosPosition(database, incident.id);
  return openPosition ?? (await listIncidentPositions(database, incident.id, 'reporter')).at(-1) ?? null;
}

export async function getIncidentDetails(database: Database, incident: IncidentRow): Promise<IncidentDetails> {
  return {
    incident,
    carTrack: await listCarTrack(database, incident),
    reporterTrack: await listIncidentPositions(database, incident.id, 'reporter'),
    lastPosition: await findLastPosition(database, incident),
    reporter: await findIncidentReporter(database, incident),
    people: await listIncidentPeople(database, incident.id),
    timeline: await listTimelineEntries(database, incident.id),
    messages: await listIncidentMessages(database, incident),
  };
}

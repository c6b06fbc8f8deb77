import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { buildMapUrl, describePosition } from '@campus-ride/domain/sos/describe-position';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import { formatDayAndTime, formatTime } from '@campus-ride/domain/time/campus-time';
import type { CoreContext } from '../../context.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { getIncident } from '../incident-records/queries.ts';
import { buildMapView, type MapMarker, type MapView } from '../tracking/map-view.ts';
import type { RideDetailsView } from '../tracking/tracking-page.ts';
import { describePerson, describeTimelineEntry, formatIncidentTitle } from './describe-incident.ts';
import { getIncidentDetails, type IncidentDetails } from './queries.ts';

/** The values of the `incident` template. */
interface StaffPage extends Pick<RideDetailsView, 'trip'> {
  title: string;
  subtitle: string;
  summary: string | null;
  /** Who has acknowledged the incident, or null while it is open. */
  staffName: string | null;
  markedSafeTime: string | null;
  map: MapView | null;
  location: { name: string | null; time: string; mapUrl: string } | null;
  people: { name: string; description: string; phone: string; formattedPhone: string }[];
  timeline: { time: string; title: string; detail: string | null }[];
  emergencyNumber: string;
}

function buildIncidentMap(campus: Campus, { carTrack, reporterTrack }: IncidentDetails): MapView | null {
  const markers = [
    ...carTrack.slice(-1).map(({ lat, lng }): MapMarker => ({ lat, lng, kind: 'car', headingDegrees: 0 })),
    ...reporterTrack.slice(-1).map(({ lat, lng }): MapMarker => ({ lat, lng, kind: 'sos' })),
  ];
  return markers.length > 0 ? buildMapView(campus, markers, carTrack) : null;
}

export async function getStaffPage({ database, clock }: CoreContext, incidentId: string): Promise<StaffPage> {
  const now = clock.now();
  const details = await getIncidentDetails(database, await getIncident(database, incidentId));
  const { incident, reporter, people, timeline, lastPosition } = details;
  const campus = await getCampus(database, incident.campusId);
  const acknowledgement = incident.acknowledgedAt && timeline.findLast(({ type }) => type === 'acknowledged');

  return {
    title: formatIncidentTitle(incident, reporter),
    subtitle: `${formatDayAndTime(incident.createdAt, now)} · Incident ${incident.sequenceNumber}`,
    // The summary of an SOS would repeat the title.
    summary: incident.kind === 'sos' ? null : incident.summary,
    staffName: acknowledgement?.staffName ?? null,
    markedSafeTime: incident.markedSafeAt && formatDayAndTime(incident.markedSafeAt, now),
    map: buildIncidentMap(campus, details),
    location: lastPosition && {
      name: describePosition(campus.stops, lastPosition),
      time: formatDayAndTime(lastPosition.recordedAt, now),
      mapUrl: buildMapUrl(lastPosition),
    },
    trip: incident.trip,
    people: people.map((person) => ({
      name: person.name ?? 'No name',
      description: describePerson(person),
      phone: person.phone,
      formattedPhone: formatPhoneNumber(person.phone),
    })),
    timeline: timeline.map((entry) => ({ time: formatTime(entry.createdAt), ...describeTimelineEntry(entry) })),
    emergencyNumber: EMERGENCY_NUMBER,
  };
}

import { INCIDENT_KINDS } from '@campus-ride/domain/incidents/incident-kinds';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { describePosition } from '@campus-ride/domain/sos/describe-position';
import { listSosDetailLines } from '@campus-ride/domain/sos/sos-sms';
import { composeOnePartSms, convertToSmsName } from '@campus-ride/domain/text/compose-sms';
import type { Database } from '../../database/schema.ts';
import type { IncidentPersonRow, IncidentRow } from '../../database/tables/incidents.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { getIncidentDetails } from './queries.ts';

// A report can have 1,000 characters. The staff page shows it whole.
const MAX_SUMMARY_LENGTH = 200;

/** One SMS part, because the gateway reports the delivery of a message's first part only. */
export function composeLinkSms(incident: IncidentRow, reporter: IncidentPersonRow | undefined, url: string): string {
  const { title } = INCIDENT_KINDS[incident.kind];
  if (!reporter) return `Campus Ride: ${title}. ${url}`;

  const identity = `${reporter.role}, ${formatPhoneNumber(reporter.phone)}`;
  const ending = `${incident.markedSafeAt ? ', now marked safe' : ''}. ${url}`;
  const reporterName = convertToSmsName(reporter.name);
  if (reporterName === null) return `Campus Ride: ${title} from a ${identity}${ending}`;
  return composeOnePartSms(reporterName, (name) => `Campus Ride: ${title} from ${name} (${identity})${ending}`);
}

/** For a recipient who has no data to open the link with. */
export async function composeDetailsSms(database: Database, incident: IncidentRow): Promise<string> {
  const { sequenceNumber, summary, campusId, trip } = incident;
  const { stops } = await getCampus(database, campusId);
  const { lastPosition: position, people } = await getIncidentDetails(database, incident);
  const driver = people.findLast(({ role }) => role === 'driver');
  const car =
    driver?.vehicle && driver.plate
      ? { driverName: driver.name ?? '', vehicle: driver.vehicle, plate: driver.plate }
      : null;

  const locationName = position && describePosition(stops, position);
  const shortSummary = summary.length > MAX_SUMMARY_LENGTH ? `${summary.slice(0, MAX_SUMMARY_LENGTH)}...` : summary;
  return [
    `Incident ${sequenceNumber}: ${shortSummary}`,
    ...listSosDetailLines({ locationName, car, trip }, position),
  ].join('\n');
}

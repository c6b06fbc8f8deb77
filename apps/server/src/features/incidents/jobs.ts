import { INCIDENT_RETENTION_MS } from '@campus-ride/domain/incidents/incident-retention';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { selectSosPool } from '../../database/select-sos-pool.ts';
import {
  defineScheduledWorker,
  defineWorker,
  EVERY_MINUTE_CRON,
  HOURLY_CRON,
  type JobWorker,
} from '../../jobs/job-worker.ts';
import { escalateIncidentJob } from '../incident-records/job-definitions.ts';
import { escalateIncident } from './escalate-incident.ts';
import { recordOpenRides } from './record-open-rides.ts';

/** The incident's SOS events, people, positions, messages and timeline are deleted with it. */
async function deleteExpiredIncidents({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -INCIDENT_RETENTION_MS);
  await database.deleteFrom('incidents').where('createdAt', '<=', cutoff).execute();
}

export const incidentWorkers: JobWorker[] = [
  defineWorker(escalateIncidentJob, (context, payload) => escalateIncident(selectSosPool(context), payload)),
  defineScheduledWorker('record-incident-rides', EVERY_MINUTE_CRON, ({ database }) => recordOpenRides(database)),
  // A queue's schedule is stored in the database, so this one keeps the name that it was released with.
  defineScheduledWorker('delete-expired-sos-events', HOURLY_CRON, deleteExpiredIncidents),
];

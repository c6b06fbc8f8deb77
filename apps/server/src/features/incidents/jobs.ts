import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { escalateIncidentJob } from '../incident-records/job-definitions.ts';
import { escalateIncident } from './escalate-incident.ts';

export const incidentWorkers: JobWorker[] = [defineWorker(escalateIncidentJob, escalateIncident)];

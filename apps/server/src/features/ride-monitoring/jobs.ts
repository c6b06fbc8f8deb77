import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { monitorRideJob } from '../rides/job-definitions.ts';
import { monitorRide } from './monitor-ride.ts';

export const rideMonitoringWorkers: JobWorker[] = [defineWorker(monitorRideJob, monitorRide)];

import type { JobWorker } from '../../jobs/job-worker.ts';

export const driverWorkers: JobWorker[] = [];

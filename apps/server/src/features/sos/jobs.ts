import { selectSosPool } from '../../database/select-sos-pool.ts';
import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { sendDeferredSosJob } from './job-definitions.ts';
import { sendDeferredSos } from './notify-contact.ts';

export const sosWorkers: JobWorker[] = [
  defineWorker(sendDeferredSosJob, (context, payload) => sendDeferredSos(selectSosPool(context), payload)),
];

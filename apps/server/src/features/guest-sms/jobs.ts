import { defineWorker, type JobWorker } from '../../jobs/job-worker.ts';
import { sendGuestSmsJob } from '../booking-records/job-definitions.ts';
import { sendRideCheckSmsJob } from '../ride-checks/job-definitions.ts';
import { applyGuestSmsReportJob } from '../sms/job-definitions.ts';
import { applyGuestSmsReport, sendGuestSms } from './send-guest-sms.ts';
import { sendRideCheckSms } from './send-ride-check-sms.ts';

export const guestSmsWorkers: JobWorker[] = [
  defineWorker(sendGuestSmsJob, sendGuestSms),
  defineWorker(applyGuestSmsReportJob, applyGuestSmsReport),
  defineWorker(sendRideCheckSmsJob, sendRideCheckSms),
];

import {
  type JobWorker,
  defineWorker,
  defineScheduledWorker,
  EVERY_MINUTE_CRON,
  HOURLY_CRON,
} from '../../jobs/job-worker.ts';
import { settleUnpayableRefunds } from '../debts/pay-debts-from-refunds.ts';
import { sendPayoutJob } from './job-definitions.ts';
import { sendPayout, reconcilePayouts } from './send-payout.ts';

export const payoutWorkers: JobWorker[] = [
  defineWorker(sendPayoutJob, (context, { payoutId }) => sendPayout(context, payoutId)),
  defineScheduledWorker('reconcile-payouts', EVERY_MINUTE_CRON, reconcilePayouts),
  defineScheduledWorker('settle-unpayable-refunds', HOURLY_CRON, settleUnpayableRefunds),
];

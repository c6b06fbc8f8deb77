import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { defineScheduledWorker, HOURLY_CRON, type JobWorker } from '../../jobs/job-worker.ts';
import { UNVERIFIED_CODE_WINDOW_MS } from './unverified-code-limits.ts';

export const CHALLENGE_RETENTION_MS = DAY_MS;

async function deleteExpiredCodes({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const codesDeletion = database.deleteFrom('verificationCodes');
  await codesDeletion.where('expiresAt', '<=', now).where('signUpIpHmac', 'is', null).execute();
  await codesDeletion.where('expiresAt', '<=', addMilliseconds(now, -UNVERIFIED_CODE_WINDOW_MS)).execute();
  await database
    .deleteFrom('verificationChallenges')
    .where('updatedAt', '<=', addMilliseconds(now, -CHALLENGE_RETENTION_MS))
    .execute();
}

export const authWorkers: JobWorker[] = [
  defineScheduledWorker('delete-expired-codes', HOURLY_CRON, deleteExpiredCodes),
];

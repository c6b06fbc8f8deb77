import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { sendSmsJob } from '../features/sms/job-definitions.ts';

test('deletes a finished job within minutes of its hour of retention', async ({ app }) => {
  const { jobQueue } = app.context;
  await jobQueue.send(sendSmsJob.name, { messageId: randomUUID() });
  await runDueJobs(app);
  await jobQueue.supervise(sendSmsJob.name);

  await app.jobClock.setTime(app.jobClock.now() + 66 * MINUTE_MS);
  await jobQueue.supervise(sendSmsJob.name);

  expect(await jobQueue.findJobs(sendSmsJob.name)).toEqual([]);
});

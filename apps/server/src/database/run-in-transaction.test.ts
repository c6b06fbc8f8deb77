import { randomUUID } from 'node:crypto';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { z } from 'zod';
import { sendFallbackSmsJob } from '../features/notifications/job-definitions.ts';
import { defineTopic } from '../realtime/topic.ts';
import { runInTransaction } from './run-in-transaction.ts';

const topic = defineTopic('test', z.string());

async function runAndRollBack(app: TestApp, operation) {
  const result = runInTransaction(app.context, async (transaction) => {
    await operation(transaction);
    throw new Error('rollback');
  });
  await expect(result).rejects.toThrow('rollback');
}

test('a rollback discards the jobs that the transaction enqueued', async ({ app }) => {
  await runAndRollBack(app, (transaction) =>
    transaction.enqueueJob(sendFallbackSmsJob, { notificationId: randomUUID() }),
  );

  expect(await app.context.jobQueue.findJobs(sendFallbackSmsJob.name)).toEqual([]);
});

test('only a committed transaction publishes its events', async ({ app }) => {
  const firstPayload = new Promise((resolve) => app.context.eventBus.subscribe(topic, 'id', resolve));

  await runAndRollBack(app, (transaction) => transaction.publishAfterCommit(topic, 'id', 'rolled back'));
  await runInTransaction(app.context, async (transaction) => transaction.publishAfterCommit(topic, 'id', 'committed'));

  expect(await firstPayload).toBe('committed');
});

import { test } from '@campus-ride/test-support/server-test';
import { expect, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { WORKERS } from '../workers.ts';
import { createQueues } from './create-queues.ts';
import type { JobDefinition } from './job-definition.ts';
import { defineWorker } from './job-worker.ts';

const QUEUE_NAME = 'example';

function defineExampleWorker(options: Partial<JobDefinition<object>>) {
  return defineWorker({ name: QUEUE_NAME, payloadSchema: z.object({}), ...options }, () => Promise.resolve());
}

test('gives an existing queue its changed retry policy', async ({ app }) => {
  const { jobQueue } = app.context;
  onTestFinished(() => jobQueue.deleteQueue(QUEUE_NAME));
  await createQueues(jobQueue, [defineExampleWorker({})]);

  await createQueues(jobQueue, [defineExampleWorker({ retryOptions: { retryLimit: 3 } })]);

  expect(await jobQueue.getQueue(QUEUE_NAME)).toMatchObject({ retryLimit: 3, retryDelay: 0, retryBackoff: false });
});

test('refuses to make an existing queue a singleton', async ({ app }) => {
  const { jobQueue } = app.context;
  onTestFinished(() => jobQueue.deleteQueue(QUEUE_NAME));
  await createQueues(jobQueue, [defineExampleWorker({})]);

  await expect(createQueues(jobQueue, [defineExampleWorker({ isSingleton: true })])).rejects.toThrow('rename the job');
});

test('does not update an unchanged queue', async ({ app }) => {
  using updateQueue = vi.spyOn(app.context.jobQueue, 'updateQueue');

  await createQueues(app.context.jobQueue, WORKERS);

  expect(updateQueue).not.toHaveBeenCalled();
});

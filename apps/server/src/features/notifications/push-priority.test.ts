import { registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import type { NotificationKind } from '@campus-ride/domain/notifications/schemas';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { sendPushJob } from './job-definitions.ts';
import { notifyUser } from './notify-user.ts';
import { enqueuePush } from './send-push.ts';

const CONTENT = { body: '', target: { type: 'routines' } } as const;

function notifyRider(app: TestApp, rider: TestUser, kind: NotificationKind) {
  return runInTransaction(app.context, (transaction) =>
    notifyUser(transaction, rider.id, { ...CONTENT, kind, title: kind }),
  );
}

async function createRiderWithQueuedReminder(app: TestApp) {
  const rider = await createTestRider(app);
  await rider.api.request(registerPushTokenEndpoint, { body: { app: 'rider', token: 'ExpoPushToken[rider]' } });
  await notifyRider(app, rider, 'bookingReminder');
  await app.jobClock.setTime(app.jobClock.now() + 1);
  return rider;
}

test.for(['offers', 'calls'] as const)('pushes %s ahead of an earlier reminder', async (channel, { app }) => {
  const rider = await createRiderWithQueuedReminder(app);

  await runInTransaction(app.context, (transaction) =>
    enqueuePush(transaction, rider.id, { ...CONTENT, title: channel, channel, expiresAt: transaction.now }),
  );

  expect(await app.context.jobQueue.fetch(sendPushJob.name)).toMatchObject([{ data: { title: channel } }]);
});

test('pushes a safety notification ahead of an earlier reminder', async ({ app }) => {
  const rider = await createRiderWithQueuedReminder(app);

  await notifyRider(app, rider, 'rideCheck');

  expect(await app.context.jobQueue.fetch(sendPushJob.name)).toMatchObject([{ data: { title: 'rideCheck' } }]);
});

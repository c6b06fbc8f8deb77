import {
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
} from '@campus-ride/domain/notifications/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { signOutTestUser } from '@campus-ride/test-support/sign-in';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { notifyUser } from './notify-user.ts';
import { listPushTokenIds } from './push-tokens.ts';

const PUSH_TOKEN = 'ExponentPushToken[abc]';
const CONTENT = { kind: 'noDriver', title: 'No drivers nearby', body: 'Try again.', target: { type: 'routines' } };

function sendNotification(app: TestApp, rider: TestUser, overrides = {}) {
  return runInTransaction(app.context, (transaction) =>
    notifyUser(transaction, rider.id, { ...CONTENT, ...overrides }),
  );
}

function fetchNotificationPage(rider: TestUser, querystring = {}) {
  return rider.api.request(listNotificationsEndpoint, { querystring });
}

async function createRiderWithPushToken(app: TestApp, appName = 'rider') {
  const rider = await createTestRider(app);
  await rider.api.request(registerPushTokenEndpoint, { body: { app: appName, token: PUSH_TOKEN } });
  return rider;
}

describe('list', () => {
  test('pages from newest to oldest', async ({ app }) => {
    const rider = await createTestRider(app);
    for (const title of ['First', 'Second', 'Third']) await sendNotification(app, rider, { title });

    const firstPage = await fetchNotificationPage(rider, { limit: 2 });
    const secondPage = await fetchNotificationPage(rider, { limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(['Third', 'Second', 'First']);
  });

  test('leaves unread a notification that arrived after the list was loaded', async ({ app }) => {
    const rider = await createTestRider(app);
    await sendNotification(app, rider);
    const { items } = await fetchNotificationPage(rider);
    await sendNotification(app, rider);

    await rider.api.request(markNotificationsReadEndpoint, { body: { newestId: items[0].id } });

    expect((await fetchNotificationPage(rider)).items.map(({ isRead }) => isRead)).toEqual([false, true]);
  });
});

test('a notification reaches a socket on another server', async ({ app, secondServer }) => {
  const rider = await createTestRider(app);
  const socket = await openUserSocket(secondServer, rider);

  await sendNotification(app, rider);

  expect(await socket.waitForMessage('notification')).toMatchObject({ notification: CONTENT });
});

describe('push', () => {
  test('goes to the registered token', async ({ app }) => {
    await sendNotification(app, await createRiderWithPushToken(app));
    await runDueJobs(app);

    expect(app.pushSender.messages).toMatchObject([
      { token: PUSH_TOKEN, title: 'No drivers nearby', target: { type: 'routines' } },
    ]);
  });

  test("does not send a rider's notification to the driver app", async ({ app }) => {
    await sendNotification(app, await createRiderWithPushToken(app, 'driver'));
    await runDueJobs(app);

    expect(app.pushSender.messages).toEqual([]);
  });

  test('stops after sign-out', async ({ app }) => {
    const rider = await createRiderWithPushToken(app);
    await signOutTestUser(rider);

    await sendNotification(app, rider);
    await runDueJobs(app);

    expect(app.pushSender.messages).toEqual([]);
  });

  test('stops once another user has registered the same device', async ({ app }) => {
    const previousRider = await createRiderWithPushToken(app);
    await createRiderWithPushToken(app);

    await sendNotification(app, previousRider);
    await runDueJobs(app);

    expect(app.pushSender.messages).toEqual([]);
  });

  test('deletes a token that a ticket reports as unregistered', async ({ app }) => {
    const rider = await createRiderWithPushToken(app);
    app.pushSender.unregisteredTokens.add(PUSH_TOKEN);

    await sendNotification(app, rider);
    await runDueJobs(app);

    expect(await listPushTokenIds(app.context.database, rider.id, 'rider')).toEqual([]);
  });

  test('deletes a token that a receipt reports as unregistered', async ({ app }) => {
    const rider = await createRiderWithPushToken(app);
    await sendNotification(app, rider);
    await runDueJobs(app);

    app.pushSender.unregisteredTokens.add(PUSH_TOKEN);
    await advanceClock(app, 15 * MINUTE_MS);

    expect(await listPushTokenIds(app.context.database, rider.id, 'rider')).toEqual([]);
  });
});

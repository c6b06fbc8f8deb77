import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import {
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  registerPushTokenEndpoint,
} from '@campus-ride/domain/notifications/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect, vi } from 'vitest';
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

async function waitForSocketDelivery(app: TestApp) {
  const query = app.context.database.selectFrom('notifications').select('isDelivered');
  await expect.poll(() => query.execute()).toEqual([{ isDelivered: true }]);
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
    await rider.api.request(signOutEndpoint, {});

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

describe('SMS fallback', () => {
  test.for(['driverArriving', 'requote', 'noDriver'])(
    'texts %s to a rider with no token or socket',
    async (kind, { app }) => {
      const rider = await createTestRider(app);

      await sendNotification(app, rider, { kind });
      await advanceClock(app, 5 * SECOND_MS);

      expect(app.smsSender.messages).toMatchObject([
        { to: rider.phone, text: 'Campus Ride: No drivers nearby. Try again.' },
      ]);
    },
  );

  test('skips a notification that a server outage delayed by 10 minutes', async ({ app }) => {
    await sendNotification(app, await createTestRider(app));

    await app.jobClock.setTime(app.jobClock.now() + 10 * MINUTE_MS);
    await runDueJobs(app);

    expect(app.smsSender.messages).toEqual([]);
  });

  test('skips other kinds', async ({ app }) => {
    await sendNotification(app, await createTestRider(app), { kind: 'routineBooked' });
    await advanceClock(app, 5 * SECOND_MS);

    expect(app.smsSender.messages).toEqual([]);
  });

  test('skips a rider with a push token', async ({ app }) => {
    await sendNotification(app, await createRiderWithPushToken(app));
    await advanceClock(app, 5 * SECOND_MS);

    expect(app.smsSender.messages).toEqual([]);
  });

  test('skips a notification that a socket delivered', async ({ app }) => {
    const rider = await createTestRider(app);
    await openUserSocket(app, rider);

    await sendNotification(app, rider);
    await waitForSocketDelivery(app);
    await advanceClock(app, 5 * SECOND_MS);

    expect(app.smsSender.messages).toEqual([]);
  });

  test('texts a rider whose socket is open but unresponsive', async ({ app }) => {
    const rider = await createTestRider(app);
    const { socket, waitForMessage } = await openUserSocket(app, rider);
    vi.spyOn(socket, 'pong').mockReturnValue();

    await sendNotification(app, rider);
    await waitForMessage('notification');
    await advanceClock(app, 5 * SECOND_MS);

    expect(app.smsSender.messages).toMatchObject([{ to: rider.phone }]);
  });
});

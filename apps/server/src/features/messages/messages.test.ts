import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { fetchMessageTexts, sendTestMessage } from '@campus-ride/test-support/messages';
import { registerTestPushToken } from '@campus-ride/test-support/notifications';
import { createMatchedRide, createRequestedRide, replaceTestDriver } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

async function listPushes(app: TestApp) {
  await runDueJobs(app);
  return app.context.pushSender.messages;
}

describe('sending', () => {
  test('lists both sides’ messages in order', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);

    await sendTestMessage(app, driver, booking, { text: 'Where are you?' });
    await sendTestMessage(app, rider, booking);

    expect(await fetchMessageTexts(driver, booking)).toEqual(['Where are you?', 'By the blue kiosk']);
  });

  test('delivers a message to the recipient’s socket', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const socket = await openUserSocket(app, rider);

    await sendTestMessage(app, driver, booking, { text: '2 minutes away' });

    expect(await socket.waitForMessage('message')).toMatchObject({
      target: { type: 'messages', id: booking.id },
      message: { isOwn: false, senderName: 'Kwame', text: '2 minutes away' },
    });
  });

  test('pushes a replayed message once, to the recipient only', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await registerTestPushToken(rider, 'rider');
    await registerTestPushToken(driver, 'driver');
    const id = randomUUID();

    await Promise.all([sendTestMessage(app, rider, booking, { id }), sendTestMessage(app, rider, booking, { id })]);

    expect(await listPushes(app)).toMatchObject([
      { title: 'Ama', body: 'By the blue kiosk', target: { type: 'driverMessages', id: booking.id } },
    ]);
  });

  test('names the time of a delayed message in its push', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await advanceClock(app, MINUTE_MS);
    await registerTestPushToken(rider, 'rider');

    await sendTestMessage(app, driver, booking, { text: '2 minutes away', writtenAt: booking.createdAt });

    expect(await listPushes(app)).toMatchObject([{ body: expect.stringMatching(/away \(written at 9:41\sam\)$/) }]);
  });

  test('clamps a writtenAt in the future to the server’s time', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    const message = await sendTestMessage(app, rider, booking, { writtenAt: '2099-01-01T00:00:00.000Z' });

    expect(message.writtenAt).toBe('2027-01-11T09:41:00.000Z');
  });

  test('accepts a replay after the booking has ended', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    const message = await sendTestMessage(app, rider, booking);
    await cancelTestBooking(rider, booking);

    expect(await sendTestMessage(app, rider, booking, { id: message.id })).toEqual(message);
  });

  test('refuses a message before a driver accepts', async ({ app }) => {
    const { rider, booking } = await createRequestedRide(app);

    await expect(sendTestMessage(app, rider, booking)).rejects.toMatchObject({ code: 'MESSAGE_NOT_ALLOWED' });
  });

  test('refuses a message after the drop-off', async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app);
    await dropOffTestRider(driver, booking);

    await expect(sendTestMessage(app, driver, booking)).rejects.toMatchObject({ code: 'MESSAGE_NOT_ALLOWED' });
  });

  test('refuses a sender’s 51st message', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    for (let index = 0; index < 50; index += 1) await sendTestMessage(app, rider, booking);

    await expect(sendTestMessage(app, rider, booking)).rejects.toMatchObject({ code: 'MESSAGE_LIMIT_REACHED' });
  });
});

describe('participants', () => {
  test('shares a group’s conversation with its members', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app));
    await acceptTestInvite(esi);
    await acceptTestInvite(yaw);
    await acceptTestOffer(app, driver);

    await sendTestMessage(app, esi, await fetchBooking(esi, booking));

    expect(await fetchMessageTexts(yaw, booking)).toEqual(['By the blue kiosk']);
  });

  test('hides a conversation from another rider in the same car', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const otherRide = await createRequestedRide(app);
    await acceptTestOffer(app, driver);

    await sendTestMessage(app, rider, booking);

    expect(await fetchMessageTexts(otherRide.rider, otherRide.booking)).toEqual([]);
  });

  test('starts a new conversation with a replacement driver', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await sendTestMessage(app, ride.rider, ride.booking);

    const nextDriver = await replaceTestDriver(app, ride);

    expect(await fetchMessageTexts(nextDriver, ride.booking)).toEqual([]);
  });

  test('refuses a message that was written to the previous driver', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await replaceTestDriver(app, ride);

    await expect(sendTestMessage(app, ride.rider, ride.booking)).rejects.toMatchObject({ code: 'MESSAGE_NOT_ALLOWED' });
  });

  test('refuses the previous driver', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await replaceTestDriver(app, ride);

    await expect(fetchMessageTexts(ride.driver, ride.booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

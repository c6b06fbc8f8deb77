import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { getLatestIncident, getLatestIncidentDetails, reportTestProblem } from '@campus-ride/test-support/incidents';
import { fetchMessageTexts, sendTestMessage, setTestPickupNote } from '@campus-ride/test-support/messages';
import { registerTestPushToken } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide, createRequestedRide, replaceTestDriver } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

async function listPushes(app: TestApp) {
  await runDueJobs(app);
  return app.context.pushSender.messages;
}

function listStoredMessages(app: TestApp) {
  return app.context.database.selectFrom('bookingMessages').selectAll().execute();
}

/** The rider has left a note, each side has sent a message, and the rider has cancelled. */
async function createEndedConversation(app: TestApp) {
  const ride = await createMatchedRide(app);
  await setTestPickupNote(ride.rider, ride.booking, 'Back gate');
  await sendTestMessage(app, ride.rider, ride.booking);
  await sendTestMessage(app, ride.driver, ride.booking, { text: 'On my way' });
  await cancelTestBooking(ride.rider, ride.booking);
  return ride;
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

describe('pickup note', () => {
  test('is not part of an offer', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await createRequestedRide(app);

    await setTestPickupNote(rider, booking, 'Back gate');

    expect(JSON.stringify(await fetchTestDriverState(driver))).not.toContain('Back gate');
  });

  test('is sent to the assigned driver’s socket', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const socket = await openUserSocket(app, driver);

    await setTestPickupNote(rider, booking, 'Back gate');

    const { state } = await socket.waitForMessage(
      'driverState',
      (message) => message.state.waypoints[0].pickupNote !== null,
    );
    expect(state.waypoints).toMatchObject([{ pickupNote: 'Back gate' }, { pickupNote: null }]);
  });

  test('reaches a replacement driver', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await setTestPickupNote(ride.rider, ride.booking, 'Back gate');

    const nextDriver = await replaceTestDriver(app, ride);

    expect((await fetchTestDriverState(nextDriver)).waypoints[0].pickupNote).toBe('Back gate');
  });

  test('can be removed', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    await setTestPickupNote(rider, booking, 'Back gate');

    expect(await setTestPickupNote(rider, booking, null)).toMatchObject({ pickupNote: null });
  });

  async function createRideAtRateLimit(app: TestApp) {
    const ride = await createRequestedRide(app);
    for (let number = 1; number <= 10; number += 1) await setTestPickupNote(ride.rider, ride.booking, `Gate ${number}`);
    return ride;
  }

  test('refuses the 11th change in 10 minutes', async ({ app }) => {
    const { rider, booking } = await createRideAtRateLimit(app);

    await expect(setTestPickupNote(rider, booking, 'Back gate')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('accepts a replay of the 10th change', async ({ app }) => {
    const { rider, booking } = await createRideAtRateLimit(app);

    expect(await setTestPickupNote(rider, booking, 'Gate 10')).toMatchObject({ pickupNote: 'Gate 10' });
  });

  test('cannot change after the pickup', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await expect(setTestPickupNote(rider, booking, 'Back gate')).rejects.toMatchObject({
      code: 'BOOKING_STATUS_CONFLICT',
    });
  });
});

describe('retention', () => {
  const EXPECTED_COPIES = [
    { kind: 'pickupNote', senderName: 'Ama Owusu', text: 'Back gate' },
    { senderRole: 'rider', senderName: 'Ama Owusu', text: 'By the blue kiosk' },
    { senderRole: 'driver', senderName: 'Kwame Mensah', text: 'On my way' },
  ];

  test.for([
    { dayCount: 29, expectedCount: 3 },
    { dayCount: 30, expectedCount: 0 },
  ])('stores $expectedCount messages after $dayCount days', async ({ dayCount, expectedCount }, { app }) => {
    await createEndedConversation(app);

    await advanceClock(app, dayCount * DAY_MS);

    expect(await listStoredMessages(app)).toHaveLength(expectedCount);
  });

  test('erases the conversation with the rider’s account', async ({ app }) => {
    const { rider } = await createEndedConversation(app);

    await deleteTestAccount(rider);

    expect(await listStoredMessages(app)).toEqual([]);
  });

  test('erases the conversation with the driver’s account', async ({ app }) => {
    const { driver } = await createEndedConversation(app);

    await deleteTestAccount(driver);

    expect(await listStoredMessages(app)).toMatchObject([{ kind: 'pickupNote' }]);
  });

  test('keeps an incident’s messages for 364 days after both accounts are deleted', async ({ app }) => {
    const { rider, driver, booking } = await createEndedConversation(app);
    await reportTestProblem(rider, booking, { category: 'driver' });
    await deleteTestAccount(rider);
    await deleteTestAccount(driver);

    await advanceClock(app, 364 * DAY_MS);

    expect((await getLatestIncidentDetails(app)).messages).toMatchObject(EXPECTED_COPIES);
  });

  test('deletes an incident’s messages after 365 days', async ({ app }) => {
    const { rider, booking } = await createEndedConversation(app);
    await reportTestProblem(rider, booking, { category: 'driver' });

    await advanceClock(app, 365 * DAY_MS);

    expect(await app.context.database.selectFrom('incidentMessages').selectAll().execute()).toEqual([]);
  });

  test('keeps a message whose sender deletes their account before the next copy', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await reportTestProblem(rider, booking, { category: 'driver' });
    await sendTestMessage(app, driver, booking, { text: 'Walk, then' });
    await cancelTestBooking(rider, booking);

    await deleteTestAccount(driver);

    expect((await getLatestIncidentDetails(app)).messages).toMatchObject([
      { senderName: 'Kwame Mensah', text: 'Walk, then' },
    ]);
  });

  test('incident show prints a message that has not been copied yet', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await reportTestProblem(rider, booking, { category: 'driver' });
    await sendTestMessage(app, driver, booking, { text: 'Walk, then' });
    const { sequenceNumber } = await getLatestIncident(app);

    const output = await runOperatorCommand(app, ['incident', 'show', String(sequenceNumber)]);

    expect(output).toMatch(/Kwame Mensah \(driver\).*Walk, then/);
  });
});

import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { getLatestIncident, getLatestIncidentDetails, reportTestProblem } from '@campus-ride/test-support/incidents';
import { sendTestMessage, setTestPickupNote } from '@campus-ride/test-support/messages';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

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

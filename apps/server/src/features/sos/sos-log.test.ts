import { getSosEventEndpoint, listSosEventsEndpoint } from '@campus-ride/domain/sos/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createRideOnTrip, fetchSosEvents, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { deliverQueuedSms, startSmsOutage } from '@campus-ride/test-support/sms';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { test } from '@campus-ride/test-support/sos-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

describe('SMS status', () => {
  test('is delivered after the delivery report', async ({ app, rider }) => {
    await reportTestSos(app, rider);

    await deliverQueuedSms(app);

    expect(await fetchSosEvents(rider)).toMatchObject([
      { contact: { name: 'Mum' }, contactSms: { status: 'delivered' } },
    ]);
  });

  test('is published to the rider when it changes', async ({ app, rider }) => {
    await reportTestSos(app, rider);
    const socket = await openUserSocket(app, rider);

    await deliverQueuedSms(app);

    expect(await socket.waitForMessage('changed')).toEqual({ type: 'changed', resource: 'sos' });
  });

  test.for([
    { seconds: 59, status: 'sent' },
    { seconds: 60, status: 'unconfirmed' },
  ])('is $status $seconds s after the gateway accepted the SMS', async ({ seconds, status }, { app, rider }) => {
    await reportTestSos(app, rider);

    await advanceClock(app, seconds * SECOND_MS);

    expect(await fetchSosEvents(rider)).toMatchObject([{ contactSms: { status } }]);
  });

  test.for([
    { seconds: 0, status: 'retrying', attemptCount: 1 },
    { seconds: 119, status: 'retrying', attemptCount: 3 },
    { seconds: 120, status: 'failed', attemptCount: 4 },
  ])(
    'is $status after $attemptCount refused attempts in $seconds s',
    async ({ seconds, status, attemptCount }, { app, rider }) => {
      app.context.logger.level = 'silent';
      app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
      await reportTestSos(app, rider);

      await advanceClock(app, seconds * SECOND_MS);

      expect(app.smsSender.refusedMessages).toHaveLength(attemptCount);
      expect(await fetchSosEvents(rider)).toMatchObject([{ contactSms: { status } }]);
    },
  );

  test('is sent to the contact and to staff after a gateway outage of 15 s', async ({ app, rider }) => {
    const endOutage = startSmsOutage(app);
    await reportTestSos(app, rider);
    await advanceClock(app, 15 * SECOND_MS);
    endOutage();

    await advanceClock(app, 15 * SECOND_MS);

    expect(await fetchSosEvents(rider)).toMatchObject([{ contactSms: { status: 'sent' }, staff: { status: 'sent' } }]);
  });

  test('is retrying for staff during a gateway outage', async ({ app, rider }) => {
    startSmsOutage(app);
    await reportTestSos(app, rider);

    await advanceClock(app, SECOND_MS);

    expect(await fetchSosEvents(rider)).toMatchObject([{ staff: { status: 'retrying' } }]);
  });
});

describe('log', () => {
  test('hides an event from other users', async ({ app, rider }) => {
    const { id } = await reportTestSos(app, await createTestRider(app));

    await expect(rider.api.request(getSosEventEndpoint, { params: { id } })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  test('continues the history from a cursor', async ({ app, rider }) => {
    const olderEvent = await reportTestSos(app, rider, { isMarkedSafe: true });
    const newerEvent = await reportTestSos(app, rider);

    const page = await rider.api.request(listSosEventsEndpoint, { querystring: { cursor: newerEvent.id } });

    expect(page).toMatchObject({ items: [{ id: olderEvent.id }], nextCursor: null });
  });

  test('is printed by sos list', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);
    await reportTestSos(app, rider, { bookingId: booking.id });
    await deliverQueuedSms(app);

    const output = await runOperatorCommand(app, ['sos', 'list']);

    expect(output).toMatch(/Today, 9:41 am.+rider.+Ama Owusu.+AS 4821-24.+Mum, 024 400 0111.+delivered/);
  });

  test("names the passenger of a driver's SOS", async ({ app }) => {
    const { driver } = await createRideOnTrip(app);
    await reportTestSos(app, driver, { actorType: 'driver' });

    expect(await runOperatorCommand(app, ['sos', 'list'])).toMatch(/Kwame Mensah.+Ama Owusu, 055/);
  });
});

import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acknowledgeLatestIncident,
  listStoredIncidents,
  resolveLatestIncident,
} from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { answerTestRideCheck, openTestRideCheck, submitGuestAnswer } from '@campus-ride/test-support/ride-checks';
import { createRideOnTrip, fetchPageHtml, OPERATOR_PHONE, shareTestRide } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { getSmsLink, listSmsLinks, listSmsTexts } from '@campus-ride/test-support/sms';
import { describe, expect } from 'vitest';

const GUEST = { name: 'Kofi Asante', phone: '+233201234567' };

async function createCheckedTrip(app: TestApp, reason?: RideCheckReason, options = {}) {
  const trip = await createRideOnTrip(app, options);
  return { ...trip, check: await openTestRideCheck(app, trip.booking, reason) };
}

describe('the ride check of a rider', () => {
  test('is notified', async ({ app }) => {
    const { rider } = await createCheckedTrip(app);

    expect(await fetchNotifications(rider, 'rideCheck')).toMatchObject([{ title: 'Is everything OK?' }]);
  });

  test('is sent by SMS when the app does not acknowledge it', async ({ app }) => {
    const { rider } = await createCheckedTrip(app);

    await advanceClock(app, 20 * SECOND_MS);

    expect(await listSmsTexts(app, rider.phone)).toContainEqual(expect.stringContaining('Is everything OK? Your car'));
  });

  test('leaves the booking once it is answered', async ({ app }) => {
    const { rider, booking, check } = await createCheckedTrip(app);

    await answerTestRideCheck(rider, check);

    expect(await fetchBooking(rider, booking)).toMatchObject({ rideCheck: null });
  });

  test('is not answered by a repeated answer to an earlier check', async ({ app }) => {
    const { rider, booking, check } = await createCheckedTrip(app);
    await answerTestRideCheck(rider, check);
    await openTestRideCheck(app, booking, 'deviation');

    await answerTestRideCheck(rider, check);

    expect(await fetchBooking(rider, booking)).toMatchObject({ rideCheck: { reason: 'deviation' } });
  });

  test('opens no incident when it is answered within 2 minutes', async ({ app }) => {
    const { rider, check } = await createCheckedTrip(app, 'deviation');
    await advanceClock(app, 119 * SECOND_MS);

    await answerTestRideCheck(rider, check);
    await advanceClock(app, SECOND_MS);

    expect(await listStoredIncidents(app)).toEqual([]);
  });

  test.for([
    { reason: 'stationary', isUrgent: false },
    { reason: 'delay', isUrgent: false },
    { reason: 'earlyDropOff', isUrgent: false },
    { reason: 'unverifiedDropOff', isUrgent: false },
    { reason: 'deviation', isUrgent: true },
  ] as const)(
    'opens an incident with isUrgent $isUrgent for an unanswered $reason',
    async ({ reason, isUrgent }, { app }) => {
      const { booking } = await createCheckedTrip(app, reason);

      await advanceClock(app, 2 * MINUTE_MS);

      expect(await listStoredIncidents(app)).toMatchObject([{ bookingId: booking.id, isUrgent }]);
    },
  );

  test('sends the staff no SMS about a standstill', async ({ app }) => {
    await createCheckedTrip(app, 'stationary');

    await advanceClock(app, 4 * MINUTE_MS);

    expect(await listSmsTexts(app, OPERATOR_PHONE)).toEqual([]);
  });

  test('adds a late answer to the timeline of its incident', async ({ app }) => {
    const { rider, check } = await createCheckedTrip(app);
    await advanceClock(app, 2 * MINUTE_MS);

    await answerTestRideCheck(rider, check);

    const events = await app.context.database.selectFrom('incidentEvents').select('message').execute();
    expect(events).toContainEqual({ message: 'The passenger answered "I’m OK".' });
  });
});

describe('the ride check of a guest', () => {
  async function createGuestCheck(app: TestApp) {
    const trip = await createCheckedTrip(app, 'stationary', { guest: GUEST });
    return { ...trip, link: await getSmsLink(app, GUEST.phone) };
  }

  test('is sent by SMS with the tracking link', async ({ app }) => {
    const { link } = await createGuestCheck(app);

    expect(await listSmsTexts(app, GUEST.phone)).toContainEqual(
      expect.stringContaining(`Is everything OK? Answer here: ${link}`),
    );
  });

  test('is asked on the tracking page', async ({ app }) => {
    const { link } = await createGuestCheck(app);

    expect(await fetchPageHtml(link)).toMatch(/Is everything OK\?.+href="tel:112"/s);
  });

  test('opens no incident when the guest answers that they are OK', async ({ app }) => {
    const { link, check } = await createGuestCheck(app);

    await submitGuestAnswer(link, check, 'ok');
    await advanceClock(app, 2 * MINUTE_MS);

    expect(await listStoredIncidents(app)).toEqual([]);
  });

  test('opens one urgent incident when the guest asks for help twice', async ({ app }) => {
    const { link, check } = await createGuestCheck(app);

    await submitGuestAnswer(link, check, 'help');
    await submitGuestAnswer(link, check, 'help');
    await advanceClock(app, 2 * MINUTE_MS);

    expect(await listStoredIncidents(app)).toMatchObject([{ kind: 'safetyReport', isUrgent: true }]);
  });

  test.for([
    { status: 'acknowledged', handleIncident: acknowledgeLatestIncident },
    { status: 'resolved', handleIncident: resolveLatestIncident },
  ])('sends staff a new request for help after the first is $status', async ({ handleIncident }, { app }) => {
    const { link, check } = await createGuestCheck(app);
    await submitGuestAnswer(link, check, 'help');
    await advanceClock(app, MINUTE_MS);
    await handleIncident(app);

    await submitGuestAnswer(link, check, 'help');

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(2);
  });

  test('cannot be answered through a shared link', async ({ app }) => {
    const { rider, booking, check } = await createGuestCheck(app);

    const response = await submitGuestAnswer(await shareTestRide(rider, booking), check, 'ok');

    expect(response.status).toBe(404);
  });

  test('cannot be answered by the booker', async ({ app }) => {
    const { rider, check } = await createGuestCheck(app);

    await expect(answerTestRideCheck(rider, check)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('has a working link when the drop-off syncs after the link would have expired', async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app, { guest: GUEST });
    await advanceClock(app, 31 * MINUTE_MS);

    const body = { isDeferred: true, performedAt: '2027-01-11T09:41:00.000Z' };
    await driver.api.request(dropOffRiderEndpoint, { params: { id: booking.id }, body });
    await advanceClock(app, MINUTE_MS);

    expect(await fetchPageHtml(await getSmsLink(app, GUEST.phone))).toContain('Is everything OK?');
  });
});

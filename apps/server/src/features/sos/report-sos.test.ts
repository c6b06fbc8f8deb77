import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, createTestPinLocation } from '@campus-ride/test-support/bookings';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import {
  createRideOnTrip,
  fetchSosEvents,
  listSmsTexts,
  OPERATOR_PHONE,
  reportTestSos,
  TRUSTED_CONTACT,
} from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/sos-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect, onTestFinished } from 'vitest';

const UNITY_HALL_POSITION = { lat: 7.413945, lng: -0.366614, reportedAt: '2027-01-11T09:41:00.000Z' };

describe('raising an alert', () => {
  test('texts the contact the ride details', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await reportTestSos(app, rider, { bookingId: booking.id, position: UNITY_HALL_POSITION });

    const [text] = await listSmsTexts(app, TRUSTED_CONTACT.phone);
    expect(text?.split('\n')).toEqual([
      'SOS from Ama Owusu on Campus Ride, 11 Jan 9:41 am.',
      expect.stringMatching(/^Near Unity Hall/),
      'Car: White Toyota Vitz, AS 4821-24, driver Kwame Mensah.',
      'Trip: Unity Hall to Main Library.',
      'Map: https://maps.google.com/?q=7.41395,-0.36661',
      expect.stringMatching(/^Follow: http:.+\/t\/sos\/[\da-f]{32}$/),
      "Can't reach them? Call 112.",
    ]);
  });

  test('texts the operator the number of the rider', async ({ app, rider }) => {
    await reportTestSos(app, rider);

    expect(await listSmsTexts(app, OPERATOR_PHONE)).toEqual([
      expect.stringContaining('SOS from Ama Owusu (rider, 024 123 4567)'),
    ]);
  });

  test('texts the operator when the rider has no contact', async ({ app }) => {
    await reportTestSos(app, await createTestRider(app));

    expect(await listSmsTexts(app, OPERATOR_PHONE)).toHaveLength(1);
  });

  test('uses the position of the car during a trip when the device has none', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event.details.locationName).toMatch(/^Near Great Hall/);
  });

  test('does not use the position of the car before pickup', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event.position).toBeNull();
  });

  test('logs the car of a driver', async ({ app }) => {
    const { driver } = await createRideOnTrip(app);

    const event = await reportTestSos(app, driver, { actorType: 'driver' });

    expect(event).toMatchObject({ actorType: 'driver', details: { car: { plate: 'AS 4821-24' }, trip: null } });
  });

  test('logs the booking that a driver is carrying', async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app);

    const event = await reportTestSos(app, driver, { actorType: 'driver' });

    expect(event.bookingId).toBe(booking.id);
  });

  test('gives a group member the details of the group booking', async ({ app }) => {
    const { booking, esi } = await createTestGroup(app, await createTestRider(app));
    await acceptTestInvite(esi, 'cash');

    const event = await reportTestSos(app, esi, { bookingId: booking.id });

    expect(event.details.trip).toEqual({ pickupName: 'Unity Hall', dropOffName: 'Main Library' });
  });

  test('does not text the label of a pin', async ({ app, rider }) => {
    const booking = await createTestBooking(app, rider, {
      pickup: await createTestPinLocation(app, rider, 'My secret place'),
    });

    await reportTestSos(app, rider, { bookingId: booking.id });

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([
      expect.stringContaining('Trip: Pin near Unity Hall to Main Library.'),
    ]);
  });

  test('omits the details of a booking that belongs to another rider', async ({ app, rider }) => {
    const { booking } = await createRideOnTrip(app);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event).toMatchObject({ bookingId: null, position: null, details: { car: null, trip: null } });
  });

  test('replaces a future triggeredAt with the server time', async ({ app, rider }) => {
    const event = await reportTestSos(app, rider, { triggeredAt: '2099-01-01T00:00:00.000Z' });

    expect(event.triggeredAt).toBe('2027-01-11T09:41:00.000Z');
  });

  test('is accepted after other requests have exhausted the rate limit', async ({ appFactory }) => {
    const app = await appFactory.createApp({ config: { maxUserRequestsPerMinute: 1 } });
    onTestFinished(() => app.close());
    const rider = await createTestRider(app);
    await rider.api.request(getProfileEndpoint, {});

    await expect(reportTestSos(app, rider)).resolves.toMatchObject({ actorType: 'rider' });
  });
});

describe('repeats', () => {
  test('sends one text for concurrent replays of a report', async ({ app, rider }) => {
    const id = crypto.randomUUID();

    await Promise.all([reportTestSos(app, rider, { id }), reportTestSos(app, rider, { id })]);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toHaveLength(1);
  });

  test.for([
    { seconds: 59, expectedCount: 1 },
    { seconds: 60, expectedCount: 2 },
  ])('logs $expectedCount alerts for presses $seconds s apart', async ({ seconds, expectedCount }, { app, rider }) => {
    await reportTestSos(app, rider);
    await advanceClock(app, seconds * SECOND_MS);

    await reportTestSos(app, rider);

    expect(await fetchSosEvents(rider)).toHaveLength(expectedCount);
  });

  test('logs a new alert straight after the rider was marked safe', async ({ app, rider }) => {
    const event = await reportTestSos(app, rider);
    await reportTestSos(app, rider, { id: event.id, isMarkedSafe: true });

    await reportTestSos(app, rider);

    expect(await fetchSosEvents(rider)).toMatchObject([{ isMarkedSafe: false }, { isMarkedSafe: true }]);
  });

  test('logs an alert without a text after 200 SOS texts in a day', async ({ app, rider }) => {
    // An alert that is already marked safe sends three texts.
    for (let index = 0; index < 67; index += 1) await reportTestSos(app, rider, { isMarkedSafe: true });

    expect(await reportTestSos(app, rider)).toMatchObject({ isMarkedSafe: false, contactSms: null });
  });

  test('refuses the id of another user’s event', async ({ app, rider }) => {
    const event = await reportTestSos(app, await createTestRider(app));

    await expect(reportTestSos(app, rider, { id: event.id, isMarkedSafe: true })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });
});

describe('marking safe', () => {
  test('texts the contact once', async ({ app, rider }) => {
    const { id } = await reportTestSos(app, rider);

    await reportTestSos(app, rider, { id, isMarkedSafe: true });
    await reportTestSos(app, rider, { id, isMarkedSafe: true });

    const texts = await listSmsTexts(app, TRUSTED_CONTACT.phone);
    expect(texts.filter((text) => !text.startsWith('SOS'))).toEqual([
      'Ama Owusu says "I\'m safe" and has ended their Campus Ride SOS.',
    ]);
  });

  test('is not undone by an earlier report that arrives late', async ({ app, rider }) => {
    const { id } = await reportTestSos(app, rider, { isMarkedSafe: true });

    const event = await reportTestSos(app, rider, { id, isMarkedSafe: false });

    expect(event.isMarkedSafe).toBe(true);
  });

  test('sends the contact no SOS text for an alert that syncs after it ended', async ({ app, rider }) => {
    await reportTestSos(app, rider, { wasComposerOpened: true, isMarkedSafe: true });

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([expect.stringContaining("I'm safe")]);
  });
});

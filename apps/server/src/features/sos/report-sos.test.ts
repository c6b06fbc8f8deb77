import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { createTestBooking, createTestPinLocation } from '@campus-ride/test-support/bookings';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, OPERATOR_PHONE, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { listSmsLinks, listSmsTexts } from '@campus-ride/test-support/sms';
import { test } from '@campus-ride/test-support/sos-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { enqueueContactSms } from './enqueue-contact-sms.ts';

const UNITY_HALL_POSITION = { lat: 7.413945, lng: -0.366614, reportedAt: '2027-01-11T09:41:00.000Z' };

describe('raising an SOS', () => {
  test('sends the contact the name and the link first', async ({ app, rider }) => {
    await reportTestSos(app, rider);

    const [text] = await listSmsTexts(app, TRUSTED_CONTACT.phone);
    expect(text).toMatch(/^SOS from Ama Owusu on Campus Ride\. See where they are: http:.+\/t\/sos\/[\da-f]{32}$/);
  });

  test.for([TRUSTED_CONTACT.phone, OPERATOR_PHONE])(
    'fits the link for %s and the longest name in one part',
    async (phone, { app }) => {
      await reportTestSos(app, await createTestRider(app, { name: 'A'.repeat(60), trustedContact: TRUSTED_CONTACT }));

      const [text] = await listSmsTexts(app, phone);
      expect(text).toMatch(/^.{128}[\da-f]{32}$/);
    },
  );

  test.for(['محمد علي', '王伟'])('identifies %s to the contact by phone number', async (name, { app }) => {
    const rider = await createTestRider(app, { name, phone: '+233241234567', trustedContact: TRUSTED_CONTACT });

    await reportTestSos(app, rider);

    expect((await listSmsTexts(app, TRUSTED_CONTACT.phone))[0]).toContain('SOS from 024 123 4567 on Campus Ride');
  });

  test('sends the contact the ride details second', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await reportTestSos(app, rider, { bookingId: booking.id, position: UNITY_HALL_POSITION });

    const [, text] = await listSmsTexts(app, TRUSTED_CONTACT.phone);
    expect(text?.split('\n')).toEqual([
      'SOS from Ama Owusu on Campus Ride, 11 Jan 9:41 am.',
      expect.stringMatching(/^Near Unity Hall/),
      'Car: White Toyota Vitz, AS 4821-24, driver Kwame Mensah.',
      'Trip: Unity Hall to Main Library.',
      'Map: https://maps.google.com/?q=7.41395,-0.36661',
      "Can't reach them? Call 112.",
    ]);
  });

  test('sends staff the number of the rider', async ({ app, rider }) => {
    await reportTestSos(app, rider);

    expect((await listSmsTexts(app, OPERATOR_PHONE))[0]).toContain('SOS from Ama Owusu (rider, 024 123 4567)');
  });

  test('sends staff the ride details', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await reportTestSos(app, rider, { bookingId: booking.id, position: UNITY_HALL_POSITION });

    expect((await listSmsTexts(app, OPERATOR_PHONE))[1]).toMatch(/Near Unity Hall.+AS 4821-24.+7\.41395,-0\.36661/s);
  });

  test('is accepted on a ride with 14,000 stored positions', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);
    await sql`
      insert into ride_positions (ride_id, recorded_at, lat, lng)
      select ${booking.rideId}, to_timestamp(seconds), 7.41, -0.36 from generate_series(1, 14000) as seconds
    `.execute(app.context.database);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event.bookingId).toBe(booking.id);
  });

  test('reaches staff when the rider has no contact', async ({ app }) => {
    await reportTestSos(app, await createTestRider(app));

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(1);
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

  test('does not send the label of a pin', async ({ app, rider }) => {
    const booking = await createTestBooking(app, rider, {
      pickup: await createTestPinLocation(app, rider, 'My secret place'),
    });

    await reportTestSos(app, rider, { bookingId: booking.id });

    expect((await listSmsTexts(app, TRUSTED_CONTACT.phone))[1]).toContain('Trip: Pin near Unity Hall to Main Library.');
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
  test('sends one link for concurrent replays of a report', async ({ app, rider }) => {
    const id = crypto.randomUUID();

    await Promise.all([reportTestSos(app, rider, { id }), reportTestSos(app, rider, { id })]);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(1);
  });

  test('logs an event without an SMS to the contact after 200 of them in a day', async ({ app, rider }) => {
    await runInTransaction(app.context, (transaction) =>
      enqueueContactSms(transaction, { accountId: rider.id, to: TRUSTED_CONTACT.phone, text: 'SOS' }),
    );
    await app.context.database.updateTable('rateLimitCounters').set({ useCount: 200 }).execute();

    expect(await reportTestSos(app, rider)).toMatchObject({ isMarkedSafe: false, contactSms: null });
  });

  test('refuses the id of another user’s event', async ({ app, rider }) => {
    const event = await reportTestSos(app, await createTestRider(app));

    await expect(reportTestSos(app, rider, { id: event.id, isMarkedSafe: true })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });
});

import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import { createCampusDirectoryWithSettings } from '@campus-ride/test-support/campus-directory';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { fetchPickupTimes, TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { addTestClosure, setTestCapacity, setTestServiceHours } from '@campus-ride/test-support/service-calendar';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { importCampus } from '../campuses/import-campus.ts';
import { removeClosure } from './closures.ts';

describe('service hours', () => {
  test('refuse a ride now with the opening time', async ({ app }) => {
    await setTestServiceHours(app, 'Tue-Fri 06:00-22:00');

    await expect(requestTestRide(app)).rejects.toMatchObject({
      code: 'SERVICE_CLOSED',
      details: { opensAtMs: Date.parse('2027-01-12T06:00Z') },
    });
  });

  test('let a rider book for the opening time while the service is closed', async ({ app }) => {
    await setTestServiceHours(app, 'Tue-Fri 06:00-22:00');

    const { booking } = await requestTestRide(app, { scheduledFor: '2027-01-12T06:00:00Z' });

    expect(booking.status).toBe('requested');
  });

  test('keep an existing booking outside them', async ({ app }) => {
    const { rider } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    await setTestServiceHours(app, 'Daily 08:00-22:00');

    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });

  test('refuse a routine that is always outside them', async ({ app }) => {
    await setTestServiceHours(app, 'Daily 08:00-22:00');

    await expect(saveTestRoutine(app, await createTestRider(app))).rejects.toMatchObject({ code: 'SERVICE_CLOSED' });
  });

  test('make a routine skip a closed weekday', async ({ app }) => {
    const rider = await createTestRider(app);
    await setTestServiceHours(app, 'Wed-Fri 06:00-22:00');

    await saveTestRoutine(app, rider);

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      { body: 'Campus Ride is closed at that time. The routine carries on afterwards.' },
    ]);
  });
});

describe('campus.json', () => {
  const STORED_SETTINGS = { serviceHours: [{ weekday: 1, opensAt: '06:00', closesAt: '02:00' }], pickupCapacity: 40 };

  function readStoredSettings({ context }: TestApp) {
    return context.database.selectFrom('campuses').select(['serviceHours', 'pickupCapacity']).executeTakeFirst();
  }

  test('stores the values that it sets', async ({ app }) => {
    const directory = await createCampusDirectoryWithSettings({
      serviceHours: ['Mon 06:00-02:00'],
      pickupCapacity: 40,
    });

    await importCampus(app.context.database, directory);

    expect(await readStoredSettings(app)).toEqual(STORED_SETTINGS);
  });

  test('keeps the stored values that it omits', async ({ app }) => {
    await setTestServiceHours(app, 'Mon 06:00-02:00');
    await setTestCapacity(app, 40);

    await importTestCampus(app, {});

    expect(await readStoredSettings(app)).toEqual(STORED_SETTINGS);
  });
});

describe('a closure', () => {
  test('refuses a booking within it', async ({ app }) => {
    await addTestClosure(app, '2027-01-12', '2027-01-13');

    await expect(requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT })).rejects.toMatchObject({
      code: 'SERVICE_CLOSED',
    });
  });

  test('cancels only the bookings within it', async ({ app }) => {
    const rides = [
      await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT }),
      await requestTestRide(app, { scheduledFor: WEDNESDAY_RIDE_AT }),
    ];

    await addTestClosure(app, TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT);

    const bookings = await Promise.all(rides.map(({ rider, booking }) => fetchBooking(rider, booking)));
    expect(bookings.map((booking) => booking.cancellationReason)).toEqual(['closure', null]);
  });

  test('notifies a cancelled rider with the date and its message', async ({ app }) => {
    const { rider } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    await addTestClosure(app, '2027-01-12', '2027-01-13');

    expect(await fetchNotifications(rider, 'bookingCancelled')).toMatchObject([
      {
        body: 'A closure rules out the pickup on Tue 12 Jan, 7:30 am. Nothing was charged. No rides during graduation.',
      },
    ]);
  });

  test('that starts now cancels a ride that is still waiting for its pickup', async ({ app }) => {
    const { rider, booking } = await requestTestRide(app);
    await advanceClock(app, MINUTE_MS);

    await addTestClosure(app, '2027-01-11T09:42Z', '2027-01-12');

    expect(await fetchBooking(rider, booking)).toMatchObject({ cancellationReason: 'closure' });
  });

  test('lets a trip in progress finish', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await requestTestRide(app);
    await startTestTrip(app, driver, booking);

    await addTestClosure(app, '2027-01-11', '2027-01-12');

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip' });
  });

  test('lets a routine book the dates after it', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider);
    await addTestClosure(app, '2027-01-12', '2027-01-14');

    await advanceClock(app, DAY_MS);
    expect(await fetchPickupTimes(rider)).toEqual([]);
    await advanceClock(app, DAY_MS);
    expect(await fetchPickupTimes(rider)).toEqual(['2027-01-14T07:30:00.000Z']);
  });

  test("notifies a routine's rider once, however many dates it covers", async ({ app }) => {
    const rider = await createTestRider(app);
    await addTestClosure(app, '2027-01-12', '2027-02-01');
    await saveTestRoutine(app, rider);

    await advanceClock(app, DAY_MS);

    expect(await fetchNotifications(rider, 'routineSkipped')).toMatchObject([
      {
        body: 'Campus Ride is closed until Mon 1 Feb, 12:00 am, when the routine carries on. No rides during graduation.',
      },
    ]);
  });

  test('that is removed lets a routine book its ride again', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider);
    await addTestClosure(app, '2027-01-12', '2027-01-13');
    const { id } = await app.context.database.selectFrom('serviceClosures').select('id').executeTakeFirstOrThrow();

    await runInTransaction(app.context, (transaction) => removeClosure(transaction, id));
    await advanceClock(app, MINUTE_MS);

    expect(await fetchPickupTimes(rider)).toEqual([TUESDAY_RIDE_AT]);
  });
});

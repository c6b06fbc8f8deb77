import { randomUUID } from 'node:crypto';
import {
  completeTestRide,
  fetchUpcomingBookings,
  getTestStop,
  createTestBooking,
} from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { test } from '@campus-ride/test-support/server-test';
import { setTestCapacity } from '@campus-ride/test-support/service-calendar';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { listTestAuditEntries } from '@campus-ride/test-support/staff';
import {
  createTestStaffBooking,
  OFF_CAMPUS_PICKUP,
  prepareStaffBooking,
  TEST_PASSENGER,
} from '@campus-ride/test-support/staff-bookings';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { confirmCashDue } from '../cash/record-cash-payment.ts';
import { refundBooking } from '../refunds/refund-booking.ts';
import { listRefundsDue } from '../refunds/refunds-due.ts';

const TOMORROW_MORNING = '2027-01-12T07:30:00.000Z';

async function buildStopTrip(app: TestApp) {
  return { pickup: { kind: 'stop', stopId: (await getTestStop(app, 'Unity Hall')).stopId }, seatCount: 1 };
}

function listStoredBookings(app: TestApp) {
  return app.context.database.selectFrom('bookings').selectAll().execute();
}

describe('a passenger without an account', () => {
  test('pays the cash fare of the app', async ({ app }) => {
    const bookings = await createTestStaffBooking(app, await buildStopTrip(app));

    expect(bookings).toMatchObject([{ guestName: 'Yaa Darko', isShared: true, farePesewas: 800 }]);
  });

  test('gets the car and the pickup code by SMS', async ({ app }) => {
    const [booking] = await createTestStaffBooking(app, await buildStopTrip(app));

    await acceptTestOffer(app, await createTestDriver(app));

    expect(await listSmsTexts(app, TEST_PASSENGER.phone)).toEqual([
      expect.stringContaining(
        `Your Campus Ride from Unity Hall to Great Hall.\nDriver: Kwame, White Toyota Vitz, AS 4821-24.\nPickup code: ${booking.pickupCode}.`,
      ),
    ]);
  });

  test('gets an SMS that confirms a scheduled booking', async ({ app }) => {
    await createTestStaffBooking(app, { seatCount: 6, scheduledFor: TOMORROW_MORNING });

    expect(await listSmsTexts(app, TEST_PASSENGER.phone)).toEqual([
      expect.stringMatching(/from Hilltop Hostel to Great Hall on .*7:30 am\. 6 seats in 2 cars, \D+108 in cash/),
    ]);
  });

  test('is marked as accountless for the driver', async ({ app }) => {
    await createTestStaffBooking(app);

    const { waypoints } = await acceptTestOffer(app, await createTestDriver(app));

    expect(waypoints[0]).toMatchObject({ passengerName: 'Yaa', isAccountless: true });
  });

  test('is owed a refund at their phone number', async ({ app }) => {
    const [{ id: bookingId }] = await createTestStaffBooking(app, await buildStopTrip(app));
    await completeTestRide(app, { id: bookingId });

    await runInTransaction(app.context, async (transaction) => {
      await confirmCashDue(transaction, bookingId);
      await refundBooking(transaction, { id: randomUUID(), bookingId, borneBy: 'operator', reason: 'Late' });
    });

    expect(await listRefundsDue(app.context.database)).toMatchObject([
      { amountPesewas: 800, payoutPhone: '+233501112233' },
    ]);
  });

  test('can later create an account with the same number', async ({ app }) => {
    await createTestStaffBooking(app);

    expect(await createTestRider(app, { phone: TEST_PASSENGER.phone })).toMatchObject({ phone: '+233501112233' });
  });
});

describe('a passenger with an account', () => {
  test('sees the cash ride in the app', async ({ app }) => {
    const rider = await createTestRider(app, TEST_PASSENGER);

    await createTestStaffBooking(app, await buildStopTrip(app));

    expect(await fetchUpcomingBookings(rider)).toMatchObject([{ guest: null, charge: { paymentMethod: 'cash' } }]);
  });

  test('rides in the first car of a group', async ({ app }) => {
    const { id: riderId } = await createTestRider(app, TEST_PASSENGER);

    const bookings = await createTestStaffBooking(app, { seatCount: 6 });

    expect(bookings).toMatchObject([
      { riderId, guestPhone: null },
      { riderId, guestPhone: '+233501112233' },
    ]);
  });

  test('sees nothing if the account is ignored', async ({ app }) => {
    const rider = await createTestRider(app, TEST_PASSENGER);

    await createTestStaffBooking(app, {}, { isAccountIgnored: true });

    expect(await fetchUpcomingBookings(rider)).toEqual([]);
  });

  test('of another campus is booked without it', async ({ app }) => {
    await createTestRider(app, { ...TEST_PASSENGER, campusId: await importTestCampus(app, { slug: 'other' }) });
    const { sendRequest } = await prepareStaffBooking(app);

    expect(await sendRequest()).toMatchObject({ hasAccount: false });
  });

  test('is refused during another ride', async ({ app }) => {
    await createTestBooking(app, await createTestRider(app, TEST_PASSENGER));

    await expect(createTestStaffBooking(app)).rejects.toMatchObject({ code: 'RIDE_IN_PROGRESS' });
  });

  test('is refused while suspended', async ({ app }) => {
    await createTestRider(app, TEST_PASSENGER);
    await app.context.database.updateTable('users').set({ suspendedAt: app.context.clock.now() }).execute();

    await expect(createTestStaffBooking(app)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });
});

describe('an off-campus group', () => {
  test.for([
    { seatCount: 3, expectedFares: [5400] },
    { seatCount: 4, expectedFares: [7200] },
    { seatCount: 5, expectedFares: [5400, 3600] },
    { seatCount: 9, expectedFares: [5400, 5400, 5400] },
  ])('of $seatCount has cars that cost $expectedFares', async ({ seatCount, expectedFares }, { app }) => {
    const bookings = await createTestStaffBooking(app, { seatCount });

    expect(bookings.map(({ farePesewas }) => farePesewas)).toEqual(expectedFares);
  });

  test("is divided by the seats of the campus's largest car", async ({ app }) => {
    await createTestDriver(app, { isOnDuty: false });
    await app.context.database.updateTable('drivers').set({ seatCapacity: 3 }).execute();

    expect(await createTestStaffBooking(app, { seatCount: 4 })).toMatchObject([{ seatCount: 2 }, { seatCount: 2 }]);
  });

  test.for([
    { code: 'OFF_CAMPUS_GROUP_TOO_SMALL', trip: { seatCount: 2 } },
    { code: 'INVALID_REQUEST', trip: { seatCount: 25 } },
    { code: 'PICKUP_NOT_OFF_CAMPUS', trip: { pickup: { ...OFF_CAMPUS_PICKUP, ...SAMPLE_POSITIONS.nearUnityHall } } },
    { code: 'PICKUP_FAR_FROM_CAMPUS', trip: { pickup: { ...OFF_CAMPUS_PICKUP, ...SAMPLE_POSITIONS.accra } } },
    { code: 'PICKUP_TOO_SOON', trip: { scheduledFor: '2027-01-11T09:50:00.000Z' } },
  ])('is refused with $code', async ({ code, trip }, { app }) => {
    await expect(createTestStaffBooking(app, trip)).rejects.toMatchObject({ code });
  });

  test('gets no car if the pickup time has capacity for only one of two', async ({ app }) => {
    await setTestCapacity(app, 1);

    const request = createTestStaffBooking(app, { seatCount: 6, scheduledFor: TOMORROW_MORNING });

    await expect(request).rejects.toMatchObject({ code: 'PICKUP_TIME_FULL' });
    expect(await listStoredBookings(app)).toEqual([]);
  });
});

test('a concurrent repeat returns the same cars', async ({ app }) => {
  const { sendRequest } = await prepareStaffBooking(app, { seatCount: 6, scheduledFor: TOMORROW_MORNING });

  const [firstResponse, secondResponse] = await Promise.all([sendRequest(), sendRequest()]);

  expect(secondResponse).toEqual(firstResponse);
  expect(await listStoredBookings(app)).toHaveLength(2);
});

test('refuses a repeated id with other details', async ({ app }) => {
  const { trip, sendRequest } = await prepareStaffBooking(app);
  await sendRequest();

  await expect(sendRequest({ trip: { ...trip, seatCount: 4 } })).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

test('refuses a fare other than the quoted one', async ({ app }) => {
  const request = createTestStaffBooking(app, {}, { expectedFarePesewas: 4500 });

  await expect(request).rejects.toMatchObject({ code: 'FARE_CHANGED' });
});

test('writes an audit entry', async ({ app }) => {
  const [booking] = await createTestStaffBooking(app);

  expect(await listTestAuditEntries(app)).toMatchObject([
    { action: 'booking.create', actorName: 'Efua Asare', subjectId: booking.id, reason: 'Asked by SMS' },
  ]);
});

describe('booking create', () => {
  function runCreateCommand(app: TestApp, options: string[]) {
    return runOperatorCommand(app, [
      'booking',
      'create',
      'sample',
      '--name',
      'Yaa',
      '--phone',
      '050 111 2233',
      '--to',
      'great hall',
      ...options,
    ]);
  }

  test('books a ride between stops', async ({ app }) => {
    expect(await runCreateCommand(app, ['--from', 'Unity Hall'])).toContain(
      'Booked Yaa (no account) from Unity Hall to Great Hall, now.',
    );
  });

  test('books a scheduled off-campus group', async ({ app }) => {
    await runCreateCommand(app, [
      '--from',
      'Hilltop',
      '--off-campus',
      '7.4191, -0.383',
      '--seats',
      '4',
      '--at',
      '2027-01-12 7:30am',
    ]);

    expect(await listStoredBookings(app)).toMatchObject([
      { farePesewas: 7200, scheduledFor: new Date(TOMORROW_MORNING) },
    ]);
  });

  test.for([
    { options: ['--from', 'Nowhere'], message: 'has no stop named "Nowhere"' },
    { options: ['--from', 'Unity Hall', '--seats', '5'], message: 'seatCount must be at most 4' },
  ])('reports that $message', async ({ options, message }, { app }) => {
    await expect(runCreateCommand(app, options)).rejects.toThrow(message);
  });
});

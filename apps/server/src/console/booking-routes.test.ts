import { randomUUID } from 'node:crypto';
import { rateBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import {
  cancelAnyBookingEndpoint,
  getBookingDetailsEndpoint,
  listCampusBookingsEndpoint,
  refundFareEndpoint,
} from '@campus-ride/domain/console/bookings';
import { DAY_MS, HOUR_MS } from '@campus-ride/domain/time/durations';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import { driveTestCar } from '@campus-ride/test-support/driving';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { deliverQueuedSms } from '@campus-ride/test-support/sms';
import { createTestStaff, sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

async function fetchDetails(app, { id }) {
  const { api } = await createTestStaff(app);
  return api.request(getBookingDetailsEndpoint, { params: { id } });
}

async function fetchBookingPage(app, querystring) {
  const { api } = await createTestStaff(app);
  return api.request(listCampusBookingsEndpoint, { params: { campusId: app.campusId }, querystring });
}

describe('the list', () => {
  test('filters by state', async ({ app }) => {
    await completeTestRide(app, (await createRequestedRide(app)).booking);
    const { rider, booking } = await createRequestedRide(app);
    await cancelTestBooking(rider, booking);

    expect((await fetchBookingPage(app, { state: 'cancelled' })).items).toMatchObject([{ id: booking.id }]);
  });

  test('filters by date', async ({ app }) => {
    await createRequestedRide(app);
    const { booking } = await createRequestedRide(app, { leadTimeMs: DAY_MS });

    expect((await fetchBookingPage(app, { state: 'open', date: '2027-01-12' })).items).toMatchObject([
      { id: booking.id },
    ]);
  });

  test('pages open bookings by pickup time', async ({ app }) => {
    const { booking: laterBooking } = await createRequestedRide(app, { leadTimeMs: HOUR_MS });
    await createRequestedRide(app);

    const { nextCursor } = await fetchBookingPage(app, { state: 'open', limit: 1 });

    expect((await fetchBookingPage(app, { state: 'open', cursor: nextCursor })).items).toMatchObject([
      { id: laterBooking.id },
    ]);
  });
});

describe('a ride', () => {
  test('has a timeline from booking to drop-off', async ({ app }) => {
    const booking = await completeTestRide(app, (await createRequestedRide(app)).booking);

    expect((await fetchDetails(app, booking)).timeline.map(({ title }) => title)).toEqual([
      'Booked',
      'Kwame Mensah accepted',
      'The car reached the pickup',
      'Picked up at Unity Hall',
      'Dropped off at Main Library',
    ]);
  });

  test('shows a rating with its reason', async ({ app }) => {
    const { rider, booking } = await createRequestedRide(app);
    const { id } = await completeTestRide(app, booking);

    await rider.api.request(rateBookingEndpoint, { params: { id }, body: { starCount: 2, reason: 'latePickup' } });

    const { timeline } = await fetchDetails(app, booking);
    expect(timeline.at(-1)).toMatchObject({ title: 'Rated', detail: '2 stars: Late pickup' });
  });

  test("shows a staff member's action with its reason", async ({ app }) => {
    const { booking } = await createRequestedRide(app);

    await sendStaffAction(app, cancelAnyBookingEndpoint, booking, { reason: 'Booked twice' });

    const { timeline } = await fetchDetails(app, booking);
    expect(timeline.at(-1)).toMatchObject({ title: 'Efua Asare cancelled a ride', detail: 'Booked twice' });
  });

  test("has the car's position history", async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app);
    const { lat, lng } = await getTestStop(app, 'Great Hall');
    const path = [0.0005, 0.001].map((offset) => ({ lat: lat + offset, lng }));

    await driveTestCar(app, driver, path);

    const expected = path.map((position) => expect.objectContaining({ lat: expect.closeTo(position.lat, 4) }));
    expect((await fetchDetails(app, booking)).carTrack).toEqual(expect.arrayContaining(expected));
  });

  test("has the status of its guest's SMS", async ({ app }) => {
    const { booking } = await createMatchedRide(app, { guest: { name: 'Kofi', phone: '+233501234567' } });

    await deliverQueuedSms(app);

    expect((await fetchDetails(app, booking)).smsStatuses).toMatchObject([
      { recipient: '+233501234567', status: 'delivered' },
    ]);
  });
});

describe('a refund', () => {
  test('moves its amount once when repeated', async ({ app }) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 700);
    const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));
    const body = { id: randomUUID(), payerId: rider.id, amountPesewas: 300, borneBy: 'operator' };

    await sendStaffAction(app, refundFareEndpoint, booking, body);
    await sendStaffAction(app, refundFareEndpoint, booking, body);

    expect(await fetchBalance(rider)).toBe(300);
  });

  test('is refused while the cash is unconfirmed', async ({ app }) => {
    const { rider, booking } = await createRequestedRide(app);
    await completeTestRide(app, booking);

    const result = sendStaffAction(app, refundFareEndpoint, booking, {
      id: randomUUID(),
      payerId: rider.id,
      borneBy: 'operator',
    });

    await expect(result).rejects.toMatchObject({ code: 'NOTHING_TO_CORRECT' });
  });
});

import { listFullSlotsEndpoint } from '@campus-ride/domain/service-calendar/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { fetchPickupTimes, TUESDAY_RIDE_AT, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import {
  restoreTestRide,
  saveTestRoutine,
  setTestRoutineStatus,
  skipTestRide,
} from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { fillTestSlots, setTestCapacity } from '@campus-ride/test-support/service-calendar';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { getPickupCapacity } from '../calendar-records/pickup-capacity.ts';

const FULL_ERROR = { code: 'PICKUP_TIME_FULL' };

test.for([
  { driverCount: 0, expected: 10 },
  { driverCount: 6, expected: 12 },
])('the default capacity with $driverCount drivers is $expected', async ({ driverCount, expected }, { app }) => {
  await Promise.all(Array.from({ length: driverCount }, () => createTestDriver(app, { isOnDuty: false })));

  expect(await getPickupCapacity(app.context.database, app.campusId)).toEqual({
    pickupCount: expected,
    isDefault: true,
  });
});

describe('a scheduled booking', () => {
  test('is refused in a full slot with the nearest free times', async ({ app }) => {
    await fillTestSlots(app, TUESDAY_RIDE_AT, '2027-01-12T07:45:00Z');

    await expect(requestTestRide(app, { scheduledFor: '2027-01-12T07:40:00Z' })).rejects.toMatchObject({
      ...FULL_ERROR,
      details: { earlierPickupAtMs: Date.parse('2027-01-12T07:15Z'), laterPickupAtMs: Date.parse('2027-01-12T08:00Z') },
    });
  });

  test('never exceeds the capacity under concurrent requests', async ({ app }) => {
    await setTestCapacity(app, 2);

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT })),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  });

  test('frees its slot when it is cancelled', async ({ app }) => {
    await setTestCapacity(app, 1);
    const { rider, booking } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    await cancelTestBooking(rider, booking);

    expect(await rider.api.request(listFullSlotsEndpoint, { params: { id: app.campusId } })).toEqual([]);
  });

  test('uses no capacity of another campus', async ({ app }) => {
    await setTestCapacity(app, 1);
    const campusId = await importTestCampus(app, { slug: 'other' });

    const { rider } = await requestTestRide(app, { campusId, scheduledFor: TUESDAY_RIDE_AT });

    expect(await rider.api.request(listFullSlotsEndpoint, { params: { id: app.campusId } })).toEqual([]);
  });
});

describe('a routine', () => {
  /** The routine fills Wednesday's 07:30 slot. */
  async function createWednesdayRoutine(app: TestApp) {
    await setTestCapacity(app, 1);
    const rider = await createTestRider(app);
    const routine = await saveTestRoutine(app, rider, { weekdays: [3] });
    const fetchFullSlots = () => rider.api.request(listFullSlotsEndpoint, { params: { id: app.campusId } });
    return { rider, routine, fetchFullSlots };
  }

  test('reserves its slots before it books them', async ({ app }) => {
    await createWednesdayRoutine(app);

    await expect(requestTestRide(app, { scheduledFor: '2027-01-20T07:35:00Z' })).rejects.toMatchObject(FULL_ERROR);
  });

  test('counts once in a slot that it has booked', async ({ app }) => {
    await setTestCapacity(app, 2);
    await saveTestRoutine(app, await createTestRider(app));

    const { booking } = await requestTestRide(app, { scheduledFor: TUESDAY_RIDE_AT });

    expect(booking.status).toBe('requested');
  });

  test("shares one reservation with its rider's other routines in the slot", async ({ app }) => {
    const { rider, fetchFullSlots } = await createWednesdayRoutine(app);
    await setTestCapacity(app, 2);

    await saveTestRoutine(app, rider, { weekdays: [3], time: '07:35' });

    expect(await fetchFullSlots()).toEqual([]);
  });

  test('frees the slot of a skipped date', async ({ app }) => {
    const { rider, routine, fetchFullSlots } = await createWednesdayRoutine(app);

    await skipTestRide(rider, routine, WEDNESDAY_RIDE_AT);

    expect(await fetchFullSlots()).toEqual(['2027-01-20T07:30:00.000Z']);
  });

  test('reserves nothing after its end date', async ({ app }) => {
    const { rider, routine, fetchFullSlots } = await createWednesdayRoutine(app);

    await saveTestRoutine(app, rider, { ...routine, endDate: '2027-01-13' });

    expect(await fetchFullSlots()).toEqual([WEDNESDAY_RIDE_AT]);
  });

  test('is refused with the nearest times that are free on all its dates', async ({ app }) => {
    await fillTestSlots(app, WEDNESDAY_RIDE_AT, '2027-01-21T07:15:00Z');

    await expect(saveTestRoutine(app, await createTestRider(app))).rejects.toMatchObject({
      ...FULL_ERROR,
      details: { earlierPickupAtMs: Date.parse('2027-01-13T07:00Z'), laterPickupAtMs: Date.parse('2027-01-13T07:45Z') },
    });
  });

  test('is refused a slot that another routine has only skipped for two weeks', async ({ app }) => {
    const { rider, routine } = await createWednesdayRoutine(app);
    for (const { rideAt } of routine.dates) await skipTestRide(rider, routine, rideAt);

    await expect(saveTestRoutine(app, await createTestRider(app))).rejects.toMatchObject(FULL_ERROR);
  });

  test('cannot resume in a slot that filled during its pause', async ({ app }) => {
    const { rider, routine } = await createWednesdayRoutine(app);
    await setTestRoutineStatus(rider, routine, 'paused');
    await fillTestSlots(app, WEDNESDAY_RIDE_AT);

    await expect(setTestRoutineStatus(rider, routine, 'active')).rejects.toMatchObject(FULL_ERROR);
  });

  test('cannot undo a skip whose slot has filled', async ({ app }) => {
    const { rider, routine } = await createWednesdayRoutine(app);
    await skipTestRide(rider, routine, WEDNESDAY_RIDE_AT);
    await fillTestSlots(app, WEDNESDAY_RIDE_AT);

    await expect(restoreTestRide(rider, routine, WEDNESDAY_RIDE_AT)).rejects.toMatchObject(FULL_ERROR);
  });

  test('can be edited within the full slot that it holds', async ({ app }) => {
    const { rider, routine } = await createWednesdayRoutine(app);

    expect(await saveTestRoutine(app, rider, { ...routine, time: '07:40' })).toMatchObject({ time: '07:40' });
  });

  test('is honoured after the capacity is lowered', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { weekdays: [3] });
    await requestTestRide(app, { scheduledFor: WEDNESDAY_RIDE_AT });
    await setTestCapacity(app, 1);

    await advanceClock(app, DAY_MS);

    expect(await fetchPickupTimes(rider)).toEqual([WEDNESDAY_RIDE_AT]);
  });
});

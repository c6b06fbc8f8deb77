import { randomUUID } from 'node:crypto';
import { createBookingEndpoint, quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { formatDistance } from '@campus-ride/domain/fares/format-distance';
import { advanceClockTo } from '@campus-ride/test-support/advance-clock';
import { buildTestTrip, getTestStop, type TestTripOptions } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { disableRouter, FakeRouter, installRouter } from '@campus-ride/test-support/fake-router';
import { fetchPickupTimes, WEDNESDAY_RIDE_AT } from '@campus-ride/test-support/routine-occurrences';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

async function fetchQuote(app: TestApp, options?: TestTripOptions) {
  const rider = await createTestRider(app);
  return rider.api.request(quoteTripEndpoint, { body: await buildTestTrip(app, options) });
}

test.for([
  { dropOff: 'Main Library', distance: '2.1 km', band: 'short' },
  { dropOff: 'Livestock Farm', distance: '5.0 km', band: 'long' },
])('quotes $distance to $dropOff as a $band trip', async ({ dropOff, distance, band }, { app }) => {
  const quote = await fetchQuote(app, { dropOff });

  expect([formatDistance(quote.distanceMeters), quote.tariff.band]).toEqual([distance, band]);
});

test('quotes the new fares after an import', async ({ app }) => {
  await fetchQuote(app);

  await importTestCampus(app, { shortSharedSoloPesewas: 900 });

  expect((await fetchQuote(app)).tariff.sharedSoloPesewas).toBe(900);
});

test('refuses a destination that equals the pickup', async ({ app }) => {
  await expect(fetchQuote(app, { dropOff: 'Unity Hall' })).rejects.toMatchObject({ code: 'SAME_PICKUP_AND_DROP_OFF' });
});

test('refuses locations with no route between them', async ({ app }) => {
  installRouter(app, new FakeRouter(Infinity));

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'NO_ROUTE' });
});

test('refuses a pin outside the campus', async ({ app }) => {
  const dropOff = { kind: 'pin', pinId: null, lat: 5.65, lng: -0.19 } as const;

  await expect(fetchQuote(app, { dropOff })).rejects.toMatchObject({ code: 'PIN_OFF_CAMPUS' });
});

describe('a pin 55 m from the pickup', () => {
  const TOO_CLOSE_ERROR = { code: 'PIN_TOO_CLOSE' };

  async function buildNearbyPin(app: TestApp) {
    const { lat, lng } = await getTestStop(app, 'Unity Hall');
    return { kind: 'pin', pinId: null, name: 'Pin near Unity Hall', lat, lng: lng + 0.0005 } as const;
  }

  test('gets no quote', async ({ app }) => {
    await expect(fetchQuote(app, { dropOff: await buildNearbyPin(app) })).rejects.toMatchObject(TOO_CLOSE_ERROR);
  });

  test('cannot be booked', async ({ app }) => {
    const { api } = await createTestRider(app);
    const trip = await buildTestTrip(app, { dropOff: await buildNearbyPin(app) });
    const body = { ...trip, id: randomUUID(), paymentMethod: 'cash', expectedFarePesewas: 800 };

    await expect(api.request(createBookingEndpoint, { body })).rejects.toMatchObject(TOO_CLOSE_ERROR);
  });

  test('cannot be saved in a routine', async ({ app }) => {
    const dropOff = await buildNearbyPin(app);

    await expect(saveTestRoutine(app, await createTestRider(app), { dropOff })).rejects.toMatchObject(TOO_CLOSE_ERROR);
  });

  test('is still booked by a routine that version 1.0.0 stored', async ({ app }) => {
    const rider = await createTestRider(app);
    await saveTestRoutine(app, rider, { weekdays: [3] });
    await app.context.database
      .updateTable('routines')
      .set({ dropOff: JSON.stringify(await buildNearbyPin(app)) })
      .execute();

    await advanceClockTo(app, '2027-01-12T07:31Z');

    expect(await fetchPickupTimes(rider)).toEqual([WEDNESDAY_RIDE_AT]);
  });
});

test('refuses a campus that is not live', async ({ app }) => {
  await importTestCampus(app, { isLive: false });

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'CAMPUS_NOT_LIVE' });
});

test('reports a router failure as ROUTER_UNAVAILABLE', async ({ app }) => {
  disableRouter(app);

  await expect(fetchQuote(app)).rejects.toMatchObject({ code: 'ROUTER_UNAVAILABLE' });
});

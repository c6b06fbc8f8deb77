import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { listNearbyCarsEndpoint, reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import { DAY_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createTestDriver,
  createTestFix,
  fetchTestDriverState,
  reportTestPosition,
  startTestDuty,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { authenticateSession } from '../auth/sessions.ts';
import { createPositionBatcher } from './position-batcher.ts';

const START = { lat: 7.415, lng: -0.365 };
const MIDDLE = { lat: 7.416, lng: -0.364 };
const END = { lat: 7.417, lng: -0.363 };

/** Returns the driver's position after the report. */
async function reportFixes(driver: TestDriver, fixes: GpsFix[]) {
  await driver.api.request(reportPositionEndpoint, { body: { fixes } });
  return (await fetchTestDriverState(driver)).position;
}

async function fetchNearbyCars(app: TestApp, stopId?: string) {
  const rider = await createTestRider(app);
  return (await rider.api.request(listNearbyCarsEndpoint, { params: { id: app.campusId }, querystring: { stopId } }))
    .cars;
}

test('moves the car to the newest fix of a report, whatever their order', async ({ app }) => {
  const driver = await createTestDriver(app, { position: START });
  await advanceClock(app, 10 * SECOND_MS);
  const fixes = [createTestFix(app, END), createTestFix(app, MIDDLE, { recordedAt: '2027-01-11T09:41:05Z' })];

  expect(await reportFixes(driver, fixes)).toMatchObject(END);
});

test.for([{ recordedAt: '2027-01-11T09:40:59Z' }, { accuracyMeters: 200 }])(
  'does not move the car for a fix with %o',
  async (overrides, { app }) => {
    const driver = await createTestDriver(app, { position: END });

    expect(await reportFixes(driver, [createTestFix(app, START, overrides)])).toMatchObject(END);
  },
);

test('counts an inaccurate fix as a report', async ({ app }) => {
  const driver = await createTestDriver(app);
  await advanceClock(app, 15 * SECOND_MS);

  expect(await reportFixes(driver, [createTestFix(app, START, { accuracyMeters: 200 })])).toMatchObject({
    reportedAt: '2027-01-11T09:41:15.000Z',
  });
});

test('uses an inaccurate fix while there is no better one', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });
  await driver.api.request(setDutyEndpoint, { body: { isOnDuty: true } });

  expect(await reportFixes(driver, [createTestFix(app, START, { accuracyMeters: 200 })])).toMatchObject(START);
});

test('uses an inaccurate fix once the last accurate one is a minute old', async ({ app }) => {
  const driver = await createTestDriver(app);
  await advanceClock(app, 60 * SECOND_MS);

  expect(await reportFixes(driver, [createTestFix(app, START, { accuracyMeters: 200 })])).toMatchObject(START);
});

test('keeps moving the car after a fix dated in the future', async ({ app }) => {
  const driver = await createTestDriver(app);
  await reportFixes(driver, [createTestFix(app, START, { recordedAt: '2028-01-01T00:00:00Z' })]);
  await advanceClock(app, SECOND_MS);

  expect(await reportFixes(driver, [createTestFix(app, END)])).toMatchObject(END);
});

test('keeps the previous heading when a fix has none', async ({ app }) => {
  const driver = await createTestDriver(app);

  expect(await reportFixes(driver, [createTestFix(app, END, { headingDegrees: null })])).toMatchObject({
    headingDegrees: 90,
  });
});

test('stores no position for a driver who is off duty', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });

  expect(await reportFixes(driver, [createTestFix(app, START)])).toBeNull();
});

test('tells the device of an off-duty driver to stop reporting', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });

  expect(await reportTestPosition(app, driver)).toMatchObject({ isOnDuty: false });
});

test('writes concurrent reports in one transaction', async ({ app }) => {
  const drivers = [await createTestDriver(app), await createTestDriver(app)];
  const sessions = await Promise.all(drivers.map(({ sessionToken }) => authenticateSession(app.context, sessionToken)));
  const reportPosition = createPositionBatcher(app.context);

  await Promise.all(
    [...sessions, ...sessions].map(({ id, sessionId }) =>
      reportPosition({ driverId: id, sessionId, fixes: [createTestFix(app, END)] }),
    ),
  );

  const { rows } = await sql`select distinct xmin::text, lat from driver_positions`.execute(app.context.database);
  expect(rows).toMatchObject([{ lat: 7.417 }]);
});

test('deletes a position after a day', async ({ app }) => {
  const driver = await createTestDriver(app);

  await advanceClock(app, DAY_MS + SECOND_MS);

  expect(await fetchTestDriverState(driver)).toMatchObject({ position: null });
});

test('lists a nearby car with no driver identity', async ({ app }) => {
  await createTestDriver(app, { position: START });

  expect(await fetchNearbyCars(app)).toEqual([
    { ...START, headingDegrees: 90, markerId: expect.stringMatching(/^\w{8}$/) },
  ]);
});

test('gives a car a new marker id for each duty period', async ({ app }) => {
  const driver = await createTestDriver(app);
  const [firstCar] = await fetchNearbyCars(app);
  await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });
  await advanceClock(app, 10 * SECOND_MS);

  await startTestDuty(app, driver);

  expect(await fetchNearbyCars(app)).toEqual([expect.not.objectContaining({ markerId: firstCar?.markerId })]);
});

test('lists the cars nearest to a stop first', async ({ app }) => {
  for (const position of [END, START, MIDDLE]) await createTestDriver(app, { position });
  const stop = await getTestStop(app, 'Unity Hall');

  expect(await fetchNearbyCars(app, stop.kind === 'stop' ? stop.stopId : undefined)).toMatchObject([
    START,
    MIDDLE,
    END,
  ]);
});

test('does not list the car of a driver who has gone off duty', async ({ app }) => {
  const driver = await createTestDriver(app);

  await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

  expect(await fetchNearbyCars(app)).toEqual([]);
});

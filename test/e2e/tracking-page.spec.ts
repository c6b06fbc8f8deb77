import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { importCampus } from '@campus-ride/server/features/campuses/import-campus';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider, getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, reportTestPosition, startTestTrip } from '@campus-ride/test-support/drivers';
import { createRideOnTrip, shareTestRide } from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Request } from '@playwright/test';

/** `CAMPUS_DIRECTORY` selects a campus other than the sample. */
async function shareRideAcrossCampus(app: TestApp) {
  const { database } = app.context;
  const campusId = process.env.CAMPUS_DIRECTORY
    ? await importCampus(database, process.env.CAMPUS_DIRECTORY)
    : app.campusId;
  const { stops } = await getCampus(database, campusId);
  const rider = await createTestRider(app, { name: 'Ɛsi Boateng', campusId });
  const driver = await createTestDriver(app, { campusId, position: stops[0] });
  const booking = await createTestBooking(app, rider, {
    campusId,
    pickup: stops[0]?.name,
    dropOff: stops.at(-1)?.name,
  });
  await startTestTrip(app, driver, booking);
  return shareTestRide(rider, booking);
}

test('the tracking page transfers under 100 KB', async ({ app, page }) => {
  const link = await shareRideAcrossCampus(app);
  const requests: Request[] = [];
  page.on('requestfinished', (request) => requests.push(request));

  await page.goto(link, { waitUntil: 'networkidle' });

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCounts = sizes.map((size) => size.responseHeadersSize + size.responseBodySize);
  const totalByteCount = byteCounts.reduce((total, byteCount) => total + byteCount);
  console.log(
    `tracking page: ${totalByteCount} bytes, of which ${byteCounts[0]} are the HTML that each refresh fetches`,
  );
  expect(totalByteCount).toBeLessThan(100_000);
});

test('the tracking page moves the car', async ({ app, page }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  await page.goto(await shareTestRide(rider, booking));
  const carMarker = page.locator('#car-marker');
  const initialTransform = await carMarker.getAttribute('transform');

  await advanceClock(app, MINUTE_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Engineering'));

  await expect(carMarker).not.toHaveAttribute('transform', String(initialTransform));
});

test('an open tracking page removes its map at the drop-off', async ({ app, page }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  await page.goto(await shareTestRide(rider, booking));
  const map = page.getByRole('img', { name: 'Map of the ride' });
  await map.waitFor();

  await dropOffTestRider(driver, booking);

  await expect(map).toBeHidden();
});

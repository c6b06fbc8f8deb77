import { readFile } from 'node:fs/promises';
import { encodeDriverPhoto, saveDriverPhoto } from '@campus-ride/server/features/drivers/driver-photos';
import { fetchBooking } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { acceptTestOffer, createTestDriver } from './drivers.ts';
import { createRequestedRide } from './ride-fixtures.ts';

/** Like `createMatchedRide`, but Kwame has a photo and a red car. */
export async function createRideWithPhoto(app: TestApp) {
  const { database } = app.context;
  const driver = await createTestDriver(app);
  await saveDriverPhoto(
    database,
    driver.id,
    await encodeDriverPhoto(await readFile('test/support/driver-portrait.png')),
  );
  await database.updateTable('drivers').set({ vehicleColor: 'Red' }).where('userId', '=', driver.id).execute();

  const { rider, booking, path } = await createRequestedRide(app);
  await acceptTestOffer(app, driver);
  return { rider, driver, booking: await fetchBooking(rider, booking), path };
}

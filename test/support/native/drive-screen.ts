import { screen, waitFor } from '@testing-library/react-native';
import { advanceClock } from '../advance-clock.ts';
import { createTestBooking, fetchBooking, getTestStop, type TestBookingOptions } from '../bookings.ts';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  reportTestPosition,
  startTestTrip,
} from '../drivers.ts';
import { createTestRider } from '../users.ts';
import { creditTestWallet } from '../wallet.ts';
import { createFakeDevice } from './fake-device';
import { renderDriverApp } from './render-driver-app';
import { startTestApp } from './start-test-app';

type Stage = 'offered' | 'accepted' | 'arrived' | 'onTrip';

/** Ama, who has GH₵10 in her wallet, books Unity Hall to Main Library. After acceptance, the car is at its next waypoint. */
export async function arrangeBooking(stage: Stage, bookingOptions?: TestBookingOptions) {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 1000);
  const booking = await createTestBooking(app, rider, bookingOptions);

  if (stage === 'accepted' || stage === 'arrived') await acceptTestOffer(app, driver);
  if (stage === 'arrived') await arriveAtTestPickup(driver, booking);
  if (stage === 'onTrip') await startTestTrip(app, driver, booking);
  if (stage !== 'offered') await reportTestPosition(app, driver, stage === 'onTrip' ? booking.dropOff : booking.pickup);

  async function waitForBooking(expected: object) {
    await waitFor(async () => expect(await fetchBooking(rider, booking)).toMatchObject(expected));
  }
  return { app, driver, rider, booking, waitForBooking };
}

export async function renderBooking(...parameters: Parameters<typeof arrangeBooking>) {
  const context = await arrangeBooking(...parameters);
  const device = await renderDriverApp(context.app, { user: context.driver });
  return { ...context, device };
}

export async function renderOffDutyDriver(baseDevice = createFakeDevice()) {
  const app = await startTestApp();
  const driver = await createTestDriver(app, { isOnDuty: false });
  return { driver, device: await renderDriverApp(app, { user: driver, device: baseDevice }) };
}

export async function renderOnDutyDriver() {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  // The server discards a fix that is older than the one with which the driver went on duty.
  await advanceClock(app, 5000);
  const device = await renderDriverApp(app, { user: driver });
  await screen.findByText('Looking for rides');
  await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  return { app, driver, device, unityHall: await getTestStop(app, 'Unity Hall') };
}

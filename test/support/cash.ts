import { confirmCashReceivedEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { dropOffTestRider } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createPickedUpRide } from './driver-action-fixtures.ts';
import { fetchTestDriverState, type TestDriver } from './drivers.ts';
import { creditTestWallet } from './wallet.ts';

export type ShownCash = Pick<CashCollection, 'bookingId' | 'cashChargeIds'>;

/** Returns the cash that the driver's app shows: the oldest collection, or else what the next waypoint expects. */
export async function fetchShownCash(driver: TestDriver): Promise<ShownCash> {
  const { cashCollections, waypoints } = await fetchTestDriverState(driver);
  const shownCash = cashCollections[0] ?? waypoints[0];
  if (!shownCash?.cashDuePesewas) throw new Error(`driver ${driver.id} has no cash to collect`);
  return shownCash;
}

export function confirmTestCash(driver: TestDriver, { bookingId, cashChargeIds }: ShownCash) {
  return driver.api.request(confirmCashReceivedEndpoint, { params: { id: bookingId }, body: { cashChargeIds } });
}

/** The driver was told to collect a wallet fare of 1400 in cash. The rider has since raised their balance to 2000. */
export async function createToppedUpTrip(app: TestApp) {
  const trip = await createPickedUpRide(app, { isShared: false, paymentMethod: 'wallet' });
  const shownCash = await fetchShownCash(trip.driver);
  await creditTestWallet(app, trip.rider, 1000);
  return { ...trip, shownCash };
}

/** Continues `createToppedUpTrip` with a drop-off, which debits the wallet. */
export async function createDebitedCashTrip(app: TestApp) {
  const trip = await createToppedUpTrip(app);
  await dropOffTestRider(trip.driver, trip.booking);
  return trip;
}

import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TestClock } from 'pg-boss';
import { bookTrip, type Trip } from '../book-trip.ts';
import type { HttpClient } from '../http-client.ts';

export interface DemoClients {
  rider: HttpClient;
  driver: HttpClient;
  clock: TestClock;
}

export async function completeDemoRide({ rider, driver, clock }: DemoClients, trip: Trip): Promise<void> {
  const { id, pickupCode, durationSeconds } = await bookTrip(rider, trip);

  const fix = { ...trip.pickup, headingDegrees: 0, accuracyMeters: 5, recordedAt: new Date(clock.now()).toISOString() };
  const { offer } = await driver.request(setDutyEndpoint, { body: { isOnDuty: true, fix } });
  if (!offer) throw new Error(`booking ${id} was not offered to the demo driver`);

  await driver.request(acceptOfferEndpoint, { params: { id: offer.id } });
  await driver.request(arriveAtPickupEndpoint, { params: { id }, body: { position: fix } });
  await driver.request(pickUpRiderEndpoint, { params: { id }, body: { pickupCode } });
  await clock.setTime(clock.now() + durationSeconds * SECOND_MS);
  await driver.request(dropOffRiderEndpoint, { params: { id }, body: { position: { ...fix, ...trip.dropOff } } });
  await driver.request(setDutyEndpoint, { body: { isOnDuty: false } });
}

import { randomUUID } from 'node:crypto';
import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { createBookingEndpoint, quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TestClock } from 'pg-boss';
import type { HttpClient } from '../http-client.ts';

export interface DemoClients {
  rider: HttpClient;
  driver: HttpClient;
  clock: TestClock;
}

interface DemoTrip {
  campusId: string;
  pickup: TripLocation;
  dropOff: TripLocation;
  seatCount: number;
  isShared: boolean;
}

export async function completeDemoRide({ rider, driver, clock }: DemoClients, trip: DemoTrip): Promise<void> {
  const payment = { paymentMethod: 'wallet', remainderMethod: 'wallet' } as const;
  const quote = await rider.request(quoteTripEndpoint, { body: trip });
  const fare = calculateFare(quote.tariff, { ...trip, ...payment, leadTimeMs: 0 });
  const { id, pickupCode } = await rider.request(createBookingEndpoint, {
    body: {
      ...trip,
      ...payment,
      id: randomUUID(),
      expectedFarePesewas: fare.farePesewas,
      scheduledFor: null,
      guest: null,
      inviteeIds: [],
    },
  });

  const fix = { ...trip.pickup, headingDegrees: 0, accuracyMeters: 5, recordedAt: new Date(clock.now()).toISOString() };
  const { offer } = await driver.request(setDutyEndpoint, { body: { isOnDuty: true, fix } });
  if (!offer) throw new Error(`booking ${id} was not offered to the demo driver`);

  await driver.request(acceptOfferEndpoint, { params: { id: offer.id } });
  await driver.request(arriveAtPickupEndpoint, { params: { id }, body: { position: fix } });
  await driver.request(pickUpRiderEndpoint, { params: { id }, body: { pickupCode } });
  await clock.setTime(clock.now() + quote.durationSeconds * SECOND_MS);
  await driver.request(dropOffRiderEndpoint, { params: { id }, body: { position: { ...fix, ...trip.dropOff } } });
  await driver.request(setDutyEndpoint, { body: { isOnDuty: false } });
}

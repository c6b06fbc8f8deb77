import { randomUUID } from 'node:crypto';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import { createBookingEndpoint, quoteTripEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { Booking, BookingRequest } from '@campus-ride/domain/bookings/schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { createStopLocation, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { estimatePickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { listNearbyCarsEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import { chooseRandomItem, type RandomSource } from '../choose-random-item.ts';
import type { HttpClient } from './http-client.ts';

export interface Trip extends Pick<BookingRequest, 'campusId' | 'seatCount' | 'isShared' | 'paymentMethod'> {
  pickup: TripLocation;
  dropOff: TripLocation;
  scheduledFor?: string;
  inviteeIds?: string[];
}

export function generateTrip(campus: Campus, random: RandomSource): Trip {
  const pickup = chooseRandomItem(campus.stops, random);
  const dropOff = chooseRandomItem(
    campus.stops.filter((stop) => stop !== pickup),
    random,
  );
  return {
    campusId: campus.id,
    pickup: createStopLocation(pickup),
    dropOff: createStopLocation(dropOff),
    seatCount: 1,
    isShared: true,
    paymentMethod: 'cash',
  };
}

/** Makes the requests of the Trip options screen. */
export async function prepareBookingRequest(api: HttpClient, trip: Trip): Promise<BookingRequest> {
  const { tariff } = await api.request(quoteTripEndpoint, { body: trip });
  await api.request(estimatePickupEndpoint, { body: trip });
  await api.request(listNearbyCarsEndpoint, { params: { id: trip.campusId }, querystring: {} });

  const { scheduledFor = null, inviteeIds = [] } = trip;
  const { farePesewas } = calculateFare(tariff, { ...trip, leadTimeMs: calculateLeadTimeMs(scheduledFor, Date.now()) });
  return {
    ...trip,
    id: randomUUID(),
    scheduledFor,
    inviteeIds,
    remainderMethod: 'cash',
    guest: null,
    expectedFarePesewas: farePesewas,
  };
}

export async function bookTrip(api: HttpClient, trip: Trip): Promise<Booking> {
  return api.request(createBookingEndpoint, { body: await prepareBookingRequest(api, trip) });
}

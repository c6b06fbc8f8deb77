import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import { isOnCampus } from '@campus-ride/domain/campuses/is-on-campus';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import {
  MAX_OFF_CAMPUS_PICKUP_METERS,
  type OffCampusPickup,
  type StaffTrip,
} from '@campus-ride/domain/console/staff-bookings';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import { MAX_SEAT_COUNT } from '@campus-ride/domain/fares/schemas';
import { splitSeats } from '@campus-ride/domain/fares/split-seats';
import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';
import { getStopLocation } from '../pins/resolve-location.ts';
import { quoteLocations, type QuoteContext, type QuotedTrip } from '../quotes/quote-trip.ts';

interface QuotedCar extends Fare {
  seatCount: number;
}

export interface QuotedStaffTrip {
  trip: QuotedTrip;
  cars: QuotedCar[];
  /** The total of `cars`. */
  farePesewas: number;
}

function resolveOffCampusPickup({ boundary, stops }: Campus, pickup: OffCampusPickup): TripLocation {
  if (isOnCampus(boundary, pickup)) throw new ApiError('PICKUP_NOT_OFF_CAMPUS', 'pickup is inside the campus boundary');

  const distanceMeters = Math.round(Math.min(...stops.map((stop) => calculateDistanceMeters(stop, pickup))));
  if (distanceMeters > MAX_OFF_CAMPUS_PICKUP_METERS) {
    const message = `pickup must be within ${MAX_OFF_CAMPUS_PICKUP_METERS} m of a stop, received ${distanceMeters} m`;
    throw new ApiError('PICKUP_FAR_FROM_CAMPUS', message);
  }
  return { kind: 'pin', pinId: null, name: pickup.name, lat: pickup.lat, lng: pickup.lng };
}

/** The seats of the campus's largest car, up to the limit of one booking. */
async function getSeatCapacity(database: Database, campusId: string): Promise<number> {
  const largestCar = await database
    .selectFrom('drivers')
    .select('seatCapacity')
    .where('campusId', '=', campusId)
    .where('suspendedAt', 'is', null)
    .orderBy('seatCapacity', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.min(largestCar?.seatCapacity ?? MAX_SEAT_COUNT, MAX_SEAT_COUNT);
}

async function quoteOffCampusCars(database: Database, campus: Campus, totalSeatCount: number): Promise<QuotedCar[]> {
  const { minSeatCount, seatPricePesewas } = campus.offCampus;
  if (totalSeatCount < minSeatCount) {
    const message = `seatCount must be at least ${minSeatCount} for a pickup off campus, received ${totalSeatCount}`;
    throw new ApiError('OFF_CAMPUS_GROUP_TOO_SMALL', message);
  }

  return splitSeats(totalSeatCount, await getSeatCapacity(database, campus.id)).map((seatCount) => {
    const farePesewas = seatCount * seatPricePesewas;
    return { seatCount, isShared: false, baseFarePesewas: farePesewas, farePesewas, discountKind: null };
  });
}

/** A pickup at a stop has the app's cash fare. One off campus costs the seat price for each seat. */
export async function quoteStaffTrip(
  context: QuoteContext & { now: Date },
  campusId: string,
  request: StaffTrip,
): Promise<QuotedStaffTrip> {
  const { database, now } = context;
  const { pickup, seatCount, isShared, scheduledFor } = request;
  const campus = await getLiveCampus(database, campusId);

  const locations = {
    pickup: pickup.kind === 'stop' ? getStopLocation(campus, pickup.stopId) : resolveOffCampusPickup(campus, pickup),
    pickupLabel: null,
    dropOff: getStopLocation(campus, request.dropOffStopId),
    dropOffLabel: null,
  };
  const trip = await quoteLocations(context, campus, locations, new Date(scheduledFor ?? now));

  const leadTimeMs = calculateLeadTimeMs(scheduledFor, now);
  const cars =
    pickup.kind === 'stop'
      ? [{ seatCount, ...calculateFare(trip.tariff, { seatCount, isShared, paymentMethod: 'cash', leadTimeMs }) }]
      : await quoteOffCampusCars(database, campus, seatCount);
  return { trip, cars, farePesewas: cars.reduce((total, car) => total + car.farePesewas, 0) };
}

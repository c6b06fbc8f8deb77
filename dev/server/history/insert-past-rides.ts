import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { PICKUP_CODE_LENGTH } from '@campus-ride/domain/dispatch/schemas';
import type { EarningsTerms } from '@campus-ride/domain/earnings/calculate-earnings';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { Database, Tables } from '@campus-ride/server/database/schema';
import { generateNumericCode } from '@campus-ride/server/features/auth/generate-numeric-code';
import { addDriverRating } from '@campus-ride/server/features/drivers/queries';
import { range } from 'd3-array';
import type { Insertable } from 'kysely';
import { advanceAlongPath } from '../../advance-along-path.ts';
import type { PastBooking, PastRide } from './generate-past-rides.ts';

const TRACK_SEGMENT_COUNT = 12;

type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;

/** The columns that every past booking of a campus shares. */
export type CampusTerms = EarningsTerms & { campusId: string };

function buildBookingRow(
  ride: PastRide,
  { id, riderId, seatCount, fare }: PastBooking,
  terms: CampusTerms,
): NewRow<'bookings'> {
  const { status, trip, driverId, createdAt, scheduledFor, searchStartedAt, arrivedAt, pickedUpAt, endedAt } = ride;
  const row = {
    ...trip,
    ...fare,
    ...terms,
    id,
    riderId,
    seatCount,
    status,
    pickup: JSON.stringify(trip.pickup),
    dropOff: JSON.stringify(trip.dropOff),
    tariff: JSON.stringify(trip.tariff),
    pickupCode: generateNumericCode(PICKUP_CODE_LENGTH),
    createdAt,
    scheduledFor,
    searchStartedAt,
    endedAt,
  };
  if (status === 'noDriver') return row;
  if (status === 'cancelled') return { ...row, cancellationReason: 'rider' };

  const matchKind = ride.bookings.length > 1 ? 'pooled' : 'ownCar';
  return {
    ...row,
    rideId: ride.id,
    driverId,
    matchKind,
    arrivedAt,
    isArrivalVerified: true,
    pickedUpAt,
    dropOffOutcome: 'atDestination',
  };
}

function buildChargeRow(
  { status, endedAt }: PastRide,
  { id, riderId, paymentMethod, fare }: PastBooking,
): NewRow<'bookingCharges'> {
  return {
    bookingId: id,
    userId: riderId,
    status: status === 'completed' ? 'paid' : 'void',
    paymentMethod,
    remainderMethod: paymentMethod,
    sharePesewas: fare.farePesewas,
    passCoverPesewas: 0,
    closedAt: endedAt,
  };
}

function buildEventRows(ride: PastRide, { id: bookingId }: PastBooking): NewRow<'bookingEvents'>[] {
  const { status, driverId, endedAt } = ride;
  const creation = { bookingId, type: 'create', status: 'requested', createdAt: ride.createdAt } as const;
  if (status !== 'completed') {
    return [
      creation,
      { bookingId, type: status === 'noDriver' ? 'expireSearch' : 'cancel', status, createdAt: endedAt },
    ];
  }
  return [
    creation,
    { bookingId, driverId, type: 'match', status: 'matched', createdAt: ride.searchStartedAt },
    { bookingId, driverId, type: 'approach', status: 'driverArriving', createdAt: ride.searchStartedAt },
    { bookingId, driverId, type: 'pickUp', status: 'onTrip', createdAt: ride.pickedUpAt },
    { bookingId, driverId, type: 'complete', status, createdAt: endedAt },
  ];
}

function buildOfferRow(
  { status, driverId, searchStartedAt }: PastRide,
  { id: bookingId }: PastBooking,
): NewRow<'offers'> {
  const offerStatuses = { completed: 'accepted', cancelled: 'expired', noDriver: 'declined' } as const;
  const expiresAt = addMilliseconds(searchStartedAt, OFFER_TIMEOUT_MS);
  return { bookingId, driverId, status: offerStatuses[status], createdAt: searchStartedAt, expiresAt };
}

function buildPositionRows({ id: rideId, trip, pickedUpAt }: PastRide): NewRow<'ridePositions'>[] {
  const path = decodePolyline(trip.routePolyline);
  return range(TRACK_SEGMENT_COUNT + 1).map((index) => {
    const fraction = index / TRACK_SEGMENT_COUNT;
    const [{ lat, lng } = trip.dropOff] = advanceAlongPath(path, fraction * trip.distanceMeters);
    return { rideId, lat, lng, recordedAt: addMilliseconds(pickedUpAt, fraction * trip.durationSeconds * SECOND_MS) };
  });
}

async function insertRides(database: Database, campusId: string, completedRides: PastRide[]): Promise<void> {
  const cars = await database
    .selectFrom('drivers')
    .select(['userId as driverId', 'vehicleModel', 'vehicleColor', 'plate'])
    .execute();
  const rows = cars.flatMap((car) =>
    completedRides
      .filter(({ driverId }) => driverId === car.driverId)
      .map(({ id, searchStartedAt, endedAt }) => ({ ...car, id, campusId, startedAt: searchStartedAt, endedAt })),
  );
  await database.insertInto('rides').values(rows).execute();
  await database.insertInto('ridePositions').values(completedRides.flatMap(buildPositionRows)).execute();
}

async function insertRatings(database: Database, { driverId, bookings, endedAt }: PastRide): Promise<void> {
  for (const { id: bookingId, riderId: userId, starCount } of bookings) {
    if (starCount === null) continue;
    await database.insertInto('bookingRatings').values({ bookingId, userId, starCount, createdAt: endedAt }).execute();
    await addDriverRating(database, driverId, { starCount, previousStarCount: null });
  }
}

/** Inserts the rows directly, since dispatching each ride would take minutes. It posts nothing to the ledger. */
export async function insertPastRides(database: Database, rides: PastRide[], terms: CampusTerms): Promise<void> {
  const completedRides = rides.filter(({ status }) => status === 'completed');
  const mapBookings = <Row>(buildRow: (ride: PastRide, booking: PastBooking) => Row): Row[] =>
    rides.flatMap((ride) => ride.bookings.map((booking) => buildRow(ride, booking)));

  await insertRides(database, terms.campusId, completedRides);
  await database
    .insertInto('bookings')
    .values(mapBookings((ride, booking) => buildBookingRow(ride, booking, terms)))
    .execute();
  await database.insertInto('bookingCharges').values(mapBookings(buildChargeRow)).execute();
  await database.insertInto('bookingEvents').values(mapBookings(buildEventRows).flat()).execute();
  await database.insertInto('offers').values(mapBookings(buildOfferRow)).execute();
  for (const ride of completedRides) await insertRatings(database, ride);
}

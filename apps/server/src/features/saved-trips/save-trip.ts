import { ApiError } from '@campus-ride/domain/api/api-error';
import { isSameTrip } from '@campus-ride/domain/bookings/is-same-trip';
import { MAX_SAVED_TRIP_COUNT, type SavedTrip, type SavedTripRequest } from '@campus-ride/domain/saved-trips/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockUser } from '../auth/queries.ts';
import { buildOwnerLocations } from '../booking-records/location-views.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { assertPinDistance } from '../quotes/assert-pin-distance.ts';
import { quoteTrip } from '../quotes/quote-trip.ts';
import { listSavedTrips } from './queries.ts';

export function saveTrip(context: CoreContext, ownerId: string, request: SavedTripRequest): Promise<SavedTrip> {
  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction, ownerId);
    const savedTrips = await listSavedTrips(transaction, ownerId, request.campusId);
    const existingTrip = savedTrips.find((savedTrip) => savedTrip.id === request.id || isSameTrip(savedTrip, request));
    if (existingTrip) return existingTrip;
    if (savedTrips.length >= MAX_SAVED_TRIP_COUNT) {
      throw new ApiError('SAVED_TRIP_LIMIT_REACHED', `user ${ownerId} has ${savedTrips.length} saved trips`);
    }

    const campus = await getCampus(transaction.database, request.campusId);
    const trip = await quoteTrip(transaction, { campus, userId: ownerId }, { ...request, pickupAt: null });
    assertPinDistance(trip);
    await transaction.database
      .insertInto('savedTrips')
      .values({
        ...request,
        ownerId,
        pickup: JSON.stringify(trip.pickup),
        dropOff: JSON.stringify(trip.dropOff),
        createdAt: transaction.now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `saved trip id ${request.id} is in use`));
    return { ...request, ...buildOwnerLocations(trip), tariff: trip.tariff };
  });
}

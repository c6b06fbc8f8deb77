import type { CandidateDriver } from '@campus-ride/domain/console/bookings';
import type { CoreContext } from '../../context.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { getBooking } from '../booking-records/queries.ts';
import { assertInScope, type CampusScope } from '../campuses/campus-scope.ts';
import { createRideRequest, listVehicles } from '../ranking/fleet.ts';
import { getPlanningContext } from '../ranking/planning-context.ts';
import { rankAssignments } from '../ranking/rank-assignments.ts';

/** The drivers that `offerToDriver` accepts for the booking at this moment, soonest pickup first. */
export async function listCandidateDrivers(
  { database, routerProvider, clock }: CoreContext,
  bookingId: string,
  scope: CampusScope,
): Promise<CandidateDriver[]> {
  const now = clock.now();
  const booking = await getBooking(database, bookingId);
  assertInScope(scope, booking.campusId, `booking ${bookingId}`);

  const payerIds = database.selectFrom('bookingCharges').select('userId').where('bookingId', '=', bookingId);
  const offeredDriverIds = database
    .selectFrom('offers')
    .select('driverId')
    .where('status', '=', 'open')
    .where('bookingId', '<>', bookingId);
  const drivers = await database
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'name', 'plate'])
    .where('drivers.campusId', '=', booking.campusId)
    .where('onDutySince', 'is not', null)
    .where('id', 'not in', payerIds)
    .where('id', 'not in', offeredDriverIds)
    .execute();

  const planning = await getPlanningContext(
    { database, routerProvider, now },
    booking.campusId,
    getRoutingTime(booking, now),
  );
  const request = createRideRequest(planning, booking);
  const vehicles = await listVehicles(database, planning);
  const candidates = drivers.flatMap(({ id, name, plate }) =>
    rankAssignments(
      request,
      vehicles.filter(({ driverId }) => driverId === id),
      planning,
    )
      .slice(0, 1)
      .map(({ vehicle, pickupSeconds }) => ({
        id,
        name: name ?? plate,
        plate,
        pickupSeconds: Math.round(pickupSeconds),
        isIdle: vehicle.waypoints.length === 0,
      })),
  );
  return candidates.sort((first, second) => first.pickupSeconds - second.pickupSeconds);
}

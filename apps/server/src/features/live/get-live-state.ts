import type { LiveCar, LiveState } from '@campus-ride/domain/console/live';
import { getStartOfDay } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { pickupTimeExpression } from '../booking-records/awaiting-pickup.ts';
import { isInProgress } from '../booking-records/booking-times.ts';
import { buildCarPosition } from '../drivers/position-queries.ts';
import type { Vehicle } from '../ranking/assignment.ts';
import { listVehicles } from '../ranking/fleet.ts';
import { getPlanningContext } from '../ranking/planning-context.ts';
import { calculateSchedule } from '../rides/ride-plan.ts';
import { isUnmapped } from '../routing/add-unmapped-legs.ts';
import type { Router } from '../routing/router.ts';
import { listBookingSummaries } from '../support/booking-summaries.ts';

/** Maps each booking id to the seconds until its pickup, unless the way there leaves the mapped roads. */
function calculatePickupEtas(router: Router, vehicles: Vehicle[]): Map<string, number> {
  const etaByBookingId = new Map<string, number>();
  for (const { position, waypoints } of vehicles) {
    const schedule = calculateSchedule(router, position, waypoints);
    waypoints.forEach(({ bookingId, kind }, index) => {
      const etaSeconds = schedule[index] ?? Infinity;
      const isMapped = ![{ position }, ...waypoints.slice(0, index + 1)].some((point) => isUnmapped(point.position));
      if (kind === 'pickup' && isMapped && Number.isFinite(etaSeconds)) {
        etaByBookingId.set(bookingId, Math.round(etaSeconds));
      }
    });
  }
  return etaByBookingId;
}

async function listCars(
  database: Database,
  campusId: string,
  vehicles: Vehicle[],
  bookings: BookingRow[],
): Promise<LiveCar[]> {
  const driversQuery = database
    .selectFrom('drivers')
    .where('drivers.campusId', '=', campusId)
    .where('onDutySince', 'is not', null);
  const drivers = await driversQuery
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name', 'plate'])
    .orderBy('name')
    .orderBy('userId')
    .execute();
  const positions = await driversQuery
    .innerJoin('driverPositions', 'driverId', 'userId')
    .selectAll('driverPositions')
    .execute();

  return drivers.map(({ userId, name, plate }) => {
    const position = positions.find(({ driverId }) => driverId === userId);
    const assignedBookings = bookings.filter(({ driverId }) => driverId === userId);
    return {
      driverId: userId,
      driverName: name ?? plate,
      plate,
      position: position ? buildCarPosition(position) : null,
      isOnline: vehicles.some(({ driverId }) => driverId === userId),
      isIdle: assignedBookings.length === 0,
      occupiedSeatCount: assignedBookings
        .filter(({ status }) => status === 'onTrip')
        .reduce((total, { seatCount }) => total + seatCount, 0),
    };
  });
}

function getStatistics(
  database: Database,
  campusId: string,
  now: Date,
): Promise<Pick<LiveState, 'medianWaitSeconds' | 'completedTodayCount'>> {
  const medianWaitSeconds = sql<number | null>`(
    select percentile_disc(0.5) within group (
      order by extract(epoch from coalesce(arrived_at, picked_up_at) - created_at)::integer
    )
    from bookings
    where campus_id = ${campusId} and search_started_at >= ${addMilliseconds(now, -HOUR_MS)} and scheduled_for is null
  )`;
  const completedTodayCount = sql<number>`(
    select count(*)::integer from bookings
    where campus_id = ${campusId} and ended_at >= ${getStartOfDay(now)} and status = 'completed'
  )`;
  return database
    .selectNoFrom([medianWaitSeconds.as('medianWaitSeconds'), completedTodayCount.as('completedTodayCount')])
    .executeTakeFirstOrThrow();
}

export async function getLiveState(
  { database, routerProvider, clock }: CoreContext,
  campusId: string,
): Promise<LiveState> {
  const now = clock.now();
  const planning = await getPlanningContext({ database, routerProvider, now }, campusId);
  const vehicles = await listVehicles(database, planning);
  const etaByBookingId = calculatePickupEtas(planning.router, vehicles);
  const bookings = await database
    .selectFrom('bookings')
    .selectAll()
    .where('campusId', '=', campusId)
    .where('endedAt', 'is', null)
    .where(pickupTimeExpression, '<=', addMilliseconds(now, HOUR_MS))
    .orderBy(pickupTimeExpression)
    .orderBy('id')
    .execute();
  const activeBookings = await listBookingSummaries(database, bookings.filter(isInProgress));

  return {
    generatedAt: now.toISOString(),
    cars: await listCars(database, campusId, vehicles, bookings),
    activeBookings: activeBookings.map((booking) => ({
      ...booking,
      pickupEtaSeconds: etaByBookingId.get(booking.id) ?? null,
    })),
    upcomingBookings: await listBookingSummaries(
      database,
      bookings.filter((booking) => !isInProgress(booking)),
    ),
    ...(await getStatistics(database, campusId, now)),
  };
}

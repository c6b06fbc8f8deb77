import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import {
  ROUTINE_LEAD_TIME_MS,
  type Routine,
  type RoutineDate,
  type RoutinePayment,
} from '@campus-ride/domain/routines/schemas';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getBookingView } from '../bookings/booking-view.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { quoteStoredTrip } from '../quotes/quote-stored-trip.ts';
import { priceOccurrence } from './price-occurrence.ts';
import { getRoutine, listRoutines, type RoutineKey } from './queries.ts';
import { getRiderSchedule, listRoutineDates, type RiderSchedule } from './routine-dates.ts';

const RIDE_STATUSES: RoutineDate['status'][] = ['planned', 'booked', 'dispatched'];

function isBookable({ status }: RoutineDate): boolean {
  return status === 'planned' || status === 'notBooked';
}

function markUnavailable(date: RoutineDate): RoutineDate {
  return isBookable(date) ? { ...date, status: 'unavailable' } : date;
}

async function markRoadClosure(
  { routerProvider }: CoreContext,
  campus: Campus,
  { pickup, dropOff }: Pick<Routine, 'pickup' | 'dropOff'>,
  date: RoutineDate,
): Promise<RoutineDate> {
  if (!isBookable(date)) return date;
  const router = await routerProvider.getRouter(campus, new Date(date.rideAt));
  return router.isCutOff(pickup) || router.isCutOff(dropOff) ? { ...date, status: 'roadClosed' } : date;
}

async function getBookedPayment(database: Database, routine: RoutineRow, bookingId: string): Promise<RoutinePayment> {
  const { charge } = await getBookingView(database, { bookingId, userId: routine.riderId });
  const { paymentMethod, amountDuePesewas } = charge;
  if (routine.paymentMethod === 'pass' && paymentMethod === 'cash') {
    return { paymentMethod, amountDuePesewas, warning: 'noPass' };
  }
  const isBookedAsCash = routine.paymentMethod === 'wallet' && paymentMethod === 'cash';
  return { paymentMethod, amountDuePesewas, warning: charge.isCashExpected || isBookedAsCash ? 'lowBalance' : null };
}

function getPlannedPayment(
  database: Database,
  routine: RoutineRow,
  rideAt: Date,
  tariff: Tariff,
): Promise<RoutinePayment> {
  const requestedAt = addMilliseconds(rideAt, -ROUTINE_LEAD_TIME_MS);
  return priceOccurrence(database, routine, { rideAt, requestedAt }, tariff);
}

async function buildRoutineView(
  context: CoreContext,
  routine: RoutineRow,
  campus: Campus,
  schedule: RiderSchedule,
): Promise<Routine> {
  const { database, clock } = context;
  const { pickup, dropOff, tariff } = await quoteStoredTrip(context, { campus, userId: routine.riderId }, routine);
  const scheduledDates = await listRoutineDates(database, routine, schedule);
  const dates = tariff
    ? await Promise.all(scheduledDates.map((date) => markRoadClosure(context, campus, { pickup, dropOff }, date)))
    : scheduledDates.map(markUnavailable);
  const nextRideAt = dates.find(({ status }) => RIDE_STATUSES.includes(status))?.rideAt ?? null;

  // A dispatched booking can have the routine's earlier settings, and its own screen shows how it is paid.
  const nextBooking = schedule.openBookings.find(
    ({ routineId, scheduledFor, searchStartedAt }) =>
      routineId === routine.id && scheduledFor?.toISOString() === nextRideAt && !searchStartedAt,
  );
  const payment = nextBooking
    ? await getBookedPayment(database, routine, nextBooking.id)
    : tariff && (await getPlannedPayment(database, routine, new Date(nextRideAt ?? clock.now()), tariff));
  return { ...routine, pickup, dropOff, dates, nextRideAt, payment };
}

export async function getRoutineView(context: CoreContext, routineKey: RoutineKey): Promise<Routine> {
  const { database, clock } = context;
  const { riderId } = routineKey;
  const routine = await getRoutine(database, routineKey);
  const schedule = await getRiderSchedule(
    { database, now: clock.now() },
    riderId,
    await listRoutines(database, riderId),
  );
  return buildRoutineView(context, routine, await getCampus(database, routine.campusId), schedule);
}

export async function listRoutineViews(context: CoreContext, riderId: string): Promise<Routine[]> {
  const { database, clock } = context;
  const routines = await listRoutines(database, riderId);
  const schedule = await getRiderSchedule({ database, now: clock.now() }, riderId, routines);
  const routineViews: Routine[] = [];
  let campus: Campus | undefined;

  for (const routine of routines) {
    if (campus?.id !== routine.campusId) campus = await getCampus(database, routine.campusId);
    routineViews.push(await buildRoutineView(context, routine, campus, schedule));
  }
  return routineViews;
}

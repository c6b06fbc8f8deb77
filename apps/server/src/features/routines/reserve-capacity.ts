import { ApiError } from '@campus-ride/domain/api/api-error';
import { MAX_LEAD_TIME_MS, MIN_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import { findNearestFreeTimes } from '@campus-ride/domain/service-calendar/alternative-times';
import { getNextOpenTime } from '@campus-ride/domain/service-calendar/opening-times';
import { findPickupTimeError, type PickupTimeError } from '@campus-ride/domain/service-calendar/pickup-time';
import type { PickupAvailability } from '@campus-ride/domain/service-calendar/schemas';
import { isSameSlot } from '@campus-ride/domain/service-calendar/slots';
import { isSameDate, type TimeRange } from '@campus-ride/domain/time/calendar-dates';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { getServiceCalendar } from '../calendar-records/get-service-calendar.ts';
import { listFullSlots } from '../calendar-records/pickup-capacity.ts';
import { listUnrecordedOccurrences } from './occurrences.ts';
import { findRoutine, listUpcomingRoutineBookings, type RoutineKey } from './queries.ts';

/** The week after the booking window holds only routines, and every later week holds no more than it does. */
function getReservationRange(now: Date): TimeRange {
  return { from: addMilliseconds(now, MIN_LEAD_TIME_MS), to: addMilliseconds(now, MAX_LEAD_TIME_MS + WEEK_MS) };
}

/** The pickup times at which the routine counts towards the capacity of `campusId`. */
async function listReservedTimes(
  { database, now }: TransactionContext,
  routineKey: RoutineKey,
  campusId: string,
): Promise<Date[]> {
  const routine = await findRoutine(database, routineKey);
  if (routine?.campusId !== campusId) return [];

  const bookings = await listUpcomingRoutineBookings(database, routine.id);
  const bookedTimes = bookings.filter((booking) => booking.campusId === campusId).map(getPickupTime);
  if (routine.status === 'paused') return bookedTimes;
  return [...bookedTimes, ...(await listUnrecordedOccurrences(database, routine, getReservationRange(now)))];
}

function hasTimeInSlot(times: Date[], slotTime: Date): boolean {
  return times.some((time) => isSameSlot(time, slotTime));
}

/** Throws if one of `rideTimes` is full, or if all of them are closed. */
function assertTimesAvailable(availability: PickupAvailability, rideTimes: Date[]): void {
  const findError = (rideAt: Date): PickupTimeError | null =>
    findPickupTimeError(availability, rideAt, addMilliseconds(rideAt, -ROUTINE_LEAD_TIME_MS));

  const [firstRideAt] = rideTimes;
  if (firstRideAt && rideTimes.every((rideAt) => findError(rideAt) === 'SERVICE_CLOSED')) {
    const opensAtMs = getNextOpenTime(availability, firstRideAt).getTime();
    throw new ApiError('SERVICE_CLOSED', 'every new occurrence is outside the service hours', { opensAtMs });
  }

  const fullRideAt = rideTimes.find((rideAt) => findError(rideAt) === 'PICKUP_TIME_FULL');
  if (!fullRideAt) return;

  const nearestFreeTimes = findNearestFreeTimes(fullRideAt, (candidate) => {
    if (findError(candidate) || !isSameDate(candidate, fullRideAt)) return false;
    const offsetMs = candidate.getTime() - fullRideAt.getTime();
    return rideTimes.every((rideAt) => findError(addMilliseconds(rideAt, offsetMs)) !== 'PICKUP_TIME_FULL');
  });
  throw new ApiError('PICKUP_TIME_FULL', `the slot of ${fullRideAt.toISOString()} is full`, nearestFreeTimes);
}

/**
 * Runs `changeRoutine` under the campus lock, and throws unless the slots that it newly reserves are available. Slots
 * that the routine held before are honoured, even above the capacity. `campusId` and `time` are its new values.
 */
export async function runWithCapacityCheck(
  transaction: TransactionContext,
  { campusId, time, ...routineKey }: RoutineKey & Pick<RoutineRow, 'campusId' | 'time'>,
  changeRoutine: () => Promise<void>,
): Promise<void> {
  const { database, now } = transaction;
  await lockCampus(database, campusId);
  const { serviceHours } = await getServiceCalendar(database, campusId, now);
  const range = getReservationRange(now);
  const fullSlots = await listFullSlots(database, campusId, range, time);
  const previousTimes = await listReservedTimes(transaction, routineKey, campusId);

  await changeRoutine();

  const reservedTimes = await listReservedTimes(transaction, routineKey, campusId);
  const newTimes = reservedTimes.filter((reservedTime) => !hasTimeInSlot(previousTimes, reservedTime));

  // Counting every slot is slow with thousands of routines, and only a refusal needs it, for its alternative times.
  if (fullSlots.some((slot) => hasTimeInSlot(newTimes, new Date(slot)))) {
    const fullSlotsAfterChange = await listFullSlots(database, campusId, range);
    fullSlots.push(...fullSlotsAfterChange.filter((slot) => !hasTimeInSlot(newTimes, new Date(slot))));
  }
  // A routine outlasts a closure, so it needs capacity on closed dates too.
  assertTimesAvailable({ serviceHours, closures: [], fullSlots }, newTimes);
}

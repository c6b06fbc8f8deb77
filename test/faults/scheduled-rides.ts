import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { createBookingEndpoint, listUpcomingBookingsEndpoint } from '@campus-ride/domain/bookings/endpoints';
import type { BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { saveRoutineEndpoint } from '@campus-ride/domain/routines/endpoints';
import { formatOccurrenceDate } from '@campus-ride/domain/routines/list-occurrences';
import { getIsoWeekday } from '@campus-ride/domain/time/calendar-dates';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { TestUser } from '@campus-ride/test-support/users';
import type { Simulation } from './simulation.ts';

const POLLING_INTERVAL_MS = 500;

/** The pickup time whose search starts now. */
function getDuePickupTime() {
  return new Date(Date.now() + DISPATCH_LEAD_TIME_MS);
}

export function createScheduledBooking({ backdatedNetwork }: Simulation, rider: TestUser, request: BookingRequest) {
  const body = { ...request, scheduledFor: getDuePickupTime().toISOString() };
  return backdatedNetwork.createApiClient(rider.sessionToken).request(createBookingEndpoint, { body });
}

/** Saves a routine with one occurrence, and resolves to the booking that a server's job creates for it. */
export async function createRoutineBooking(simulation: Simulation, rider: TestUser, request: BookingRequest) {
  const { backdatedNetwork, acknowledged, signal } = simulation;
  const rideAt = getDuePickupTime();
  const schedule = {
    time: convertToCampusTime(rideAt).format('HH:mm'),
    weekdays: [getIsoWeekday(rideAt)],
    endDate: formatOccurrenceDate(rideAt),
  };
  const routine = await backdatedNetwork
    .createApiClient(rider.sessionToken)
    .request(saveRoutineEndpoint, { params: { id: randomUUID() }, body: { ...request, ...schedule } });
  acknowledged.routineIds.push(routine.id);

  for (;;) {
    await setTimeout(POLLING_INTERVAL_MS, null, { signal });
    const { items } = await rider.api.request(listUpcomingBookingsEndpoint, { querystring: {} });
    const booking = items.find(({ routineId }) => routineId === routine.id);
    if (booking) return booking;
  }
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { listPayerIds } from '../booking-records/queries.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import type { Assignment } from '../ranking/assignment.ts';
import { createRideRequest, listVehicles } from '../ranking/fleet.ts';
import { getPlanningContext } from '../ranking/planning-context.ts';
import { rankAssignments } from '../ranking/rank-assignments.ts';
import { createOffer, offerWaitingBookings } from './offer-bookings.ts';
import { closeOffer, findOpenOffer } from './offers.ts';

async function getAssignment(
  transaction: TransactionContext,
  booking: BookingRow,
  driverId: string,
): Promise<Assignment> {
  const { database, now } = transaction;
  const createError = (reason: string): ApiError => new ApiError('DRIVER_UNAVAILABLE', `driver ${driverId} ${reason}`);
  if ((await listPayerIds(database, booking.id)).includes(driverId)) throw createError('is a payer of the booking');
  if (await findOpenOffer(database, 'driverId', driverId)) throw createError('has an open offer for another booking');

  const planning = await getPlanningContext(transaction, booking.campusId, getRoutingTime(booking, now));
  const vehicle = (await listVehicles(database, planning)).find((candidate) => candidate.driverId === driverId);
  if (!vehicle) throw createError(`is not online on campus ${booking.campusId}`);

  const [assignment] = rankAssignments(createRideRequest(planning, booking), [vehicle], planning);
  if (!assignment) throw createError('cannot take the booking within the seat, wait and detour limits');
  return assignment;
}

/** Offers a searching booking to the driver whom an operator chose, in place of its open offer. The driver may decline. */
export async function offerToDriver(
  transaction: TransactionContext,
  { bookingId, driverId }: { bookingId: string; driverId: string },
): Promise<void> {
  const { database, now } = transaction;
  const lockedBooking = await lockCampusAndBooking(database, bookingId);
  if (lockedBooking.status !== 'requested' || lockedBooking.searchDeadlineAt === null) {
    throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} is not searching for a driver`);
  }

  const openOffer = await findOpenOffer(database, 'bookingId', bookingId);
  if (openOffer?.driverId === driverId) return;
  const assignment = await getAssignment(transaction, lockedBooking, driverId);
  if (openOffer) await closeOffer(transaction, openOffer, 'withdrawn');

  const timeoutAt = addMilliseconds(now, OFFER_TIMEOUT_MS);
  const searchDeadlineAt = lockedBooking.searchDeadlineAt > timeoutAt ? lockedBooking.searchDeadlineAt : timeoutAt;
  const booking = await updateBooking(transaction, bookingId, { searchDeadlineAt });
  await createOffer(transaction, { booking, assignment });
  if (openOffer) await offerWaitingBookings(transaction, booking.campusId);
}

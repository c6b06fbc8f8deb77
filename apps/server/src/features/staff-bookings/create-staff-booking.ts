import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { isSameLocation } from '@campus-ride/domain/campuses/is-same-location';
import type { StaffBooking, StaffBookingRequest, StaffTrip } from '@campus-ride/domain/console/staff-bookings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { assertCanBook, assertNoOverlap } from '../bookings/booking-limits.ts';
import { assertExpectedFare } from '../bookings/create-booking.ts';
import { openBooking } from '../bookings/open-booking.ts';
import { assertPickupTime } from '../calendar-records/assert-pickup-time.ts';
import { assertBelowDebtLimit } from '../debt-records/queries.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { lockPassenger } from './lock-passenger.ts';
import { findStaffBooking, type StoredStaffBooking } from './queries.ts';
import { quoteStaffTrip, type QuotedStaffTrip } from './quote-staff-trip.ts';

/** A phone call does not prove who is calling, so staff never spend a wallet or a pass. */
const CASH_PAYMENT = { paymentMethod: 'cash', remainderMethod: 'cash' } as const;

interface NewStaffBooking extends StaffBookingRequest, OperatorRequest {
  campusId: string;
  /** The total that the passenger was told, if any. */
  expectedFarePesewas?: number;
}

function isSameRequest(stored: StoredStaffBooking, riderId: string, trip: StaffTrip): boolean {
  const { pickup, dropOffStopId, seatCount, scheduledFor } = trip;
  return (
    stored.riderId === riderId &&
    isSameLocation(stored.pickup, pickup.kind === 'stop' ? pickup : { ...pickup, kind: 'pin', pinId: null }) &&
    isSameLocation(stored.dropOff, { kind: 'stop', stopId: dropOffStopId }) &&
    stored.cars.reduce((total, car) => total + car.seatCount, 0) === seatCount &&
    stored.scheduledFor === (scheduledFor && new Date(scheduledFor).toISOString())
  );
}

/** An account's holder rides in the first car. Every other car is a guest booking, whose details come by SMS. */
async function openCarBookings(
  transaction: TransactionContext,
  user: UserRow,
  { trip, cars }: QuotedStaffTrip,
  request: NewStaffBooking,
): Promise<void> {
  const { id: requestId, campusId, actor, reason } = request;
  const scheduledFor = request.trip.scheduledFor === null ? null : new Date(request.trip.scheduledFor);
  const hasAccount = user.accountlessPhone === null;
  if (hasAccount) await assertNoOverlap(transaction, user.id, scheduledFor);

  const commonDetails = {
    ...CASH_PAYMENT,
    campusId,
    riderId: user.id,
    routineId: null,
    inviteeIds: [],
    scheduledFor,
    trip,
  };
  for (const [carIndex, { seatCount, ...fare }] of cars.entries()) {
    const id = randomUUID();
    const guest = hasAccount && carIndex === 0 ? null : request.passenger;
    await assertPickupTime(transaction, campusId, scheduledFor);
    await openBooking(transaction, { ...commonDetails, id, guest, seatCount, isShared: fare.isShared, fare });
    await transaction.database
      .insertInto('staffBookings')
      .values({ bookingId: id, requestId, carNumber: carIndex + 1, carCount: cars.length })
      .execute();
    await recordAuditEntry(transaction, actor, {
      action: 'booking.create',
      campusId,
      subject: { type: 'booking', id },
      reason,
      details: { seatCount, farePesewas: fare.farePesewas, offCampus: request.trip.pickup.kind === 'offCampus' },
    });
  }
}

function composeConfirmationSms(
  { trip, cars, farePesewas }: QuotedStaffTrip,
  seatCount: number,
  pickupAt: string,
): string {
  return [
    `Campus Ride: you're booked from ${trip.pickup.name} to ${trip.dropOff.name} on ${formatDateAndTime(pickupAt)}.`,
    `${formatCount(seatCount, 'seat')} in ${formatCount(cars.length, 'car')}, ${formatCedis(farePesewas)} in cash.`,
    "We'll tell you when a driver is on the way.",
  ].join(' ');
}

/** Books every car of a trip for a passenger who called or texted, or none. A repeat returns the stored cars. */
export async function createStaffBooking(
  transaction: TransactionContext,
  request: NewStaffBooking,
): Promise<StaffBooking> {
  const { database } = transaction;
  const { id, campusId, trip, passenger } = request;
  await claimRequestId(transaction, id);
  const user = await lockPassenger(transaction, campusId, request);

  const replayedBooking = await findStaffBooking(database, id);
  if (replayedBooking && isSameRequest(replayedBooking, user.id, trip)) return replayedBooking;
  if (replayedBooking) throw new ApiError('ID_CONFLICT', `id ${id} belongs to a booking with other details`);

  assertCanBook(user);
  await assertBelowDebtLimit(database, user.id);
  // The lock keeps a road closure from being added between the quote and the bookings.
  await lockCampus(database, campusId);
  const quote = await quoteStaffTrip(transaction, campusId, trip);
  assertExpectedFare(quote, request.expectedFarePesewas ?? quote.farePesewas);
  await openCarBookings(transaction, user, quote, request);

  const booking = await findStaffBooking(database, id);
  if (!booking) throw new Error(`request ${id} stored no booking`);
  if (trip.scheduledFor !== null) {
    const text = composeConfirmationSms(quote, trip.seatCount, trip.scheduledFor);
    const bookingId = booking.cars[0]?.bookingId;
    await enqueueSms(transaction, { accountId: user.id, bookingId, to: passenger.phone, text, purpose: 'guest' });
  }
  return booking;
}

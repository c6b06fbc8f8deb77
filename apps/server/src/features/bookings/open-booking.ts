import { ApiError } from '@campus-ride/domain/api/api-error';
import type { BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { PICKUP_CODE_LENGTH } from '@campus-ride/domain/dispatch/schemas';
import type { Fare } from '@campus-ride/domain/fares/calculate-fare';
import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { generateNumericCode } from '../auth/generate-numeric-code.ts';
import { addCharge } from '../booking-records/charges.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { appendBookingEvent } from '../booking-records/transition-booking.ts';
import { getEarningsTerms } from '../campuses/get-earnings-terms.ts';
import { createGroup } from '../group-records/create-group.ts';
import { requestDispatch } from '../offers/request-dispatch.ts';
import type { QuotedTrip } from '../quotes/quote-trip.ts';
import { assertAvailableBalance } from '../wallet/available-balance.ts';
import { scheduleReminder } from './booking-reminder.ts';

interface NewBooking extends Omit<BookingRequest, 'pickup' | 'dropOff' | 'scheduledFor' | 'expectedFarePesewas'> {
  riderId: string;
  routineId: string | null;
  scheduledFor: Date | null;
  trip: QuotedTrip;
  fare: Fare;
}

async function insertBooking({ database, now }: TransactionContext, newBooking: NewBooking): Promise<BookingRow> {
  const { id, riderId, campusId, routineId, seatCount, scheduledFor, guest, trip, fare } = newBooking;
  const isGroup = newBooking.inviteeIds.length > 0;

  return database
    .insertInto('bookings')
    .values({
      ...trip,
      ...fare,
      ...(await getEarningsTerms(database, campusId, trip.tariff)),
      id,
      riderId,
      campusId,
      routineId,
      seatCount,
      scheduledFor,
      pickup: JSON.stringify(trip.pickup),
      dropOff: JSON.stringify(trip.dropOff),
      tariff: JSON.stringify(trip.tariff),
      pickupCode: generateNumericCode(PICKUP_CODE_LENGTH),
      guestName: guest?.name,
      guestPhone: guest?.phone,
      isGroup,
      isAwaitingGroup: isGroup,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `booking id ${id} is in use`));
}

/** Stores a quoted booking, reserves its pass or its wallet fare, and sends its invites or starts its dispatch. */
export async function openBooking(transaction: TransactionContext, newBooking: NewBooking): Promise<void> {
  const { riderId, paymentMethod, remainderMethod, inviteeIds, fare } = newBooking;
  await lockCampus(transaction.database, newBooking.campusId);
  if (fare.discountKind === 'wallet') await assertAvailableBalance(transaction.database, riderId, fare.farePesewas);

  const booking = await insertBooking(transaction, newBooking);
  await appendBookingEvent(transaction, booking, 'create');

  const sharePesewas = calculateGroupShares(booking.farePesewas, inviteeIds.length + 1).organiserSharePesewas;
  await addCharge(transaction, booking, { userId: riderId, paymentMethod, remainderMethod, sharePesewas });
  await scheduleReminder(transaction, booking);

  if (booking.isGroup) await createGroup(transaction, booking, newBooking);
  else await requestDispatch(transaction, booking);
}

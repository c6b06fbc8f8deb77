import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { cancelLockedBooking } from '../bookings/cancel-booking.ts';
import { getGroup } from '../group-records/queries.ts';
import { updateGroupHold } from './update-group-hold.ts';

export async function confirmGroupRequote(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  expectedSharePesewas: number,
): Promise<void> {
  const { id: bookingId, status, farePesewas, seatCount } = lockedBooking;
  const group = await getGroup(transaction.database, bookingId);
  if (status === 'cancelled') throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} is cancelled`);
  if (group.requoteDeadlineAt === null) return;

  const sharePesewas = calculateGroupShares(farePesewas, seatCount).organiserSharePesewas;
  if (sharePesewas !== expectedSharePesewas) {
    throw new ApiError('FARE_CHANGED', `sharePesewas is ${sharePesewas}, expected ${expectedSharePesewas}`, {
      farePesewas,
    });
  }

  await transaction.database
    .updateTable('bookingGroups')
    .set({ confirmedSharePesewas: sharePesewas, requoteDeadlineAt: null })
    .where('bookingId', '=', bookingId)
    .execute();
  await updateGroupHold(transaction, lockedBooking);
}

export async function expireGroupRequote(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  { seatCount }: { seatCount: number },
): Promise<void> {
  const { requoteDeadlineAt } = await getGroup(transaction.database, lockedBooking.id);
  if (lockedBooking.endedAt !== null || requoteDeadlineAt === null || lockedBooking.seatCount !== seatCount) return;
  await cancelLockedBooking(transaction, lockedBooking, { type: 'cancel', reason: 'groupUnconfirmed' });
}

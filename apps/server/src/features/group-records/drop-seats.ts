import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import { holdsSeat } from '@campus-ride/domain/groups/holds-seat';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { GroupInviteRow } from '../../database/tables/groups.ts';
import { calculateChargeAmounts, removeCharge, updateCharge } from '../booking-records/charges.ts';
import { listCharges } from '../booking-records/queries.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { calculateRequoteDeadline } from './group-deadlines.ts';
import { expireGroupRequoteJob } from './job-definitions.ts';
import { notifyRequote } from './notify-requote.ts';
import { publishGroupChange } from './publish-group-change.ts';
import { getGroup, listInvites, updateInvites } from './queries.ts';
import { requoteFare } from './requote-fare.ts';

async function redistributeShares(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { database } = transaction;
  const { organiserSharePesewas, memberSharePesewas } = calculateGroupShares(booking.farePesewas, booking.seatCount);

  const invites = await listInvites(database, booking.id);
  await updateInvites(database, invites.filter(holdsSeat), { sharePesewas: memberSharePesewas });

  for (const charge of await listCharges(database, booking.id)) {
    const isOrganiser = charge.userId === booking.riderId;
    const sharePesewas = isOrganiser ? organiserSharePesewas : memberSharePesewas;
    await updateCharge(transaction, charge, calculateChargeAmounts(booking, charge.paymentMethod, sharePesewas));
    if (isOrganiser || sharePesewas === charge.sharePesewas) continue;

    await notifyUser(transaction, charge.userId, {
      kind: 'groupUpdate',
      title: `Your share is now ${formatCedis(sharePesewas)}`,
      body: `It was ${formatCedis(charge.sharePesewas)}. A friend can’t make the ride to ${booking.dropOff.name}.`,
      target: { type: 'booking', id: booking.id },
    });
  }
}

async function requestConfirmation(
  transaction: TransactionContext,
  booking: BookingRow,
  requoteDeadlineAt: Date,
): Promise<void> {
  const { id: bookingId, seatCount } = booking;
  await transaction.database
    .updateTable('bookingGroups')
    .set({ requoteDeadlineAt })
    .where('bookingId', '=', bookingId)
    .execute();
  await transaction.enqueueJob(expireGroupRequoteJob, { bookingId, seatCount }, { startAfter: requoteDeadlineAt });
  await notifyRequote(transaction, booking);
}

/** Removes the seats of `droppedInvites`, re-quotes the fare, and holds dispatch until the organiser confirms it. */
export async function dropSeats(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  droppedInvites: GroupInviteRow[],
  status: 'declined' | 'withdrawn' | 'expired' | 'missed',
): Promise<void> {
  if (droppedInvites.length === 0) return;

  const { database, now } = transaction;
  const bookingId = lockedBooking.id;
  await updateInvites(database, droppedInvites, { status });
  for (const { inviteeId } of droppedInvites) await removeCharge(transaction, { bookingId, userId: inviteeId });

  const group = await getGroup(database, bookingId);
  const seatCount = lockedBooking.seatCount - droppedInvites.length;
  const fare = await requoteFare(database, lockedBooking, group, seatCount);
  const booking = await updateBooking(transaction, bookingId, {
    ...fare,
    seatCount,
    isAwaitingGroup: true,
    lateRiderIds: [],
  });

  await redistributeShares(transaction, booking);
  await requestConfirmation(transaction, booking, calculateRequoteDeadline(group, now));
  await publishGroupChange(transaction, bookingId);
}

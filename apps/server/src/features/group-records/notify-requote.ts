import { calculateGroupShares } from '@campus-ride/domain/fares/group-shares';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { getGroup } from './queries.ts';

/** Asks the organiser of an open booking to confirm its re-quote, if it has one. */
export async function notifyRequote(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { requoteDeadlineAt } = await getGroup(transaction.database, booking.id);
  if (requoteDeadlineAt === null) return;

  const { organiserSharePesewas } = calculateGroupShares(booking.farePesewas, booking.seatCount);
  const deadline = formatDateAndTime(requoteDeadlineAt);
  await notifyUser(transaction, booking.riderId, {
    kind: 'requote',
    title: `Your share is now ${formatCedis(organiserSharePesewas)}`,
    body: `A friend can’t make the ride to ${booking.dropOff.name}. To keep it, confirm by ${deadline}.`,
    target: { type: 'booking', id: booking.id },
  });
}

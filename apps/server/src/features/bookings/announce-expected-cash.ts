import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import { allocateBalance } from '@campus-ride/domain/wallet/allocate-balance';
import { formatChargeSubject } from '@campus-ride/domain/wallet/format-charge-subject';
import type { OpenWalletCharge } from '@campus-ride/domain/wallet/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { updateCharge } from '../booking-records/charges.ts';
import { sendGuestSmsJob } from '../booking-records/job-definitions.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { listOpenWalletCharges } from '../booking-records/open-wallet-charges.ts';
import type { BookingAccess } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { getWalletBalance, lockWallet } from '../wallet-records/queries.ts';

/** The open charges whose `isCashExpected` no longer matches the balance. */
async function listOutdatedCharges(database: Database, userId: string): Promise<OpenWalletCharge[]> {
  const charges = await listOpenWalletCharges(database, userId);
  const { unfundedCharges } = allocateBalance(await getWalletBalance(database, userId), charges);
  return charges.filter((charge) => charge.isCashExpected !== unfundedCharges.includes(charge));
}

async function announceChargeChange(
  transaction: TransactionContext,
  access: BookingAccess,
  canTopUp: boolean,
): Promise<void> {
  const { database } = transaction;
  const { bookingId, userId } = access;
  await lockCampusAndBooking(database, bookingId);
  await lockWallet(database, userId);
  const outdatedCharges = await listOutdatedCharges(database, userId);
  const charge = outdatedCharges.find((outdatedCharge) => outdatedCharge.bookingId === bookingId);
  if (!charge) return;

  const isCashExpected = !charge.isCashExpected;
  await updateCharge(transaction, access, { isCashExpected });
  await markBookingChanged(transaction, bookingId);
  if (charge.guestName !== null) await transaction.enqueueJob(sendGuestSmsJob, { bookingId });
  if (!isCashExpected) return;

  const topUpAdvice = canTopUp ? ' Top up before drop-off to pay from it.' : '';
  await notifyUser(transaction, userId, {
    kind: 'cashExpected',
    title: `${formatChargeSubject(charge)} will be ${formatCedis(charge.amountDuePesewas)} in cash`,
    body: `Your wallet doesn’t cover the ride on ${formatDateAndTime(charge.pickupAt)}.${topUpAdvice}`,
    target: { type: 'booking', id: bookingId },
  });
}

/** Tells the payer and any guest of each wallet ride that has become cash, and the guest of each that no longer is. */
export async function announceExpectedCash(context: AppContext, { userId }: { userId: string }): Promise<void> {
  const canTopUp = context.paymentGateway !== null;
  for (const { bookingId } of await listOutdatedCharges(context.database, userId)) {
    await runInTransaction(context, (transaction) =>
      announceChargeChange(transaction, { bookingId, userId }, canTopUp),
    );
  }
}

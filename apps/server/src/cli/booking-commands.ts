import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { confirmCashDue } from '../features/cash/record-cash-payment.ts';
import { endBooking } from '../features/operator/end-booking.ts';
import { refundBooking } from '../features/refunds/refund-booking.ts';
import { listDispatchedBookings } from '../features/reports/booking-queries.ts';
import { formatContact } from './format-contact.ts';
import { formatTable } from './format-table.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printDispatchedBookings({ database, clock }: CoreContext): Promise<void> {
  const rows = (await listDispatchedBookings(database)).map((booking) => [
    booking.id,
    booking.status,
    formatDayAndTime(getPickupTime(booking), clock.now()),
    `${booking.pickup.name} to ${booking.dropOff.name}`,
    formatContact(booking.riderName, booking.riderPhone),
    formatContact(booking.driverName, booking.driverPhone),
  ]);
  console.log(formatTable(['Booking', 'Status', 'Booked for', 'Trip', 'Rider', 'Driver'], rows));
}

async function runEndCommand(
  context: CoreContext,
  bookingId: string,
  status: 'completed' | 'cancelled',
): Promise<void> {
  await endBooking(context, bookingId, status);
  console.log(`Booking ${bookingId} is ${status}.`);
}

async function runRefundCommand(context: CoreContext, bookingId: string): Promise<void> {
  const { refunds, unconfirmedPayerIds } = await runInTransaction(context, (transaction) =>
    refundBooking(transaction, bookingId),
  );

  for (const { userId, amountPesewas, isBundleRideRestored, isWalletClosed } of refunds) {
    const bundleText = isBundleRideRestored ? ' and one bundle ride' : '';
    console.log(
      isWalletClosed
        ? `Recorded ${formatCedis(amountPesewas)} as due to deleted user ${userId}. "refund list" shows how to pay it.`
        : `Refunded ${formatCedis(amountPesewas)}${bundleText} to user ${userId}.`,
    );
  }
  for (const userId of unconfirmedPayerIds) {
    console.log(
      `Skipped user ${userId}, whose cash is unconfirmed. If they paid, run "booking confirm-cash" and retry.`,
    );
  }
  if (refunds.length === 0 && unconfirmedPayerIds.length === 0) {
    console.log('Nothing to refund: a pass covered the fare.');
  }
}

export function addBookingCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list the bookings in progress, longest running first')
    .action(() => runWithContext(printDispatchedBookings));

  group
    .command('end')
    .description('cancel a stuck booking at no charge, and free its driver')
    .argument('<id>', 'as "booking list" shows it', parseIdArgument)
    .action((bookingId: string) => runWithContext((context) => runEndCommand(context, bookingId, 'cancelled')));

  group
    .command('complete')
    .description('complete a stuck trip and charge its fare; the rider must be aboard')
    .argument('<id>', 'as "booking list" shows it', parseIdArgument)
    .action((bookingId: string) => runWithContext((context) => runEndCommand(context, bookingId, 'completed')));

  group
    .command('confirm-cash')
    .description("record that a booking's cash was paid, when its driver cannot confirm it")
    .argument('<id>', 'booking id', parseIdArgument)
    .action(async (bookingId: string) => {
      const amountPesewas = await runWithContext((context) =>
        runInTransaction(context, (transaction) => confirmCashDue(transaction, bookingId)),
      );
      console.log(`Recorded ${formatCedis(amountPesewas)} in cash for booking ${bookingId}.`);
    });

  group
    .command('refund')
    .description("refund a completed booking to its payers' wallets, once")
    .argument('<id>', 'booking id', parseIdArgument)
    .action((bookingId: string) => runWithContext((context) => runRefundCommand(context, bookingId)));
}

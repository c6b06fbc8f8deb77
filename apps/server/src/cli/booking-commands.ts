import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { endBooking } from '../features/booking-lifecycle/end-booking.ts';
import { getPickupTime } from '../features/bookings/booking-times.ts';
import { listDispatchedBookings } from '../features/bookings/operator-queries.ts';
import { refundBooking } from '../features/earnings/refund-booking.ts';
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

export function addBookingCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list the bookings in progress, longest running first')
    .action(() => runWithContext(printDispatchedBookings));

  group
    .command('end')
    .description('cancel a stuck booking at no charge, and free its driver')
    .argument('<id>', 'as "booking list" shows it', parseIdArgument)
    .option('--complete', 'complete the trip and charge its fare instead; the rider must be aboard')
    .action(async (bookingId: string, options: { complete?: true }) => {
      const status = options.complete ? 'completed' : 'cancelled';
      await runWithContext((context) => endBooking(context, bookingId, status));
      console.log(`Booking ${bookingId} is ${status}.`);
    });

  group
    .command('refund')
    .description("refund a completed booking to its payers' wallets, once")
    .argument('<id>', 'booking id', parseIdArgument)
    .action(async (bookingId: string) => {
      const refunds = await runWithContext((context) =>
        runInTransaction(context, (transaction) => refundBooking(transaction, bookingId)),
      );

      if (refunds.length === 0) console.log('Nothing to refund: a pass covered the fare, or the account is deleted.');
      for (const { userId, amountPesewas, isBundleRideRestored } of refunds) {
        console.log(
          `Refunded ${formatCedis(amountPesewas)}${isBundleRideRestored ? ' and one bundle ride' : ''} to user ${userId}.`,
        );
      }
    });
}

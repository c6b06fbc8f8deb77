import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Command } from 'commander';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { refundBooking } from '../features/earnings/refund-booking.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

export function addBookingRefundCommands(group: Command, runWithContext: RunWithContext): void {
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

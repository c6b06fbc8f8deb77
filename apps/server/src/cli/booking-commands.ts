import { type RefundBearer, refundBearerSchema } from '@campus-ride/domain/corrections/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { confirmCashDue } from '../features/cash/record-cash-payment.ts';
import { reversePayerDebit } from '../features/cash/reverse-debit.ts';
import { endBooking } from '../features/operator/end-booking.ts';
import { refundBooking, type BookingRefundResult } from '../features/refunds/refund-booking.ts';
import { listDispatchedBookings } from '../features/reports/booking-queries.ts';
import { resolveReference } from '../features/support/resolve-reference.ts';
import { formatContact } from './format-contact.ts';
import { formatTable } from './format-table.ts';
import { resolveUserId } from './get-account.ts';
import {
  type MoneyOptions,
  createReferenceArgument,
  createAmountOption,
  createReasonOption,
  createIdOption,
} from './money-options.ts';
import { parseUserArgument } from './parse-arguments.ts';
import { printBooking } from './print-booking.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printDispatchedBookings({ database, clock }: CoreContext): Promise<void> {
  const rows = (await listDispatchedBookings(database)).map((booking) => [
    booking.id,
    booking.supportReference,
    booking.status,
    formatDayAndTime(getPickupTime(booking), clock.now()),
    `${booking.pickup.name} to ${booking.dropOff.name}`,
    formatContact(booking.riderName, booking.riderPhone),
    formatContact(booking.driverName, booking.driverPhone),
  ]);
  console.log(formatTable(['Booking', 'Reference', 'Status', 'Booked for', 'Trip', 'Rider', 'Driver'], rows));
}

async function runEndCommand(
  context: CoreContext,
  bookingId: string,
  status: 'completed' | 'cancelled',
): Promise<void> {
  await endBooking(context, bookingId, status);
  console.log(`Booking ${bookingId} is ${status}.`);
}

interface RefundOptions extends MoneyOptions {
  reason?: string;
  payer?: string;
  borneBy: RefundBearer;
}

async function runRefundCommand(context: CoreContext, bookingId: string, options: RefundOptions): Promise<void> {
  const { id, amount: amountPesewas, borneBy, reason = 'Full refund' } = options;
  if (options.reason === undefined && (amountPesewas !== undefined || borneBy === 'driver')) {
    throw new Error('--reason is required with --amount or --borne-by driver');
  }

  const payerId = options.payer && (await resolveUserId(context.database, options.payer));
  const result = await runInTransaction(context, (transaction) =>
    refundBooking(transaction, { id, bookingId, payerId, amountPesewas, borneBy, reason }),
  );
  printRefunds(result);
}

function printRefunds({ refunds, unconfirmedPayerIds }: BookingRefundResult): void {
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

async function runConfirmCashCommand(context: CoreContext, bookingId: string): Promise<void> {
  const amountPesewas = await runInTransaction(context, (transaction) => confirmCashDue(transaction, bookingId));
  console.log(`Recorded ${formatCedis(amountPesewas)} in cash for booking ${bookingId}.`);
}

async function runReverseDebitCommand(
  context: CoreContext,
  bookingId: string,
  { payer }: { payer?: string },
): Promise<void> {
  const payerId = payer && (await resolveUserId(context.database, payer));
  const amountPesewas = await runInTransaction(context, (transaction) =>
    reversePayerDebit(transaction, { bookingId, payerId }),
  );
  console.log(`Returned ${formatCedis(amountPesewas)} to the payer, and recorded it as cash that the driver kept.`);
}

type BookingCommandHandler<Options> = (context: CoreContext, bookingId: string, options: Options) => Promise<void>;

export function addBookingCommands(group: Command, runWithContext: RunWithContext): void {
  function addBookingCommand<Options>(name: string, runCommand: BookingCommandHandler<Options>): Command {
    return group
      .command(name)
      .addArgument(createReferenceArgument('booking'))
      .action((booking: string, options: Options) =>
        runWithContext(async (context) =>
          runCommand(context, await resolveReference(context.database, 'bookings', booking), options),
        ),
      );
  }

  group
    .command('list')
    .description('list the bookings in progress, longest running first')
    .action(() => runWithContext(printDispatchedBookings));

  addBookingCommand('show', printBooking).description("print any booking's people, money and timeline");

  addBookingCommand('end', (context, bookingId) => runEndCommand(context, bookingId, 'cancelled')).description(
    'cancel a stuck booking at no charge, and free its driver',
  );

  addBookingCommand('complete', (context, bookingId) => runEndCommand(context, bookingId, 'completed')).description(
    'complete a stuck trip and charge its fare; the rider must be aboard',
  );

  addBookingCommand('confirm-cash', runConfirmCashCommand).description(
    "record that a booking's cash was paid, when its driver cannot confirm it",
  );

  addBookingCommand('reverse-debit', runReverseDebitCommand)
    .description('return a wallet fare that the rider also paid in cash')
    .option('--payer <account>', "one of a group's payers", parseUserArgument);

  addBookingCommand('refund', runRefundCommand)
    .description("refund all or part of a completed booking to its payers' wallets")
    .addOption(createAmountOption('defaults to all that was paid and not yet refunded'))
    .addOption(
      new Option('--borne-by <party>', 'who pays for the refund')
        .choices(refundBearerSchema.options)
        .default('operator'),
    )
    .option('--payer <account>', "one of a group's payers", parseUserArgument)
    .addOption(createReasonOption())
    .addOption(createIdOption());
}

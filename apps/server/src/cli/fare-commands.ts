import { type RefundBearer, refundBearerSchema } from '@campus-ride/domain/corrections/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { confirmFareCash, refundFare, reverseFareDebit } from '../features/booking-management/correct-fare.ts';
import type { BookingActionRequest } from '../features/booking-management/record-booking-action.ts';
import type { BookingRefundResult } from '../features/refunds/refund-booking.ts';
import { addBookingCommand } from './add-booking-command.ts';
import { resolveUserId } from './get-account.ts';
import { type MoneyOptions, createAmountOption, createIdOption } from './money-options.ts';
import { parseUserArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

interface RefundOptions extends MoneyOptions {
  payer?: string;
  borneBy: RefundBearer;
}

function printRefunds({ refunds, unconfirmedPayerIds }: BookingRefundResult): void {
  for (const { userId, amountPesewas, isBundleRideRestored, isWalletClosed } of refunds) {
    const bundleText = isBundleRideRestored ? ' and one bundle ride' : '';
    console.log(
      isWalletClosed
        ? `Recorded ${formatCedis(amountPesewas)} as due to user ${userId}, who has no account. "refund list" shows how to pay it.`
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

async function runRefundCommand(
  context: CoreContext,
  request: BookingActionRequest,
  options: RefundOptions,
): Promise<void> {
  const { id, amount: amountPesewas, borneBy } = options;
  if (request.reason === undefined && (amountPesewas !== undefined || borneBy === 'driver')) {
    throw new Error('--reason is required with --amount or --borne-by driver');
  }

  const reason = request.reason ?? 'Full refund';
  const payerId = options.payer && (await resolveUserId(context.database, options.payer));
  const result = await runInTransaction(context, (transaction) =>
    refundFare(transaction, { ...request, id, payerId, amountPesewas, borneBy, reason }),
  );
  printRefunds(result);
}

async function runConfirmCashCommand(context: CoreContext, request: BookingActionRequest): Promise<void> {
  const amountPesewas = await runInTransaction(context, (transaction) => confirmFareCash(transaction, request));
  console.log(`Recorded ${formatCedis(amountPesewas)} in cash for booking ${request.bookingId}.`);
}

async function runReverseDebitCommand(
  context: CoreContext,
  request: BookingActionRequest,
  { payer }: { payer?: string },
): Promise<void> {
  const payerId = payer && (await resolveUserId(context.database, payer));
  const amountPesewas = await runInTransaction(context, (transaction) =>
    reverseFareDebit(transaction, { ...request, payerId }),
  );
  console.log(`Returned ${formatCedis(amountPesewas)} to the payer, and recorded it as cash that the driver kept.`);
}

export function addFareCommands(group: Command, runWithContext: RunWithContext): void {
  addBookingCommand(group, runWithContext, 'confirm-cash', runConfirmCashCommand).description(
    "record that a booking's cash was paid, when its driver cannot confirm it",
  );

  addBookingCommand(group, runWithContext, 'reverse-debit', runReverseDebitCommand)
    .description('return a wallet fare that the rider also paid in cash')
    .option('--payer <account>', "one of a group's payers", parseUserArgument);

  addBookingCommand(group, runWithContext, 'refund', runRefundCommand)
    .description("refund all or part of a completed booking to its payers' wallets")
    .addOption(createAmountOption('defaults to all that was paid and not yet refunded'))
    .addOption(
      new Option('--borne-by <party>', 'who pays for the refund')
        .choices(refundBearerSchema.options)
        .default('operator'),
    )
    .option('--payer <account>', "one of a group's payers", parseUserArgument)
    .addOption(createIdOption());
}

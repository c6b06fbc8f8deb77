import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { getUser } from '../features/auth/queries.ts';
import { resolveMismatchedPayment } from '../features/money-management/money-operations.ts';
import { listPayments } from '../features/support/list-payments.ts';
import { resolveReference } from '../features/support/resolve-reference.ts';
import { createAuditReasonOption, getCliActor } from './cli-request.ts';
import { formatPaymentTable } from './format-money-tables.ts';
import { getCampusScope } from './get-campus-scope.ts';
import { type CorrectionOptions, createAmountOption, createIdOption } from './money-options.ts';
import { createReferenceArgument } from './reference-argument.ts';
import type { RunWithContext } from './run-with-context.ts';

const LISTED_PAYMENT_COUNT = 50;

interface ListOptions {
  campus?: string;
  mismatched?: boolean;
}

async function printPayments({ database }: CoreContext, { campus, mismatched }: ListOptions): Promise<void> {
  const scope = await getCampusScope(database, campus);
  const { items } = await listPayments(database, {
    ...scope,
    status: mismatched ? 'mismatched' : undefined,
    limit: LISTED_PAYMENT_COUNT,
  });
  console.log(formatPaymentTable(items));
}

async function printPayment(context: CoreContext, reference: string): Promise<void> {
  const { database } = context;
  const id = await resolveReference(database, 'payments', reference);
  const [payment] = (await listPayments(database, { id, limit: 1 })).items;
  if (!payment) throw new Error(`no charge was started for payment ${reference}`);

  const payer = await getUser(database, payment.userId);
  await recordAuditView(context, getCliActor(), { type: 'rider', id: payer.id }, payer.campusId);
  console.log(formatPaymentTable([payment]));
}

async function runCreditCommand(
  context: CoreContext,
  payment: string,
  { id, amount, reason }: CorrectionOptions,
): Promise<void> {
  const paymentId = await resolveReference(context.database, 'payments', payment);
  const { userId, amountPesewas } = await runInTransaction(context, (transaction) =>
    resolveMismatchedPayment(transaction, { id, paymentId, amountPesewas: amount }, { actor: getCliActor(), reason }),
  );
  console.log(`Credited ${formatCedis(amountPesewas)} to user ${userId}.`);
}

export function addPaymentCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description(`list the latest ${LISTED_PAYMENT_COUNT} mobile money payments`)
    .option('--campus <slug>', 'only this campus')
    .option('--mismatched', 'only those whose amount or currency differs at the gateway')
    .action((options: ListOptions) => runWithContext((context) => printPayments(context, options)));

  group
    .command('show')
    .description('print one payment')
    .addArgument(createReferenceArgument('payment'))
    .action((payment: string) => runWithContext((context) => printPayment(context, payment)));

  group
    .command('credit')
    .description("credit a mismatched payment to its payer's wallet")
    .addArgument(createReferenceArgument('payment'))
    .addOption(createAmountOption('at most, and by default, what the gateway received'))
    .addOption(createAuditReasonOption().makeOptionMandatory())
    .addOption(createIdOption())
    .action((payment: string, options: CorrectionOptions) =>
      runWithContext((context) => runCreditCommand(context, payment, options)),
    );
}

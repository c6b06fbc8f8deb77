import { randomUUID } from 'node:crypto';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { mobileMoneyNetworkSchema, type MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { listUnpaidDeletedDrivers } from '../features/earnings/deleted-drivers.ts';
import { recordManualRefund, sendRefundDue } from '../features/money-management/money-operations.ts';
import { listRefundsDue, type RefundDue } from '../features/refunds/refunds-due.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { parseIdArgument } from './parse-arguments.ts';
import { printTransfer } from './payout-commands.ts';
import type { RunWithContext } from './run-with-context.ts';

function formatRefundStatus({ payoutId, isDisputed, isPhoneVerified }: RefundDue): string {
  if (payoutId) return 'being sent';
  if (isDisputed) return 'disputed: do not pay';
  return isPhoneVerified ? 'ready to send' : 'number unverified: pay by hand';
}

async function printRefundsDue({ database }: CoreContext): Promise<void> {
  const rows = (await listRefundsDue(database)).map((refund) => [
    refund.id,
    refund.createdAt.toISOString(),
    formatCedis(refund.payablePesewas),
    refund.payoutPhone,
    refund.gatewayReference,
    formatRefundStatus(refund),
  ]);
  const headers = ['Id', 'Due since', 'Amount', 'Payout number', 'Gateway reference', 'Status'];
  console.log(rows.length === 0 ? 'No refunds are due.' : formatTable(headers, rows));
}

async function printUnpaidDrivers({ database }: CoreContext): Promise<void> {
  const drivers = await listUnpaidDeletedDrivers(database);
  if (drivers.length === 0) return;

  const rows = drivers.map((driver) => [driver.driverId, driver.lastPostedAt.toISOString(), driver.payoutPhone]);
  console.log('Pay these deleted drivers up to their last statement entry, then run "driver mark-paid":');
  console.log(formatTable(['Driver id', 'Last statement entry', 'Payout number'], rows));
}

export function addRefundCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('list')
    .description('list the money owed to people who have no account, net of debts and goodwill')
    .action(() =>
      runWithContext(async (context) => {
        await printRefundsDue(context);
        await printUnpaidDrivers(context);
      }),
    );

  group
    .command('send')
    .description('transfer a refund to the number that the account signed in with')
    .argument('<id>', 'refund id', parseIdArgument)
    .addOption(
      new Option('--network <network>', "the number's network")
        .choices(mobileMoneyNetworkSchema.options)
        .makeOptionMandatory(),
    )
    .addOption(createAuditReasonOption())
    .action(async (refundId: string, { network, reason }: ReasonOptions & { network: MobileMoneyNetwork }) => {
      const payout = await runWithContext((context) =>
        runInTransaction(context, (transaction) =>
          sendRefundDue(transaction, { id: randomUUID(), refundId, network }, buildCliRequest({ reason })),
        ),
      );
      printTransfer(payout);
    });

  group
    .command('mark-paid')
    .description('record that a refund was paid by hand, and erase its payout number')
    .argument('<id>', 'refund id', parseIdArgument)
    .addOption(createAuditReasonOption())
    .action(async (refundId: string, options: ReasonOptions) => {
      const amountPesewas = await runWithContext((context) =>
        runInTransaction(context, (transaction) => recordManualRefund(transaction, refundId, buildCliRequest(options))),
      );
      console.log(`Marked refund ${refundId} of ${formatCedis(amountPesewas)} as paid.`);
    });
}

import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { listUnpaidDeletedDrivers } from '../features/earnings/deleted-drivers.ts';
import { listRefundsDue, markRefundPaid } from '../features/refunds/refunds-due.ts';
import { formatTable } from './format-table.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printRefundsDue({ database }: CoreContext): Promise<void> {
  const rows = (await listRefundsDue(database)).map((refund) => [
    refund.id,
    refund.createdAt.toISOString(),
    formatCedis(refund.amountPesewas),
    refund.payoutPhone,
    refund.gatewayReference,
  ]);
  const headers = ['Id', 'Due since', 'Amount', 'Payout number', 'Gateway reference'];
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
    .description('list the money owed to users who deleted their account')
    .action(() =>
      runWithContext(async (context) => {
        await printRefundsDue(context);
        await printUnpaidDrivers(context);
      }),
    );

  group
    .command('mark-paid')
    .description('record that a refund was paid, and erase its payout number')
    .argument('<id>', 'refund id', parseIdArgument)
    .action(async (refundId: string) => {
      const amountPesewas = await runWithContext((context) =>
        runInTransaction(context, (transaction) => markRefundPaid(transaction, refundId)),
      );
      console.log(`Marked refund ${refundId} of ${formatCedis(amountPesewas)} as paid.`);
    });
}

import type { DebtResolution } from '@campus-ride/domain/console/riders';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Option, type Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { listOutstandingDebts } from '../features/debt-records/queries.ts';
import { resolveRiderDebt } from '../features/money-management/correct-balance.ts';
import { createAuditReasonOption, getCliActor } from './cli-request.ts';
import { formatDebtTable } from './format-money-tables.ts';
import { getCampusScope } from './get-campus-scope.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printDebts({ database }: CoreContext, campusSlug: string | undefined): Promise<void> {
  console.log(formatDebtTable(await listOutstandingDebts(database, await getCampusScope(database, campusSlug))));
}

export function addDebtCommands(group: Command, runWithContext: RunWithContext): void {
  function addResolutionCommand(name: string): Command {
    return group
      .command(name)
      .argument('<id>', 'as "debt list" shows it', parseIdArgument)
      .addOption(createAuditReasonOption().makeOptionMandatory());
  }

  async function runResolution(debtId: string, resolution: DebtResolution, reason: string): Promise<void> {
    const debt = await runWithContext((context) =>
      runInTransaction(context, (transaction) =>
        resolveRiderDebt(transaction, { debtId, resolution, reason, actor: getCliActor() }),
      ),
    );
    console.log(`Debt ${debtId} of ${formatCedis(debt.amountPesewas)} is ${debt.status}.`);
  }

  group
    .command('list')
    .description('list the debts that are neither paid nor waived')
    .option('--campus <slug>', 'only this campus')
    .action((options: { campus?: string }) => runWithContext((context) => printDebts(context, options.campus)));

  addResolutionCommand('mark-paid')
    .description('record that a debt was paid outside the app')
    .addOption(new Option('--to <party>', 'who has the money').choices(['driver', 'operator']).makeOptionMandatory())
    .action((debtId: string, { to, reason }: { to: string; reason: string }) =>
      runResolution(debtId, to === 'driver' ? 'paidToDriver' : 'paidToOperator', reason),
    );

  addResolutionCommand('waive')
    .description('cancel a debt; its driver is not paid')
    .action((debtId: string, { reason }: { reason: string }) => runResolution(debtId, 'waived', reason));

  addResolutionCommand('uphold')
    .description("reject a rider's dispute, so that the debt is owed again")
    .action((debtId: string, { reason }: { reason: string }) => runResolution(debtId, 'upheld', reason));
}

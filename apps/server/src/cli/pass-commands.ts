import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { refundPassPurchase } from '../features/money-management/correct-balance.ts';
import { createAuditReasonOption, getCliActor } from './cli-request.ts';
import { type CorrectionOptions, createAmountOption, createIdOption } from './money-options.ts';
import { parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

async function runRefundCommand(
  context: CoreContext,
  purchaseId: string,
  { id, amount, reason }: CorrectionOptions,
): Promise<void> {
  const { userId, amountPesewas } = await runInTransaction(context, (transaction) =>
    refundPassPurchase(transaction, { id, purchaseId, amountPesewas: amount, reason, actor: getCliActor() }),
  );
  console.log(`Withdrew the pass, and refunded ${formatCedis(amountPesewas)} to user ${userId}.`);
}

export function addPassCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('refund')
    .description("withdraw a pass or bundle, and refund it to its holder's wallet")
    .argument('<purchase>', 'purchase id, as "user show" lists it', parseIdArgument)
    .addOption(createAmountOption('at most the price; defaults to the value of the unused rides or days'))
    .addOption(createAuditReasonOption().makeOptionMandatory())
    .addOption(createIdOption())
    .action((purchaseId: string, options: CorrectionOptions) =>
      runWithContext((context) => runRefundCommand(context, purchaseId, options)),
    );
}

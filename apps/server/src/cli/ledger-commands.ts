import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runLedgerAudit } from '../features/money-management/ledger-audits.ts';
import { listMismatchedReferences } from '../features/payment-records/queries.ts';
import type { RunWithContext } from './run-with-context.ts';

async function printAudit(context: CoreContext): Promise<void> {
  for (const reference of await listMismatchedReferences(context.database)) {
    console.log(
      `Note: charge ${reference} was not credited, because its amount or currency differs at the gateway. See "payment list --mismatched".`,
    );
  }

  const violations = await runLedgerAudit(context);
  if (violations.length > 0) throw new Error(['Ledger audit failed (amounts in pesewas):', ...violations].join('\n'));
  console.log('Ledger audit passed.');
}

export function addLedgerCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('audit')
    .description('check that entries sum to zero, balances equal their entries, and each fare and payment settled once')
    .action(() => runWithContext(printAudit));
}

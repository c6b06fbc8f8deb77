import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { Command } from 'commander';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { buildDriverStatement, type StatementRow } from '../features/earnings/build-driver-statement.ts';
import { closeDeletedDriverStatement } from '../features/money-management/money-operations.ts';
import { formatCsv } from '../output-files/format-csv.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { parseDateArgument, parseIdArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

function formatFlags({ deletedAt, frequentPassRiders }: StatementRow): string {
  const flags = frequentPassRiders.map((rider) => `${rider.passRideCount} pass rides with rider ${rider.userId}`);
  if (deletedAt) flags.push('account deleted');
  return flags.join('; ');
}

/** A number is an amount in pesewas. */
const CELL_GETTERS: Record<string, (row: StatementRow) => string | number | null> = {
  campus: (row) => row.campusSlug,
  driver_id: (row) => row.driverId,
  name: (row) => row.name,
  phone: (row) => row.phone && formatPhoneNumber(row.phone),
  trips: (row) => String(row.tripCount),
  fares_ghs: (row) => row.grossPesewas,
  cash_collected_ghs: (row) => row.cashPesewas - row.unconfirmedCashPesewas,
  cash_unconfirmed_ghs: (row) => row.unconfirmedCashPesewas,
  wallet_fares_ghs: (row) => row.walletPesewas,
  pass_fares_ghs: (row) => row.passPesewas,
  owed_ghs: (row) => row.owedPesewas,
  flag: formatFlags,
  commission_ghs: (row) => row.commissionPesewas,
};

function formatStatement(rows: StatementRow[]): string {
  const records = rows.map((row) => Object.values(CELL_GETTERS).map((getCell) => getCell(row)));
  const formatAmount = (amountPesewas: number): string => (amountPesewas / PESEWAS_PER_CEDI).toFixed(2);
  return formatCsv(Object.keys(CELL_GETTERS), records, formatAmount).trimEnd();
}

export function addStatementCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('export-statement')
    .description("print a CSV of each driver's fares; owed_ghs counts only those from before drivers had balances")
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD', parseDateArgument)
    .requiredOption('--to <date>', 'last day, inclusive', parseDateArgument)
    .action(async ({ from, to }: { from: Date; to: Date }) => {
      if (from > to) throw new Error('--from must not be later than --to');
      const rows = await runWithContext(({ database }) =>
        buildDriverStatement(database, from, addMilliseconds(to, DAY_MS)),
      );
      console.log(formatStatement(rows));
    });

  group
    .command('mark-paid')
    .description("record that a deleted driver's last statement was paid, and erase their payout number")
    .argument('<id>', 'driver id, as "refund list" shows it', parseIdArgument)
    .addOption(createAuditReasonOption())
    .action(async (driverId: string, options: ReasonOptions) => {
      await runWithContext((context) =>
        runInTransaction(context, (transaction) =>
          closeDeletedDriverStatement(transaction, driverId, buildCliRequest(options)),
        ),
      );
      console.log(`Marked driver ${driverId} as paid.`);
    });
}

import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { buildDriverStatement, type StatementRow } from '../features/earnings/build-driver-statement.ts';
import { parseDateArgument } from './parse-arguments.ts';
import type { RunWithContext } from './run-with-context.ts';

function formatDecimalCedis(amountPesewas: number): string {
  return (amountPesewas / PESEWAS_PER_CEDI).toFixed(2);
}

const CELL_FORMATTERS: Record<string, (row: StatementRow) => string | number | null> = {
  campus: (row) => row.campusSlug,
  driver_id: (row) => row.driverId,
  name: (row) => row.name,
  phone: (row) => row.phone && formatPhoneNumber(row.phone),
  trips: (row) => row.tripCount,
  fares_ghs: (row) => formatDecimalCedis(row.cashPesewas + row.walletPesewas + row.passPesewas),
  cash_collected_ghs: (row) => formatDecimalCedis(row.cashPesewas),
  wallet_fares_ghs: (row) => formatDecimalCedis(row.walletPesewas),
  pass_fares_ghs: (row) => formatDecimalCedis(row.passPesewas),
  owed_ghs: (row) => formatDecimalCedis(row.walletPesewas + row.passPesewas),
  flag: (row) =>
    row.frequentPassRiders.map((rider) => `${rider.passRideCount} pass rides with rider ${rider.userId}`).join('; '),
};

function formatStatement(rows: StatementRow[]): string {
  const records = rows.map((row) => Object.values(CELL_FORMATTERS).map((formatCell) => formatCell(row)));
  // Excel needs the byte order mark to read a name with ɛ or ɔ as UTF-8.
  return stringify([Object.keys(CELL_FORMATTERS), ...records], { bom: true, eof: false, escape_formulas: true });
}

export function addStatementCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('export-statement')
    .description("print a CSV of each driver's cash collected and amount owed")
    .requiredOption('--from <date>', 'first day, as YYYY-MM-DD', parseDateArgument)
    .requiredOption('--to <date>', 'last day, inclusive', parseDateArgument)
    .action(async ({ from, to }: { from: Date; to: Date }) => {
      if (from > to) throw new Error('--from must not be later than --to');
      const rows = await runWithContext(({ database }) =>
        buildDriverStatement(database, from, addMilliseconds(to, DAY_MS)),
      );
      console.log(formatStatement(rows));
    });
}

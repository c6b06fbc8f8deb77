import type { DriverImport } from '@campus-ride/domain/console/drivers';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { getCampusBySlug } from '../features/campuses/get-campus.ts';
import { importDrivers, previewDriverImport } from '../features/driver-management/import-drivers.ts';
import { readInputFile } from '../input-files/input-file.ts';
import { buildCliRequest, createAuditReasonOption, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import type { RunWithContext } from './run-with-context.ts';

interface ImportOptions extends ReasonOptions {
  campus: string;
  yes?: true;
}

function formatPreviewTable({ rows }: DriverImport): string {
  const headers = ['Row', 'Change', 'Name', 'Email', 'Phone', 'Vehicle', 'Plate', 'Seats', 'Licence', 'Insurance'];
  const cells = rows.map((row) => [
    row.rowNumber,
    row.action === 'update' ? `update ${row.changeSummary}` : row.action,
    row.name,
    row.email,
    formatPhoneNumber(row.phone),
    formatVehicle({ color: row.vehicleColor, model: row.vehicleModel }),
    row.plate,
    row.seatCapacity ?? null,
    row.licenseExpiresOn ?? null,
    row.insuranceExpiresOn ?? null,
  ]);
  return formatTable(headers, cells);
}

async function runImportCommand(context: CoreContext, filePath: string, options: ImportOptions): Promise<void> {
  const { id: campusId } = await getCampusBySlug(context.database, options.campus);
  const preview = await previewDriverImport(
    context.database,
    { campusId, filePath, content: await readInputFile(filePath) },
    {},
  );
  for (const warning of preview.warnings) console.log(`Warning: ${warning}.`);
  if (preview.problems.length > 0) throw new Error([...preview.problems, 'Nothing was imported.'].join('\n'));

  console.log(formatPreviewTable(preview));
  if (!options.yes) return console.log('Nothing has changed: repeat the command with --yes.');

  await runInTransaction(context, (transaction) =>
    importDrivers(transaction, { campusId, preview }, buildCliRequest(options)),
  );
  const { add = [], update = [], none = [] } = Object.groupBy(preview.rows, ({ action }) => action);
  console.log(`Drivers added: ${add.length}. Updated: ${update.length}. Unchanged: ${none.length}.`);
}

export function addDriverImportCommand(group: Command, runWithContext: RunWithContext): void {
  group
    .command('import')
    .description('preview a CSV of drivers; with --yes, add or update them')
    .argument(
      '<file>',
      'columns: name, email, phone, vehicle, colour, plate; optional: seats, licence expiry, insurance expiry',
    )
    .requiredOption('--campus <slug>', 'the slug in campus.json')
    .option('--yes', 'save the drivers')
    .addOption(createAuditReasonOption())
    .action((filePath: string, options: ImportOptions) =>
      runWithContext((context) => runImportCommand(context, filePath, options)),
    );
}

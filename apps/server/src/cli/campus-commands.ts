import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Command } from 'commander';
import type { CoreContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { recordAuditEntry } from '../features/audit-log/record-audit-entry.ts';
import { buildCampusFiles } from '../features/campus-management/build-campus-files.ts';
import { planNewCampus } from '../features/campus-management/plan-campus-import.ts';
import { runCampusImport } from '../features/campus-management/run-campus-import.ts';
import { readCampusDirectory } from '../features/campuses/directory/read-campus-directory.ts';
import { getCampus, getCampusBySlug } from '../features/campuses/get-campus.ts';
import { findRoadNetwork } from '../features/campuses/queries.ts';
import { buildCliRequest, createAuditReasonOption, getCliActor, type ReasonOptions } from './cli-request.ts';
import { formatTable } from './format-table.ts';
import { printKeptBookings } from './pickup-table.ts';
import type { RunWithContext } from './run-with-context.ts';

const DIRECTORY_DESCRIPTION = 'holds campus.json, boundary.geojson, stops.csv, and map.osm or map.osm.pbf';

interface ConfirmationOptions extends ReasonOptions {
  yes: boolean;
}

function printWarnings(warnings: string[]): void {
  for (const warning of warnings) console.log(`Warning: ${warning}.`);
}

function formatList(heading: string, lines: string[]): string {
  return [heading, ...lines].join('\n- ');
}

async function runCheckCommand(directoryPath: string): Promise<void> {
  const directory = await readCampusDirectory(directoryPath);
  const { config, stops, warnings } = directory;
  printWarnings([...warnings, ...planNewCampus(directory).risks]);

  const rows = stops.map(({ name, lat, lng, category = null, aliases = [], roadName }) => [
    name,
    lat,
    lng,
    category,
    aliases.join('; '),
    roadName,
  ]);
  console.log(formatTable(['Stop', 'Latitude', 'Longitude', 'Category', 'Aliases', 'Road'], rows));
  console.log(`${config.name} (${config.slug}) is valid. Stops: ${stops.length}.`);
}

async function runImportCommand(
  context: CoreContext,
  directoryPath: string,
  options: ConfirmationOptions,
): Promise<void> {
  const directory = await readCampusDirectory(directoryPath, (slug) => findRoadNetwork(context.database, slug));
  printWarnings(directory.warnings);

  const { campusId, summary, risks, overwrittenEdits, keptBookings } = await runInTransaction(context, (transaction) =>
    runCampusImport(transaction, directory, { ...buildCliRequest(options), isConfirmed: options.yes }),
  );
  console.log(summary.length === 0 ? 'No changes.' : formatList('Changes:', summary));
  if (!campusId) {
    const exportHint =
      overwrittenEdits.length > 0 ? '\n"campus export" writes files that include the console edits.' : '';
    throw new Error(
      formatList('Nothing was imported. Check these, then repeat the command with --yes:', risks) + exportHint,
    );
  }

  printWarnings(risks);
  const { name, version, isLive, stops } = await getCampus(context.database, campusId);
  console.log(`Imported ${name} as version ${version} (${isLive ? 'live' : 'not live'}). Stops: ${stops.length}.`);
  printKeptBookings(keptBookings, context.clock.now());
}

async function runExportCommand(
  context: CoreContext,
  slug: string,
  outputDirectory: string,
  { yes }: ConfirmationOptions,
): Promise<void> {
  const { id: campusId } = await getCampusBySlug(context.database, slug);
  const files = await buildCampusFiles(context.database, campusId);
  const fileNames = Object.keys(files);
  const existingNames = fileNames.filter((fileName) => existsSync(path.join(outputDirectory, fileName)));
  if (existingNames.length > 0 && !yes) {
    throw new Error(
      `${outputDirectory} already holds ${existingNames.join(', ')}; repeat the command with --yes to overwrite`,
    );
  }

  await runInTransaction(context, (transaction) =>
    recordAuditEntry(transaction, getCliActor(), { action: 'campus.export', campusId }),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }
  console.log(`Wrote ${fileNames.join(', ')} to ${outputDirectory}.`);
  console.log('Importing it here keeps the stored map. For another database, add the map file.');
}

export function addCampusCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('check')
    .description('validate a campus directory and print its stops; needs no database')
    .argument('<directory>', DIRECTORY_DESCRIPTION)
    .action(runCheckCommand);

  group
    .command('import')
    .description('create a campus, or update the one with the same slug, and print what changes')
    .argument('<directory>', `${DIRECTORY_DESCRIPTION}; an update may omit the map`)
    .option('--yes', 'accept unknown keys, unusual fares, removed or moved stops, and overwritten console edits', false)
    .addOption(createAuditReasonOption())
    .action((directory: string, options: ConfirmationOptions) =>
      runWithContext((context) => runImportCommand(context, directory, options)),
    );

  group
    .command('export')
    .description("write a campus's campus.json, boundary.geojson and stops.csv, with the console's edits")
    .argument('<slug>', 'campus slug')
    .argument('<directory>', 'is created if it does not exist')
    .option('--yes', 'overwrite those files', false)
    .action((slug: string, directory: string, options: ConfirmationOptions) =>
      runWithContext((context) => runExportCommand(context, slug, directory, options)),
    );
}

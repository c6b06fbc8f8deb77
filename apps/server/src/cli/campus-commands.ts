import type { Command } from 'commander';
import { readCampusDirectory, type CampusDirectory } from '../features/campuses/directory/read-campus-directory.ts';
import { getCampus } from '../features/campuses/get-campus.ts';
import { saveCampusDirectory } from '../features/campuses/import-campus.ts';
import { formatTable } from './format-table.ts';
import type { RunWithContext } from './run-with-context.ts';

const DIRECTORY_DESCRIPTION = 'holds campus.json, boundary.geojson, stops.csv, and map.osm or map.osm.pbf';

async function readDirectoryWithWarnings(directory: string): Promise<CampusDirectory> {
  const campusDirectory = await readCampusDirectory(directory);
  for (const warning of campusDirectory.mapWarnings) console.log(`Warning: ${warning}.`);
  return campusDirectory;
}

export function addCampusCommands(group: Command, runWithContext: RunWithContext): void {
  group
    .command('check')
    .description('validate a campus directory and print its stops; needs no database')
    .argument('<directory>', DIRECTORY_DESCRIPTION)
    .action(async (directory: string) => {
      const { settings, stops } = await readDirectoryWithWarnings(directory);
      const rows = stops.map(({ name, lat, lng, category, roadName }) => [name, lat, lng, category, roadName]);
      console.log(formatTable(['Stop', 'Latitude', 'Longitude', 'Category', 'Road'], rows));
      console.log(`${settings.name} (${settings.slug}) is valid. Stops: ${stops.length}.`);
    });

  group
    .command('import')
    .description('create a campus, or update the one with the same slug')
    .argument('<directory>', DIRECTORY_DESCRIPTION)
    .action(async (directory: string) => {
      const campusDirectory = await readDirectoryWithWarnings(directory);
      const campus = await runWithContext(async ({ database }) =>
        getCampus(database, await saveCampusDirectory(database, campusDirectory)),
      );
      const status = campus.isLive ? 'live' : 'not live';
      console.log(`Imported ${campus.name} as version ${campus.version} (${status}). Stops: ${campus.stops.length}.`);
    });
}

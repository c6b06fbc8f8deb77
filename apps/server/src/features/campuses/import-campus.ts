import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/schema.ts';
import { readCampusDirectory, type CampusDirectory } from './directory/read-campus-directory.ts';
import { saveCampusConfig } from './save-campus-config.ts';
import { saveStops } from './save-stops.ts';

async function saveMap(database: Database, campusId: string, { roadNetwork, map }: CampusDirectory): Promise<void> {
  if (!map) return;
  await database.deleteFrom('roadNetworks').where('campusId', '=', campusId).execute();
  await database
    .insertInto('roadNetworks')
    .values({ campusId, network: JSON.stringify(roadNetwork) })
    .execute();

  await database.deleteFrom('campusMaps').where('campusId', '=', campusId).execute();
  await database
    .insertInto('campusMaps')
    .values({ campusId, ...map, roads: JSON.stringify(map.roads) })
    .execute();
}

/** An edit of a setting that campus.json omits stays marked. */
async function clearEditedKeys(database: Database, campusId: string, importedKeys: string[]): Promise<void> {
  const editedKeys = sql<string[]>`array(
    select key from unnest(edited_keys) as key where split_part(key, '.', 1) <> all(${importedKeys})
  )`;
  await database.updateTable('campuses').set({ editedKeys }).where('id', '=', campusId).execute();
}

/** Creates the campus, or updates the one with the same slug. Returns its id. */
export async function saveCampusDirectory(database: DatabaseTransaction, directory: CampusDirectory): Promise<string> {
  const campusId = await saveCampusConfig(database, directory.config, directory.boundary);
  await clearEditedKeys(database, campusId, Object.keys(directory.config));
  await saveStops(database, campusId, directory.stops);
  await saveMap(database, campusId, directory);
  return campusId;
}

/** For seeding: it asks for no confirmation, and writes no audit entry. */
export async function importCampus(database: Database, directoryPath: string): Promise<string> {
  const directory = await readCampusDirectory(directoryPath);
  return database.transaction().execute((transaction) => saveCampusDirectory(transaction, directory));
}

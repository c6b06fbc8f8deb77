import type { Database } from '@campus-ride/server/database/schema';
import { planCampusUpdate } from '@campus-ride/server/features/campus-management/plan-campus-import';
import { readCampusDirectory } from '@campus-ride/server/features/campuses/directory/read-campus-directory';
import { saveCampusDirectory } from '@campus-ride/server/features/campuses/import-campus';
import { findCampusId } from '@campus-ride/server/features/campuses/queries';

/** Imports the directory, unless that would undo an edit made in the console. Returns the campus's id. */
export async function importDevelopmentCampus(database: Database, directoryPath: string): Promise<string> {
  const directory = await readCampusDirectory(directoryPath);
  const campusId = await findCampusId(database, directory.config.slug);

  if (campusId && (await planCampusUpdate(database, campusId, directory)).overwrittenEdits.length > 0) {
    console.log(`The campus has console edits, so ${directoryPath} was not imported again.`);
    return campusId;
  }
  return database.transaction().execute((transaction) => saveCampusDirectory(transaction, directory));
}

import { calculateDistanceMeters } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { ImportedStop } from './directory/read-campus-directory.ts';

// A spreadsheet saves only the digits that it displays.
const RENAME_TOLERANCE_METERS = 1;

/** A new name at the coordinates of a name that was removed is a rename. The stop keeps its id, so routines survive. */
async function applyRenames(database: Database, campusId: string, stops: ImportedStop[]): Promise<void> {
  const storedStops = await database.selectFrom('stops').selectAll().where('campusId', '=', campusId).execute();
  const storedNameKeys = new Set(storedStops.map((stop) => stop.nameKey));
  const importedNameKeys = new Set(stops.map((stop) => stop.nameKey));
  const removedStops = storedStops.filter((stop) => stop.isActive && !importedNameKeys.has(stop.nameKey));

  for (const { id, lat, lng } of removedStops) {
    const renamedStop = stops.find(
      (stop) =>
        !storedNameKeys.has(stop.nameKey) && calculateDistanceMeters(stop, { lat, lng }) <= RENAME_TOLERANCE_METERS,
    );
    if (!renamedStop) continue;
    await database.updateTable('stops').set({ nameKey: renamedStop.nameKey }).where('id', '=', id).execute();
    storedNameKeys.add(renamedStop.nameKey);
  }
}

/** Other rows reference stops, so a stop that is no longer listed is deactivated and not deleted. */
export async function saveStops(database: Database, campusId: string, stops: ImportedStop[]): Promise<void> {
  await applyRenames(database, campusId, stops);
  await database.updateTable('stops').set({ isActive: false }).where('campusId', '=', campusId).execute();
  for (const { nameKey, ...stop } of stops) {
    const values = { ...stop, isActive: true };
    await database
      .insertInto('stops')
      .values({ campusId, nameKey, ...values })
      .onConflict((conflict) => conflict.columns(['campusId', 'nameKey']).doUpdateSet(values))
      .execute();
  }
}

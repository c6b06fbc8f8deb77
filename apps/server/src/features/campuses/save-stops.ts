import type { Database } from '../../database/schema.ts';
import type { ImportedStop } from './directory/read-campus-directory.ts';
import { matchStops } from './match-stops.ts';
import { listStoredStops } from './queries.ts';

/** Other rows reference stops, so a stop that is no longer listed is deactivated and not deleted. */
export async function saveStops(database: Database, campusId: string, stops: ImportedStop[]): Promise<void> {
  const storedStopByNameKey = matchStops(await listStoredStops(database, campusId), stops);
  await database
    .updateTable('stops')
    .set({ isActive: false, isEdited: false })
    .where('campusId', '=', campusId)
    .execute();

  for (const stop of stops) {
    const storedStop = storedStopByNameKey.get(stop.nameKey);
    // A column that the file lacks may still hold an edit.
    const hasEveryColumn = stop.category !== undefined && stop.aliases !== undefined;
    const values = { ...stop, isActive: true, isEdited: storedStop?.isEdited === true && !hasEveryColumn };
    if (storedStop) {
      await database.updateTable('stops').set(values).where('id', '=', storedStop.id).execute();
    } else {
      await database
        .insertInto('stops')
        .values({ ...values, campusId, category: stop.category ?? 'other' })
        .execute();
    }
  }
}

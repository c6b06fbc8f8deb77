import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildSavedItemQueries(database: Database, userId: string): ExportQueries {
  const routineIds = database.selectFrom('routines').select('id').where('riderId', '=', userId);

  return {
    pins: database.selectFrom('pins').select(['label', 'lat', 'lng', 'createdAt']).where('ownerId', '=', userId),
    savedTrips: database
      .selectFrom('savedTrips')
      .select(['pickup', 'dropOff', 'seatCount', 'isShared', 'createdAt'])
      .where('ownerId', '=', userId),
    routines: database
      .selectFrom('routines')
      .select([
        'id',
        'status',
        'pickup',
        'dropOff',
        'weekdays',
        'time',
        'endDate',
        'seatCount',
        'isShared',
        'paymentMethod',
      ])
      .where('riderId', '=', userId),
    routineOccurrences: database
      .selectFrom('routineOccurrences')
      .select(['routineId', 'date', 'outcome', 'bookingId'])
      .where('routineId', 'in', routineIds)
      .orderBy('date'),
  };
}

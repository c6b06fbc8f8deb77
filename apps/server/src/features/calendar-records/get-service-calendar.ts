import type { ServiceCalendar } from '@campus-ride/domain/service-calendar/schemas';
import type { Database } from '../../database/schema.ts';
import { createCampusNotFoundError } from '../campuses/queries.ts';

/** One statement, because each booking reads the calendar under the campus lock. */
export async function getServiceCalendar(database: Database, campusId: string, now: Date): Promise<ServiceCalendar> {
  const rows = await database
    .selectFrom('campuses')
    .leftJoin('serviceClosures as closures', (join) =>
      join.onRef('closures.campusId', '=', 'campuses.id').on('closures.endsAt', '>', now),
    )
    .select(['serviceHours', 'closures.id', 'startsAt', 'endsAt', 'message'])
    .where('campuses.id', '=', campusId)
    .orderBy('startsAt')
    .execute();
  if (!rows[0]) throw createCampusNotFoundError(campusId);

  const closures = rows.flatMap(({ id, startsAt, endsAt, message }) =>
    id && startsAt && endsAt && message
      ? { id, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString(), message }
      : [],
  );
  return { serviceHours: rows[0].serviceHours, closures };
}

import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** The campus whose staff handle a record: its own, or else its user's, or else the first by slug. */
export async function getResponsibleCampusId(
  database: Database,
  record: { campusId: string | null; userId: string },
): Promise<string> {
  if (record.campusId) return record.campusId;

  const { id } = await database
    .selectFrom('campuses')
    .select('id')
    .orderBy(sql`id is distinct from (select campus_id from users where id = ${record.userId})`)
    .orderBy('slug')
    .executeTakeFirstOrThrow();
  return id;
}

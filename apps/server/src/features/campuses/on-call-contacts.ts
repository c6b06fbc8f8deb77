import type { OnCallContact } from '@campus-ride/domain/campus-config/schemas';
import type { Database } from '../../database/schema.ts';

export function listStoredOnCallContacts(database: Database, campusId: string): Promise<OnCallContact[]> {
  return database
    .selectFrom('onCallContacts')
    .select(['name', 'phone'])
    .where('campusId', '=', campusId)
    .orderBy('sequenceNumber')
    .execute();
}

/** In order of escalation. A campus with no list of its own has one contact, its `operatorSmsNumber`. */
export async function listOnCallContacts(database: Database, campusId: string): Promise<OnCallContact[]> {
  const contacts = await listStoredOnCallContacts(database, campusId);
  if (contacts.length > 0) return contacts;

  const campus = await database
    .selectFrom('campuses')
    .select('operatorSmsNumber')
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow();
  return [{ name: 'Campus operator', phone: campus.operatorSmsNumber }];
}

/** Replaces the campus's list. */
export async function saveOnCallContacts(
  database: Database,
  campusId: string,
  contacts: OnCallContact[],
): Promise<void> {
  await database.deleteFrom('onCallContacts').where('campusId', '=', campusId).execute();
  if (contacts.length === 0) return;

  await database
    .insertInto('onCallContacts')
    .values(contacts.map((contact, sequenceNumber) => ({ ...contact, campusId, sequenceNumber })))
    .execute();
}

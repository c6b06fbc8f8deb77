import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { nameSchema } from '@campus-ride/domain/text/text-schema';
import { z } from 'zod';
import type { Database } from '../../database/schema.ts';

const MAX_CONTACT_COUNT = 10;

export const onCallListSchema = z
  .array(z.object({ name: nameSchema, phone: phoneSchema }))
  .max(MAX_CONTACT_COUNT)
  .refine((contacts) => new Set(contacts.map(({ phone }) => phone)).size === contacts.length, 'has a duplicate phone');
export type OnCallContact = z.infer<typeof onCallListSchema>[number];

/** In order of escalation. A campus with no list of its own has one contact, its `operatorSmsNumber`. */
export async function listOnCallContacts(database: Database, campusId: string): Promise<OnCallContact[]> {
  const contacts = await database
    .selectFrom('onCallContacts')
    .select(['name', 'phone'])
    .where('campusId', '=', campusId)
    .orderBy('sequenceNumber')
    .execute();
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

import type { Profile, ProfileUpdate } from '@campus-ride/domain/profile/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { lockCampuses } from '../booking-records/lock-booking.ts';
import { assertCampusJoinable } from '../campuses/email-domains.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';
import { listRoutines } from '../routines/queries.ts';
import { pauseRoutine } from '../routines/routine-status.ts';
import { assertDistinctPhones } from './assert-distinct-phones.ts';
import { normalizeTrustedContact } from './normalize-trusted-contact.ts';

async function pauseRoutinesOutsideCampus(
  transaction: TransactionContext,
  userId: string,
  campusId: string,
): Promise<void> {
  const routines = (await listRoutines(transaction.database, userId)).filter(
    (routine) => routine.campusId !== campusId,
  );
  const campusIds = routines.map((routine) => routine.campusId);
  await lockCampuses(transaction.database, campusIds);
  for (const routine of routines) await pauseRoutine(transaction, routine, 'campusChanged');
}

export function updateProfile(context: CoreContext, userId: string, update: ProfileUpdate): Promise<Profile> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;

    await lockUser(transaction, userId);
    const storedProfile = await getProfile(database, userId);
    if (update.campusId) {
      await getLiveCampus(database, update.campusId);
      await assertCampusJoinable(database, storedProfile, update.campusId);
      await pauseRoutinesOutsideCampus(transaction, userId, update.campusId);
    }

    const profile = { ...storedProfile, ...update };
    if (update.trustedContact) {
      profile.trustedContact = normalizeTrustedContact(update.trustedContact);
      assertDistinctPhones(profile);
    }
    await database
      .updateTable('users')
      .set({
        name: profile.name,
        campusId: profile.campusId,
        trustedContactName: profile.trustedContact?.name ?? null,
        trustedContactPhone: profile.trustedContact?.phone ?? null,
      })
      .where('id', '=', userId)
      .execute();

    publishResourceChange(transaction, userId, 'profile');
    return profile;
  });
}

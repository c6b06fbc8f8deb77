import type { Profile, ProfileUpdate } from '@campus-ride/domain/profile/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';

export function updateProfile(context: CoreContext, userId: string, update: ProfileUpdate): Promise<Profile> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    if (update.campusId) await getLiveCampus(database, update.campusId);
    await lockUser(transaction, userId);

    const profile = { ...(await getProfile(database, userId)), ...update };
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

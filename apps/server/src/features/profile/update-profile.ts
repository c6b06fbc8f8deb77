import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Profile, ProfileUpdate } from '@campus-ride/domain/profile/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getProfile, lockUser } from '../auth/queries.ts';

async function assertCampusIsLive(database: Database, campusId: string): Promise<void> {
  const campus = await database.selectFrom('campuses').select('isLive').where('id', '=', campusId).executeTakeFirst();
  if (!campus?.isLive) throw new ApiError('NOT_FOUND', `campusId ${campusId} is not a live campus`);
}

export function updateProfile(context: CoreContext, userId: string, update: ProfileUpdate): Promise<Profile> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    if (update.campusId) await assertCampusIsLive(database, update.campusId);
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

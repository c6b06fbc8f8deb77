import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { consumeCode } from '../auth/consume-code.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { rethrowPhoneConflict } from '../auth/rethrow-phone-conflict.ts';
import { sendPhoneCode } from '../auth/send-phone-code.ts';

export async function sendPhoneChangeCode(context: AppContext, userId: string, phone: string): Promise<CodeSent> {
  const { email } = await getProfile(context.database, userId);
  return sendPhoneCode(context, email, phone);
}

export async function changePhone(context: AppContext, userId: string, phone: string, code: string): Promise<Profile> {
  const profile = await getProfile(context.database, userId);
  // A replay after a lost response would otherwise fail, because its code is consumed.
  if (profile.phone === phone) return profile;

  await consumeCode(context, { channel: 'sms', accountEmail: profile.email, recipient: phone }, code);

  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.database
      .updateTable('users')
      .set({ phone })
      .where('id', '=', userId)
      .execute()
      .catch(rethrowPhoneConflict);
    publishResourceChange(transaction, userId, 'profile');
    return getProfile(transaction.database, userId);
  });
}

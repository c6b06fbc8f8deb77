import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSent, CodeSubmission } from '@campus-ride/domain/credentials/schemas';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { consumeCode } from '../auth/consume-code.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { rethrowPhoneConflict } from '../auth/rethrow-phone-conflict.ts';
import { sendPhoneCode } from '../auth/send-phone-code.ts';
import { assertDistinctPhones } from './assert-distinct-phones.ts';

export async function sendPhoneChangeCode(context: AppContext, userId: string, phone: string): Promise<CodeSent> {
  const profile = await getProfile(context.database, userId);
  if (phone === profile.phone) throw new ApiError('PHONE_UNCHANGED', "phone must differ from the account's phone");
  assertDistinctPhones({ ...profile, phone });
  return sendPhoneCode(context, { accountEmail: profile.email, recipient: phone });
}

export async function changePhone(
  context: AppContext,
  userId: string,
  phone: string,
  submission: CodeSubmission,
): Promise<Profile> {
  const { email } = await getProfile(context.database, userId);
  await consumeCode(context, { channel: 'sms', accountEmail: email, recipient: phone }, submission);

  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const profile = { ...(await getProfile(transaction.database, userId)), phone };
    assertDistinctPhones(profile);

    await transaction.database
      .updateTable('users')
      .set({ phone })
      .where('id', '=', userId)
      .execute()
      .catch(rethrowPhoneConflict);
    publishResourceChange(transaction, userId, 'profile');
    return profile;
  });
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSent } from '@campus-ride/domain/auth/schemas';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '../../context.ts';
import { isUniqueViolation } from '../../database/is-unique-violation.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { consumeCode } from './consume-code.ts';
import { findUserByEmail, getProfile } from './queries.ts';
import { sendPhoneCode } from './send-phone-code.ts';
import { createSession, revokeExcessSessions } from './sessions.ts';
import { getVerifiedEmail } from './sign-in-token.ts';

interface PhoneStep {
  signInToken: string;
  phone: string;
}

async function assertSignInAllowed(database: Database, email: string, phone: string): Promise<void> {
  const user = await findUserByEmail(database, email);
  if (!user) return;
  if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', 'the account is suspended');
  if (user.phone !== phone) throw new ApiError('PHONE_MISMATCH', "phone differs from the account's stored phone");
}

/** Call only after the phone's code is verified, so that nobody else learns that the number has an account. */
export function rethrowPhoneConflict(error: unknown): never {
  throw isUniqueViolation(error, 'users_phone_key')
    ? new ApiError('PHONE_IN_USE', 'phone belongs to another account')
    : error;
}

export async function sendSignInPhoneCode(context: AppContext, { signInToken, phone }: PhoneStep): Promise<CodeSent> {
  const email = getVerifiedEmail(context, signInToken);
  await assertSignInAllowed(context.database, email, phone);
  return sendPhoneCode(context, email, phone);
}

export async function completeSignIn(
  context: AppContext,
  { signInToken, phone, code }: PhoneStep & { code: string },
): Promise<{ sessionToken: string; profile: Profile }> {
  const email = getVerifiedEmail(context, signInToken);
  await assertSignInAllowed(context.database, email, phone);
  await consumeCode(context, { channel: 'sms', accountEmail: email, recipient: phone }, code);

  const verification = { isEmailVerified: true, isPhoneVerified: true };
  const user = await context.database
    .insertInto('users')
    .values({ email, phone, createdAt: context.clock.now(), ...verification })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(verification))
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowPhoneConflict);

  await runInTransaction(context, (transaction) => revokeExcessSessions(transaction, user.id));
  return { sessionToken: await createSession(context, user.id), profile: await getProfile(context.database, user.id) };
}

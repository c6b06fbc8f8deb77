import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSent, EmailVerification } from '@campus-ride/domain/credentials/schemas';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { consumeCode } from './consume-code.ts';
import { findUserByEmail, getProfile } from './queries.ts';
import { rethrowPhoneConflict } from './rethrow-phone-conflict.ts';
import { sendPhoneCode } from './send-phone-code.ts';
import { createSession, revokeExcessSessions } from './sessions.ts';
import { createSignInToken, getVerifiedEmail } from './sign-in-token.ts';

const PHONE_SUFFIX_LENGTH = 2;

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

export async function verifyEmailCode(context: AppContext, email: string, code: string): Promise<EmailVerification> {
  await consumeCode(context, { channel: 'email', accountEmail: email, recipient: email }, code);

  const user = await findUserByEmail(context.database, email);
  return {
    signInToken: createSignInToken(context, email),
    phoneSuffix: user?.phone?.slice(-PHONE_SUFFIX_LENGTH) ?? null,
  };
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

import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CodeSent, CodeSubmission, EmailVerification } from '@campus-ride/domain/credentials/schemas';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { assertSignUpAllowed } from '../campuses/email-domains.ts';
import { consumeCode } from './consume-code.ts';
import { findUserByEmail, getProfile } from './queries.ts';
import { replaceRefusedEmail } from './replace-refused-email.ts';
import { rethrowPhoneConflict } from './rethrow-phone-conflict.ts';
import { sendPhoneCode } from './send-phone-code.ts';
import { createSession, revokeExcessSessions } from './sessions.ts';
import { createSignInToken, getVerifiedEmail } from './sign-in-token.ts';
import { calculateHmac } from './verification-challenge.ts';

export const PHONE_SUFFIX_LENGTH = 2;

interface PhoneStep {
  signInToken: string;
  phone: string;
}

function assertSignInAllowed(user: UserRow | undefined, phone: string): void {
  if (!user) return;
  if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', 'the account is suspended');
  if (user.phone !== phone) throw new ApiError('PHONE_MISMATCH', "phone differs from the account's stored phone");
}

export async function verifyEmailCode(
  context: AppContext,
  email: string,
  submission: CodeSubmission,
): Promise<EmailVerification> {
  await consumeCode(context, { channel: 'email', accountEmail: email, recipient: email }, submission);

  const user = await findUserByEmail(context.database, email);
  if (!user) await assertSignUpAllowed(context.database, email);
  return {
    signInToken: createSignInToken(context, email),
    phoneSuffix: user?.phone?.slice(-PHONE_SUFFIX_LENGTH) ?? null,
  };
}

export async function sendSignInPhoneCode(
  context: AppContext,
  { signInToken, phone }: PhoneStep,
  ipAddress: string,
): Promise<CodeSent> {
  const email = getVerifiedEmail(context, signInToken);
  const user = await findUserByEmail(context.database, email);
  assertSignInAllowed(user, phone);
  if (user) return sendPhoneCode(context, { accountEmail: email, recipient: phone });

  const signUpIpHmac = calculateHmac(context.config.secret, [ipAddress]);
  return sendPhoneCode(context, { accountEmail: email, recipient: phone, signUpIpHmac });
}

export async function completeSignIn(
  context: AppContext,
  { signInToken, phone, ...submission }: PhoneStep & CodeSubmission,
): Promise<{ sessionToken: string; profile: Profile }> {
  const email = getVerifiedEmail(context, signInToken);
  const existingUser = await findUserByEmail(context.database, email);
  assertSignInAllowed(existingUser, phone);
  const codeId = await consumeCode(context, { channel: 'sms', accountEmail: email, recipient: phone }, submission);

  if (!existingUser) await runInTransaction(context, (transaction) => replaceRefusedEmail(transaction, email, phone));

  const verification = { isEmailVerified: true, isPhoneVerified: true };
  const user = await context.database
    .insertInto('users')
    .values({ email, phone, createdAt: context.clock.now(), ...verification })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(verification))
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(rethrowPhoneConflict);

  await runInTransaction(context, (transaction) => revokeExcessSessions(transaction, user.id, codeId));
  // The session takes the code's id, so a replay creates no second one.
  const sessionToken = await createSession(context, user.id, codeId);
  return { sessionToken, profile: await getProfile(context.database, user.id) };
}

import type { EmailVerification } from '@campus-ride/domain/auth/schemas';
import type { AppContext } from '../../context.ts';
import { consumeCode } from './consume-code.ts';
import { findUserByEmail } from './queries.ts';
import { createSignInToken } from './sign-in-token.ts';

const PHONE_SUFFIX_LENGTH = 2;

export async function verifyEmailCode(context: AppContext, email: string, code: string): Promise<EmailVerification> {
  await consumeCode(context, { channel: 'email', accountEmail: email, recipient: email }, code);

  const user = await findUserByEmail(context.database, email);
  return {
    signInToken: createSignInToken(context, email),
    phoneSuffix: user?.phone?.slice(-PHONE_SUFFIX_LENGTH) ?? null,
  };
}

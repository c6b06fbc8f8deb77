import { ApiError } from '@campus-ride/domain/api/api-error';
import type { StaffMember } from '@campus-ride/domain/console/staff';
import type { CodeSent, CodeSubmission } from '@campus-ride/domain/credentials/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { recordAuditEntry } from '../audit-log/record-audit-entry.ts';
import { consumeCode } from '../auth/consume-code.ts';
import { sendPhoneCode } from '../auth/send-phone-code.ts';
import { createSignInToken, getVerifiedEmail } from '../auth/sign-in-token.ts';
import { PHONE_SUFFIX_LENGTH } from '../auth/sign-in.ts';
import type { VerificationTarget } from '../auth/verification-challenge.ts';
import { findStaffByEmail } from './queries.ts';
import { createStaffSession } from './staff-sessions.ts';

const TOKEN_AUDIENCE = 'console-sign-in';

async function getStaffByEmail({ database }: AppContext, email: string): Promise<StaffMember> {
  const staff = await findStaffByEmail(database, email);
  if (!staff) throw new ApiError('STAFF_NOT_REGISTERED', 'no staff member has this email');
  return staff;
}

/**
 * The prefix separates this challenge from the apps' challenge for the same email. Otherwise a sign-up with any phone
 * would reset the count of wrong attempts.
 */
function buildPhoneTarget({ email, phone }: StaffMember): VerificationTarget {
  return { channel: 'sms', accountEmail: `staff:${email}`, recipient: phone };
}

export async function verifyStaffEmailCode(
  context: AppContext,
  { email, ...submission }: { email: string } & CodeSubmission,
): Promise<{ signInToken: string; phoneSuffix: string }> {
  await consumeCode(context, { channel: 'email', accountEmail: email, recipient: email }, submission);
  const { phone } = await getStaffByEmail(context, email);
  return {
    signInToken: createSignInToken(context, email, TOKEN_AUDIENCE),
    phoneSuffix: phone.slice(-PHONE_SUFFIX_LENGTH),
  };
}

export async function sendStaffPhoneCode(context: AppContext, signInToken: string): Promise<CodeSent> {
  const staff = await getStaffByEmail(context, getVerifiedEmail(context, signInToken, TOKEN_AUDIENCE));
  return sendPhoneCode(context, buildPhoneTarget(staff));
}

/** Returns the session token. */
export async function completeStaffSignIn(
  context: AppContext,
  { signInToken, ...submission }: { signInToken: string } & CodeSubmission,
): Promise<string> {
  const staff = await getStaffByEmail(context, getVerifiedEmail(context, signInToken, TOKEN_AUDIENCE));
  const codeId = await consumeCode(context, buildPhoneTarget(staff), submission);

  return runInTransaction(context, async (transaction) => {
    for (const campusId of staff.campusIds) {
      await recordAuditEntry(transaction, staff, { action: 'staff.signIn', campusId });
    }
    // The session takes the code's id, so a replay creates no second one.
    return createStaffSession(transaction, context.config.secret, staff.id, codeId);
  });
}

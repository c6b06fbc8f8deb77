import type { CodeSent } from '@campus-ride/domain/credentials/schemas';
import { PAYOUT_NUMBER_DELAY_HOURS, type PayoutNumberRequest } from '@campus-ride/domain/payouts/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { type TransactionContext, runInTransaction } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { consumeCode } from '../auth/consume-code.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { sendPhoneCode } from '../auth/send-phone-code.ts';
import { notifyDriverOfBalance } from '../ledger/notify-of-balance.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { findPayoutNumber } from './queries.ts';

/** Whoever changed the number has the app, so the warning also goes to the sign-in number by SMS. */
async function warnOfChange(transaction: TransactionContext, profile: Profile, phone: string): Promise<void> {
  const body = `Payouts will go to ${formatPhoneNumber(phone)} after ${PAYOUT_NUMBER_DELAY_HOURS} hours. If this wasn’t you, call your operator now.`;
  await notifyDriverOfBalance(transaction, profile.id, { title: 'Your payout number changed', body });
  await enqueueSms(transaction, {
    accountId: profile.id,
    to: profile.phone,
    text: `Campus Ride: ${body}`,
    purpose: 'notification',
  });
}

export async function sendPayoutNumberCode(context: AppContext, driverId: string, phone: string): Promise<CodeSent> {
  const { email } = await getProfile(context.database, driverId);
  return sendPhoneCode(context, { accountEmail: email, recipient: phone });
}

/** A first number is usable at once. A change of network alone keeps the number's `usableAt`. */
export async function setPayoutNumber(
  context: AppContext,
  driverId: string,
  { phone, network, ...submission }: PayoutNumberRequest,
): Promise<void> {
  const profile = await getProfile(context.database, driverId);
  await consumeCode(context, { channel: 'sms', accountEmail: profile.email, recipient: phone }, submission);

  await runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await lockUser(transaction, driverId);
    const storedNumber = await findPayoutNumber(database, driverId);
    const isChanged = storedNumber !== undefined && storedNumber.phone !== phone;
    const usableAt = isChanged
      ? addMilliseconds(now, PAYOUT_NUMBER_DELAY_HOURS * HOUR_MS)
      : (storedNumber?.usableAt ?? now);

    await database
      .insertInto('payoutNumbers')
      .values({ driverId, phone, network, usableAt })
      .onConflict((conflict) => conflict.column('driverId').doUpdateSet({ phone, network, usableAt }))
      .execute();
    publishResourceChange(transaction, driverId, 'earnings');
    if (isChanged) await warnOfChange(transaction, profile, phone);
  });
}

import { randomUUID } from 'node:crypto';
import { completeTestRide } from '@campus-ride/test-support/bookings';
import { waitForBlockedQuery } from '@campus-ride/test-support/database-locks';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { confirmCashDue } from '../cash/record-cash-payment.ts';
import { refundBooking } from '../refunds/refund-booking.ts';
import { deleteAccount } from './delete-account.ts';

test('account deletion waits for a concurrent refund without a deadlock', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app);
  await completeTestRide(app, booking);
  await runInTransaction(app.context, (transaction) => confirmCashDue(transaction, booking.id));

  const { deletionResults } = await runInTransaction(app.context, async (transaction) => {
    await lockCampusAndBooking(transaction.database, booking.id);
    const deletionResults = Promise.allSettled([deleteAccount(app.context, rider.id, { expectedBalancePesewas: 0 })]);
    await waitForBlockedQuery(app);
    await refundBooking(transaction, { id: randomUUID(), bookingId: booking.id, borneBy: 'operator', reason: 'Late' });
    return { deletionResults };
  });

  expect(await deletionResults).toMatchObject([{ reason: { code: 'ACCOUNT_BALANCE_CHANGED' } }]);
});

import { listRefundsDue } from '@campus-ride/server/features/refunds/refunds-due';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';

export async function createMoneyRecords(app: TestApp) {
  const deletedRider = await createTestRider(app);
  await creditTestWallet(app, deletedRider, 2000);
  await deleteTestAccount(deletedRider);
  const [refundDue] = await listRefundsDue(app.context.database);
  return { refundDue };
}

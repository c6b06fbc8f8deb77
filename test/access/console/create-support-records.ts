import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { getLatestIncident } from '@campus-ride/test-support/incidents';
import { createTestRider } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet } from '@campus-ride/test-support/wallet';

export async function createSupportRecords(app: TestApp) {
  const passHolder = await createTestRider(app);
  await creditTestWallet(app, passHolder, 10_000);
  await passHolder.api.request(purchasePassEndpoint, { body: await buildTestPassPurchase(app, 'bundle-10') });

  return {
    incident: await getLatestIncident(app),
    storedPassPurchase: await app.context.database.selectFrom('passPurchases').select('id').executeTakeFirstOrThrow(),
  };
}

import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRideInBothApps, expectActiveCall } from '@campus-ride/test-support/browser/safety';

test('a call connects without a relay in development', async ({ app, page: riderPage, createPage }) => {
  const driverPage = await createPage();
  await openRideInBothApps(app, riderPage, driverPage);

  await riderPage.getByRole('button', { name: 'Call driver' }).click();
  await driverPage.getByRole('button', { name: 'Answer' }).click();

  await expectActiveCall(riderPage);
});

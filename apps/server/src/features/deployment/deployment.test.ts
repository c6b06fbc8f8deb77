import { getDeploymentEndpoint } from '@campus-ride/domain/deployment/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createTestTopUp, submitPaymentDetails } from '@campus-ride/test-support/payments';
import {
  completeWalletRide,
  FAKE_RECIPIENT_PHONES,
  fetchDriverBalance,
  fetchPayouts,
  payTestDriver,
  storeTestPayoutNumber,
} from '@campus-ride/test-support/payouts';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

function fetchDeployment(app: TestApp) {
  return app.api.request(getDeploymentEndpoint, {});
}

test.for([
  ['paymentGateway', { hasMobileMoney: false, hasCalls: true }],
  ['voiceRelay', { hasMobileMoney: true, hasCalls: false }],
])('lists the features of a server with no %s', async ([adapterName, expected], { app }) => {
  app.context[adapterName] = null;

  expect((await fetchDeployment(app)).features).toEqual(expected);
});

test('returns the configured operator', async ({ app }) => {
  app.context.config.operator = { name: 'Legon Shuttles', phone: '+233207654321', email: null };

  expect((await fetchDeployment(app)).operator).toEqual({
    name: 'Legon Shuttles',
    phone: '+233207654321',
    email: null,
  });
});

test('returns the campus’s number when no operator phone is configured', async ({ app }) => {
  await app.context.database.updateTable('campuses').set({ operatorSmsNumber: '+233200000009' }).execute();

  expect((await fetchDeployment(app)).operator.phone).toBe('+233200000009');
});

test('refuses a call without a voice relay', async ({ app }) => {
  const { rider, booking } = await createMatchedRide(app);
  app.context.voiceRelay = null;

  await expect(startTestCall(rider, booking)).rejects.toMatchObject({ code: 'CALLS_UNAVAILABLE' });
});

describe('without a payment gateway', () => {
  async function holdPayout(app: TestApp, phone = '+233244018265') {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await storeTestPayoutNumber(app, driver, phone);
    await payTestDriver(app, driver);
    return driver;
  }

  test('refuses a top-up', async ({ app }) => {
    app.context.paymentGateway = null;

    await expect(createTestTopUp(await createTestRider(app), 2000)).rejects.toMatchObject({
      code: 'MOBILE_MONEY_UNAVAILABLE',
    });
  });

  test('starts no charge from an earlier payment page', async ({ app }) => {
    const { pageUrl } = await createTestTopUp(await createTestRider(app), 2000);
    app.context.paymentGateway = null;

    await submitPaymentDetails(pageUrl);

    expect(await app.context.database.selectFrom('paymentAttempts').selectAll().execute()).toEqual([]);
  });

  test('does not advise a top-up when a wallet ride will be cash', async ({ app }) => {
    app.context.paymentGateway = null;
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 1400);
    await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false, leadTimeMs: 120 * MINUTE_MS });

    await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false });
    await runDueJobs(app);

    const [notification] = await fetchNotifications(rider, 'cashExpected');
    expect(notification.body).toMatch(/^Your wallet doesn’t cover the ride on [^.]+\.$/);
  });

  test('returns a held payout to the driver’s balance', async ({ app }) => {
    app.context.paymentGateway = null;
    const driver = await holdPayout(app);

    await runDueJobs(app);

    expect(await fetchDriverBalance(driver)).toBe(1400);
  });

  test('keeps holding a payout that an earlier gateway received', async ({ app }) => {
    const driver = await holdPayout(app, FAKE_RECIPIENT_PHONES.unanswered);
    await runDueJobs(app);
    app.context.paymentGateway = null;

    await advanceClock(app, 2 * MINUTE_MS);

    expect(await fetchPayouts(driver)).toMatchObject([{ status: 'pending' }]);
  });
});

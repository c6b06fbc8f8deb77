import { randomUUID } from 'node:crypto';
import { createPaymentEndpoint } from '@campus-ride/domain/payments/endpoints';
import type { PaymentRequest } from '@campus-ride/domain/payments/schemas';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  completePaymentPage,
  createTestPassPayment,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  fetchPayment,
  getLastChargeReference,
  sendTestWebhook,
} from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { fetchBalance, fetchPasses } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const TOP_UP: PaymentRequest = { id: randomUUID(), purpose: 'topUp', amountPesewas: 2000, returnTarget: 'native' };

describe('top-up', () => {
  test.for([1000, 100_000])('accepts %i pesewas', async (amountPesewas, { app }) => {
    const rider = await createTestRider(app);

    expect(await createTestTopUp(rider, amountPesewas)).toMatchObject({ status: 'created', amountPesewas });
  });

  test.for([999, 100_001])('rejects %i pesewas', async (amountPesewas, { app }) => {
    const rider = await createTestRider(app);

    await expect(createTestTopUp(rider, amountPesewas)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });

  test('returns the first payment for a replay', async ({ app }) => {
    const rider = await createTestRider(app);
    const payment = await rider.api.request(createPaymentEndpoint, { body: TOP_UP });

    expect(await rider.api.request(createPaymentEndpoint, { body: TOP_UP })).toEqual(payment);
  });

  test("rejects the id of another rider's payment", async ({ app }) => {
    const [rider, otherRider] = [await createTestRider(app), await createTestRider(app)];
    await otherRider.api.request(createPaymentEndpoint, { body: TOP_UP });

    await expect(rider.api.request(createPaymentEndpoint, { body: TOP_UP })).rejects.toMatchObject({
      code: 'ID_CONFLICT',
    });
  });

  test('is hidden from another rider', async ({ app }) => {
    const payment = await createTestTopUp(await createTestRider(app), 2000);

    await expect(fetchPayment(await createTestRider(app), payment)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('is limited to 30 a day per account', async ({ app }) => {
    const rider = await createTestRider(app);
    await Promise.all(Array.from({ length: 30 }, () => createTestTopUp(rider, 2000)));

    await expect(createTestTopUp(rider, 2000)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

describe('pass purchase', () => {
  async function createPassPayment(app: TestApp, slug: string) {
    const rider = await createTestRider(app);
    const { pageUrl } = await createTestPassPayment(app, rider, slug);
    return { rider, pageUrl };
  }

  test('grants the bundle instead of a balance', async ({ app }) => {
    const { rider, pageUrl } = await createPassPayment(app, 'bundle-10');

    await completePaymentPage(app, pageUrl);

    expect(await fetchPasses(rider)).toMatchObject([{ kind: 'bundle', ridesLeft: 10 }]);
    expect(await fetchBalance(rider)).toBe(0);
  });

  test('starts the days of a pass at payment', async ({ app }) => {
    const { rider, pageUrl } = await createPassPayment(app, 'pass-7');
    await advanceClock(app, 2 * HOUR_MS);

    await completePaymentPage(app, pageUrl);

    expect(await fetchPasses(rider)).toMatchObject([{ expiresAt: '2027-01-18T11:41:03.000Z' }]);
  });

  test('grants the terms that were shown when the product changes during payment', async ({ app }) => {
    const { rider, pageUrl } = await createPassPayment(app, 'bundle-10');
    await app.context.database
      .updateTable('passProducts')
      .set({ rideCount: 5, isActive: false })
      .where('slug', '=', 'bundle-10')
      .execute();

    await completePaymentPage(app, pageUrl);

    expect(await fetchPasses(rider)).toMatchObject([{ ridesLeft: 10 }]);
  });

  test('credits the wallet when a second attempt of the same payment also succeeds', async ({ app }) => {
    const { rider, pageUrl } = await createPassPayment(app, 'bundle-10');
    await completePaymentPage(app, pageUrl, { phone: FAKE_PAYER_PHONES.declined });
    const declinedReference = getLastChargeReference(app);
    await completePaymentPage(app, pageUrl);

    app.paymentGateway.setOutcome(declinedReference, {
      status: 'succeeded',
      amountPesewas: 6500,
      currency: 'GHS',
      feePesewas: 0,
    });
    await sendTestWebhook(app, declinedReference);

    expect(await fetchPasses(rider)).toHaveLength(1);
    expect(await fetchBalance(rider)).toBe(6500);
  });
});

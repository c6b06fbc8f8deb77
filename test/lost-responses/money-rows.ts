import * as debts from '@campus-ride/domain/debts/endpoints';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import * as payments from '@campus-ride/domain/payments/endpoints';
import * as payouts from '@campus-ride/domain/payouts/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { findOpenedPageUrl } from '@campus-ride/test-support/native/in-app-browser';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  completePaymentPage,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { createTestRider } from '@campus-ride/test-support/users';
import { getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import type { LostResponseRow } from './lost-response-row';
import { openFixture, openRiderScreen } from './open-rider-screen';
import { pressButtons } from './press-buttons';

const PAYOUT_PHONE = '+233247654321';

async function openDebt() {
  const context = await openRiderScreen('/', async (app, rider) => {
    await creditTestWallet(app, rider, 2000);
    await createUnpaidRide(app, rider);
  });
  await pressButton(/^You owe GH₵8/);
  return context;
}

async function openPayoutNumberForm() {
  const app = await startTestApp();
  const device = await renderDriverApp(app, { user: await createTestDriver(app), path: '/balance' });
  await pressButton('Add your payout number');
  await enterText('Mobile number', PAYOUT_PHONE);
  return { app, device };
}

export const MONEY_ROWS: LostResponseRow[] = [
  {
    endpoint: purchasePassEndpoint,
    arrange: () => openRiderScreen('/passes', (app, rider) => creditTestWallet(app, rider, 14_000)),
    act: () => pressButtons(/^10-ride bundle/, 'Pay GH₵65'),
    repeat: () => pressButton('Pay GH₵65'),
    expectedText: 'Your 10-ride bundle is ready to use.',
    expectedRows: { table: 'passes', count: 1 },
  },
  {
    endpoint: payments.createPaymentEndpoint,
    arrange: () => openRiderScreen('/top-up'),
    act: () => enterText('Amount', '20').then(() => pressButton('Top up GH₵20')),
    async repeat({ app }) {
      await pressButton('Top up GH₵20');
      await completePaymentPage(app, await findOpenedPageUrl());
      await advanceAppTime(5 * SECOND_MS);
    },
    expectedText: 'GH₵20 was added to your wallet.',
    // The first payment's page is never opened, so it cannot be charged.
    expectedRows: { table: 'paymentAttempts', count: 1 },
  },
  {
    endpoint: payments.cancelPaymentEndpoint,
    arrange: () =>
      openFixture(async (app) => {
        const rider = await createTestRider(app);
        const payment = await createTestTopUp(rider, 2000);
        await submitPaymentDetails(payment.pageUrl, { phone: FAKE_PAYER_PHONES.unanswered });
        return { rider, path: `/checkout/${payment.id}` };
      }),
    act: () => pressButtons('Cancel payment', 'Yes, cancel'),
    repeat: () => pressButton('Yes, cancel'),
    expectedText: 'Payment cancelled',
    expectedRows: { table: 'payments', where: { cancelledAt: null }, count: 0 },
  },
  {
    endpoint: debts.settleDebtEndpoint,
    arrange: openDebt,
    act: () => pressButton('Pay GH₵8 from wallet'),
    expectedText: 'All settled',
    expectedRows: { table: 'walletTransactions', where: { amountPesewas: -800 }, count: 1 },
  },
  {
    endpoint: debts.disputeDebtEndpoint,
    arrange: openDebt,
    async act() {
      await pressButton('Dispute this');
      await enterText('What happened?', 'I paid with a GH₵10 note.');
      await pressButton('Send dispute');
    },
    repeat: () => pressButton('Retry'),
    expectedText: /^You disputed this/,
    expectedRows: { table: 'incidents', where: { kind: 'debtDispute' }, count: 1 },
  },
  {
    endpoint: debts.reportUnpaidCashEndpoint,
    async arrange() {
      const app = await startTestApp();
      const driver = await createTestDriver(app);
      await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);
      return { app, device: await renderDriverApp(app, { user: driver, path: '/earnings' }) };
    },
    act: () => pressButtons(/^Main Library/, 'Didn’t pay', 'Report as unpaid'),
    repeat: () => pressButton('Report as unpaid'),
    expectedText: 'GH₵8 reported as unpaid',
    expectedRows: { table: 'debts', count: 1 },
  },
  {
    endpoint: payouts.sendPayoutNumberCodeEndpoint,
    arrange: openPayoutNumberForm,
    act: () => pressButton('Text me a code'),
    repeat: () => pressButton('Retry'),
    expectedText: 'Check your texts',
    expectedRows: { table: 'verificationCodes', count: 1 },
  },
  {
    endpoint: payouts.setPayoutNumberEndpoint,
    arrange: openPayoutNumberForm,
    async act({ app }) {
      await pressButton('Text me a code');
      await enterText('Text message code', getLastSmsCode(app, PAYOUT_PHONE));
    },
    repeat: () => pressButton('Retry'),
    expectedText: / · 024 765 4321$/,
    expectedRows: { table: 'payoutNumbers', count: 1 },
  },
];

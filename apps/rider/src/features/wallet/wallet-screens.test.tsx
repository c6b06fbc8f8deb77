import { CampusContext } from '@campus-ride/client/campuses/use-campus';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { VIEW_CAMPUS, VIEW_TIME } from '@campus-ride/test-support/booking-views';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { findOpenedPageUrl } from '@campus-ride/test-support/native/in-app-browser';
import {
  advanceAppTime,
  enterText,
  pressButton,
  pressControl,
  waitForTapGuard,
} from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  advanceToChargeOutcome,
  completePaymentPage,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { act, screen } from '@testing-library/react-native';
import { PassCard } from '../passes/pass-card';
import { CheckoutActions } from '../payments/checkout-actions';
import { describePaymentStatus } from '../payments/describe-payment-status';
import { suggestTopUpAmount } from './suggest-top-up-amount';
import { TransactionRow } from './transaction-row';

test.each([
  ['is GH₵20 without a shortfall', NaN, 2000],
  ['is the smallest preset that covers the shortfall', 2100, 5000],
  ['covers a shortfall above the largest preset', 12_050, 12_100],
  ['does not exceed the maximum top-up', 150_000, 100_000],
])('the suggested top-up %s', (_title, shortfallPesewas, expectedPesewas) => {
  expect(suggestTopUpAmount(shortfallPesewas)).toBe(expectedPesewas);
});

test('an unlimited pass shows when it ends', async () => {
  const pass = { kind: 'pass', campusId: VIEW_CAMPUS.id, dayCount: 7, expiresAt: '2027-01-18T09:41:00.000Z' };

  await renderWithDevice(
    <CampusContext value={VIEW_CAMPUS}>
      <PassCard pass={pass} now={VIEW_TIME} />
    </CampusContext>,
  );

  expect(screen.getByText('Unlimited rides · Ends Mon 18 Jan, 9:41 am')).toBeOnTheScreen();
});

test('a pass bought by mobile money is not listed as a change to the balance', async () => {
  const transaction = {
    type: 'passPurchase',
    description: '7-day pass',
    amountPesewas: -9000,
    network: 'mtn',
    createdAt: VIEW_TIME.toISOString(),
  };

  await renderWithDevice(<TransactionRow transaction={transaction} now={VIEW_TIME} hasDivider={false} />);

  expect(screen.getByText('Today · Paid GH₵90 by MTN MoMo')).toBeOnTheScreen();
  expect(screen.queryByText(/^−?GH₵90$/)).toBeNull();
});

describe('a declined payment', () => {
  const PAYMENT = { status: 'declined', declineReason: 'There isn’t enough money in this mobile money account.' };

  test('is described by its reason', () => {
    expect(describePaymentStatus(PAYMENT)).toMatchObject({
      title: 'Payment declined',
      message: 'There isn’t enough money in this mobile money account.',
    });
  });

  test('ignores a second tap on a button that opens the payment page', async () => {
    await renderWithDevice(<CheckoutActions payment={{ ...PAYMENT, canStartAttempt: true }} />);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  test.each([
    [1, true],
    [0, false],
  ])('has %i retry buttons when canStartAttempt is %s', async (expectedCount, canStartAttempt) => {
    await renderWithDevice(<CheckoutActions payment={{ ...PAYMENT, canStartAttempt }} />);

    expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(expectedCount);
  });
});

describe('the wallet screens', () => {
  let app: TestApp;
  let rider: TestUser;

  beforeEach(async () => {
    app = await startTestApp();
    rider = await createTestRider(app);
  });

  function openScreen(path: string) {
    return renderRiderApp(app, { user: rider, path });
  }

  describe('Wallet', () => {
    test('explains an empty activity list', async () => {
      await openScreen('/wallet');

      expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
    });

    test('shows a fare with the balance that it left', async () => {
      await creditTestWallet(app, rider, 2000);
      await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));

      await openScreen('/wallet');

      expect(await screen.findByRole('button', { name: 'Main Library, Today, 9:41 am, −GH₵7' })).toBeOnTheScreen();
      expect(await screen.findByText('GH₵13')).toBeOnTheScreen();
    });

    test('lists a bundle with the rides that remain', async () => {
      await grantTestPass(app, rider, { rideCount: 3 });

      await openScreen('/wallet');

      expect(await screen.findByText('3 rides left')).toBeOnTheScreen();
    });

    test('replaces a pending top-up with its credit when it settles', async () => {
      await submitPaymentDetails((await createTestTopUp(rider, 5000)).pageUrl, { phone: FAKE_PAYER_PHONES.delayed });
      await openScreen('/wallet');
      await screen.findByText('Top-up pending');

      await advanceClock(app, MINUTE_MS);

      expect(await screen.findByText('+GH₵50')).toBeOnTheScreen();
    });
  });

  describe('an unfinished payment', () => {
    test.each(['/wallet', '/'])('that was declined stays at %s with its reason', async (path) => {
      await completePaymentPage(app, (await createTestTopUp(rider, 2000)).pageUrl, {
        phone: FAKE_PAYER_PHONES.declined,
      });

      await openScreen(path);

      expect(await screen.findByRole('button', { name: /^Top-up failed, There isn’t enough money/ })).toBeOnTheScreen();
    });

    test('that awaits a code leads to the page that takes it', async () => {
      const { pageUrl } = await createTestTopUp(rider, 2000);
      await submitPaymentDetails(pageUrl, { network: 'telecel' });
      await openScreen('/wallet');

      await pressButton('Top-up pending, Enter your code to finish, GH₵20');
      await pressButton('Enter code');

      expect(await findOpenedPageUrl()).toBe(pageUrl);
    });

    test('can be cancelled', async () => {
      const payment = await createTestTopUp(rider, 2000);
      await submitPaymentDetails(payment.pageUrl, { phone: FAKE_PAYER_PHONES.unanswered });
      await openScreen(`/checkout/${payment.id}`);

      await pressButton('Cancel payment');
      await pressButton('Yes, cancel');

      expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
    });
  });

  describe('Top-up', () => {
    test('confirms a payment approved on the payment page', async () => {
      await openScreen('/top-up');
      await enterText('Amount', 'GH₵ 20.50');
      await pressButton('Top up GH₵20.50');

      await completePaymentPage(app, await findOpenedPageUrl());

      expect(await screen.findByText('GH₵20.50 was added to your wallet.')).toBeOnTheScreen();
    });

    test('shows the new balance after a payment', async () => {
      await creditTestWallet(app, rider, 1300);
      const payment = await createTestTopUp(rider, 2000);
      await completePaymentPage(app, payment.pageUrl);

      await openScreen(`/checkout/${payment.id}`);

      expect(await screen.findByLabelText('Your balance, GH₵33')).toBeOnTheScreen();
    });

    test('puts a chosen preset on the button', async () => {
      await openScreen('/top-up');

      await pressControl('radio', /^GH₵50/);

      expect(await screen.findByRole('button', { name: 'Top up GH₵50' })).toBeOnTheScreen();
    });

    test.each(['9.99', '1,000.01'])('shows the limits for the amount %s', async (amount) => {
      await openScreen('/top-up');

      await enterText('Amount', amount);
      await pressButton('Top up');

      expect(await screen.findByText('Enter an amount from GH₵10 to GH₵1,000.')).toBeOnTheScreen();
    });

    test('is disabled offline, with the reason', async () => {
      const device = await openScreen('/top-up');
      await screen.findByText('Your balance is GH₵0.');
      await waitForTapGuard();

      await act(() => device.network.setMode('offline'));

      expect(await screen.findByText('You’re offline. Connect to top up.')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Top up GH₵20' })).toBeDisabled();
    });

    test('shows another rider’s payment as not found', async () => {
      const payment = await createTestTopUp(await createTestRider(app), 2000);

      await openScreen(`/checkout/${payment.id}`);

      expect(await screen.findByText('We can’t find that page')).toBeOnTheScreen();
    });

    test('settles a pending payment by asking the server for its status', async () => {
      const payment = await createTestTopUp(rider, 2000);
      await submitPaymentDetails(payment.pageUrl);
      await openScreen(`/checkout/${payment.id}`);
      await screen.findByText('Payment pending');

      await advanceToChargeOutcome(app);
      await advanceAppTime(3 * SECOND_MS);

      expect(await screen.findByText('Payment received')).toBeOnTheScreen();
    });
  });

  describe('without mobile money', () => {
    beforeEach(() => {
      app.context.paymentGateway = null;
    });

    test.each(['/wallet', '/top-up'])('%s offers nothing to buy', async (path) => {
      await openScreen(path);

      await screen.findByText('For now, you pay your driver in cash at drop-off.');
      expect(screen.queryByRole('button', { name: /Top up|Buy a pass|Pay less/ })).toBeNull();
    });

    test('a pass that the wallet does not cover says why it cannot be bought', async () => {
      await creditTestWallet(app, rider, 100);
      await openScreen('/passes');

      await pressButton(/^7-day pass/);

      expect(
        await screen.findByText('Passes are paid from your wallet, and there isn’t enough in it.'),
      ).toBeOnTheScreen();
    });

    test('the low-wallet banner can be dismissed', async () => {
      await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS });
      await openScreen('/');

      await pressButton('Dismiss: Your wallet is too low');

      expect(screen.queryByText('Your wallet is too low')).toBeNull();
    });

    test('a debt is to be paid to the operator', async () => {
      await createUnpaidRide(app, rider);

      await openScreen('/debts');

      await screen.findByText(/more\. Pay your campus operator directly\.$/);
      expect(screen.queryByRole('button', { name: 'Top up to pay' })).toBeNull();
    });
  });
});

import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { advanceAppTime, enterText, pressButton, waitForSocket } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  advanceToChargeOutcome,
  completePaymentPage,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, fetchPasses, grantTestPass } from '@campus-ride/test-support/wallet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  jest.mocked(openAuthSessionAsync).mockClear();
  app = await startTestApp();
  rider = await createTestRider(app);
});

function openScreen(path: string) {
  return renderRiderApp(app, { user: rider, path });
}

async function getOpenedPageUrl() {
  await screen.findByText('Finish your payment');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  const pageUrl = jest.mocked(openAuthSessionAsync).mock.lastCall?.[0];
  if (!pageUrl) throw new Error('the in-app browser was not opened');
  return pageUrl;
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

  test.each([
    [{ rideCount: 3 }, '3 rides left'],
    [{ dayCount: 7 }, 'Unlimited rides · Ends Mon 18 Jan, 9:41 am'],
  ])('shows what remains of %j', async (size, expectedText) => {
    await grantTestPass(app, rider, size);

    await openScreen('/wallet');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('replaces a pending top-up with its credit when it settles', async () => {
    await submitPaymentDetails((await createTestTopUp(rider, 5000)).pageUrl, { phone: FAKE_PAYER_PHONES.delayed });
    await waitForSocket(await openScreen('/wallet'), '/user');
    await screen.findByText('Top-up pending');

    await advanceClock(app, MINUTE_MS);

    expect(await screen.findByText('+GH₵50')).toBeOnTheScreen();
  });
});

describe('Top-up', () => {
  test('confirms a payment approved on the payment page', async () => {
    await openScreen('/top-up');
    await enterText('Amount', 'GH₵ 20.50');
    await pressButton('Top up GH₵20.50');

    await completePaymentPage(app, await getOpenedPageUrl());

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

    await fireEvent.press(await screen.findByRole('radio', { name: /^GH₵50/ }));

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

    await act(() => device.network.setMode('offline'));

    expect(await screen.findByText('You’re offline. Connect to top up.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up GH₵20' })).toBeDisabled();
  });

  test('shows another rider’s payment as not found', async () => {
    const payment = await createTestTopUp(await createTestRider(app), 2000);

    await openScreen(`/checkout/${payment.id}`);

    expect(await screen.findByText('We can’t find that page')).toBeOnTheScreen();
  });

  test('shows the reason for a decline', async () => {
    const payment = await createTestTopUp(rider, 2000);
    await completePaymentPage(app, payment.pageUrl, { phone: FAKE_PAYER_PHONES.declined });

    await openScreen(`/checkout/${payment.id}`);

    expect(await screen.findByText('There isn’t enough money in this mobile money account.')).toBeOnTheScreen();
  });

  test('offers no retry after the last allowed attempt', async () => {
    const payment = await createTestTopUp(rider, 2000);
    for (let count = 0; count < 5; count += 1) {
      await completePaymentPage(app, payment.pageUrl, { phone: FAKE_PAYER_PHONES.declined });
    }

    await openScreen(`/checkout/${payment.id}`);

    await screen.findByText('Payment declined');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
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

describe('Pass store', () => {
  test("shows each product's saving", async () => {
    await openScreen('/passes');

    expect(
      await screen.findByRole('button', { name: '10-ride bundle, GH₵6.50 a ride, GH₵65, Save GH₵15' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '7-day pass, GH₵12.86 a day, GH₵90, Save GH₵22' })).toBeOnTheScreen();
  });

  test('pays from the wallet when the balance covers the price', async () => {
    await creditTestWallet(app, rider, 7000);
    await openScreen('/passes');
    await pressButton(/^10-ride bundle/);
    await screen.findByText('Balance GH₵70');

    await pressButton('Pay GH₵65');

    expect(await screen.findByText('Your 10-ride bundle is ready to use.')).toBeOnTheScreen();
    expect(await fetchBalance(rider)).toBe(500);
  });

  test('pays on the payment page when the balance is too low', async () => {
    await openScreen('/passes');
    await pressButton(/^7-day pass/);
    await pressButton('Pay GH₵90');

    await completePaymentPage(app, await getOpenedPageUrl());

    expect(await screen.findByText('Your 7-day pass is ready to use.')).toBeOnTheScreen();
  });

  test('does not offer the part of the balance that a booked ride needs', async () => {
    await creditTestWallet(app, rider, 7000);
    await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 60 * MINUTE_MS });
    await openScreen('/passes');

    await pressButton(/^10-ride bundle/);

    expect(
      await screen.findByRole('radio', { name: 'Wallet, GH₵63 available · GH₵7 is kept for a booked ride' }),
    ).toBeDisabled();
  });

  async function buyWithLostResponse(balancePesewas: number) {
    await creditTestWallet(app, rider, balancePesewas);
    const device = await openScreen('/passes');
    await pressButton(/^10-ride bundle/);
    await screen.findByText(/^Balance GH₵/);
    device.network.dropNextResponse('POST /api/passes');
    await pressButton('Pay GH₵65');
    await screen.findByText(/couldn’t reach Campus Ride/);
  }

  test('buys once when the rider reopens the product after a lost response', async () => {
    await buyWithLostResponse(14_000);
    await pressButton('Close');
    await pressButton(/^10-ride bundle/);

    await pressButton('Pay GH₵65');

    await screen.findByText('Your 10-ride bundle is ready to use.');
    expect(await fetchPasses(rider)).toHaveLength(1);
  });

  test('offers only the wallet after a lost response that left the balance low', async () => {
    await buyWithLostResponse(7000);

    expect(await screen.findByRole('radio', { name: 'Wallet, Balance GH₵5' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Mobile money/ })).toBeDisabled();
  });

  test('shows a changed price instead of charging it', async () => {
    await openScreen('/passes');
    await pressButton(/^10-ride bundle/);
    await app.context.database.updateTable('passProducts').set({ pricePesewas: 7000 }).execute();

    await pressButton('Pay GH₵65');

    expect(await screen.findByText(/^The price has changed/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Pay GH₵70' })).toBeOnTheScreen();
  });
});

import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { findOpenedPageUrl } from '@campus-ride/test-support/native/in-app-browser';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { completePaymentPage, createTestPassPayment, submitPaymentDetails } from '@campus-ride/test-support/payments';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, fetchPasses } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

function openPassStore() {
  return renderRiderApp(app, { user: rider, path: '/passes' });
}

test("shows each product's saving", async () => {
  await openPassStore();

  expect(
    await screen.findByRole('button', { name: '10-ride bundle, GH₵6.50 a ride, GH₵65, Save GH₵15' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '7-day pass, GH₵12.86 a day, GH₵90, Save GH₵22' })).toBeOnTheScreen();
});

test('pays from the wallet when the balance covers the price', async () => {
  await creditTestWallet(app, rider, 7000);
  await openPassStore();
  await pressButton(/^10-ride bundle/);
  await screen.findByText('Balance GH₵70');

  await pressButton('Pay GH₵65');

  expect(await screen.findByText('Your 10-ride bundle is ready to use.')).toBeOnTheScreen();
  expect(await fetchBalance(rider)).toBe(500);
});

test('announces a wallet purchase that succeeds after its sheet was closed', async () => {
  await creditTestWallet(app, rider, 7000);
  const device = await openPassStore();
  const releaseRequest = device.network.holdRequest('POST /api/passes');
  await pressButton(/^10-ride bundle/);
  await pressButton('Pay GH₵65');
  await pressButton('Close');

  releaseRequest();

  expect(await screen.findByText('Your pass purchase went through.')).toBeOnTheScreen();
});

test('pays on the payment page when the balance is too low', async () => {
  await openPassStore();
  await pressButton(/^7-day pass/);
  await pressButton('Pay GH₵90');

  await completePaymentPage(app, await findOpenedPageUrl());

  expect(await screen.findByText('Your 7-day pass is ready to use.')).toBeOnTheScreen();
});

test('shows a pending purchase instead of its product', async () => {
  await submitPaymentDetails((await createTestPassPayment(app, rider, 'pass-7')).pageUrl);

  await openPassStore();

  await screen.findByText('7-day pass pending');
  expect(screen.queryByRole('button', { name: /^7-day pass,/ })).toBeNull();
});

test('ignores a second tap on a product that lands on Pay', async () => {
  await openPassStore();

  await pressButton(/^10-ride bundle/);

  expect(screen.getByRole('button', { name: 'Pay GH₵65' })).toBeDisabled();
});

test('warns before spending the fare of a booked ride', async () => {
  await creditTestWallet(app, rider, 7000);
  await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false, leadTimeMs: 60 * MINUTE_MS });
  await openPassStore();

  await pressButton(/^10-ride bundle/);

  expect(await screen.findByText(/^Your ride to Main Library will then be GH₵14 in cash/)).toBeOnTheScreen();
});

test('does not offer the part of the balance that a booked ride needs', async () => {
  await creditTestWallet(app, rider, 7000);
  await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 60 * MINUTE_MS });
  await openPassStore();

  await pressButton(/^10-ride bundle/);

  expect(
    await screen.findByRole('radio', { name: 'Wallet, GH₵63 available · GH₵7 is kept for a booked ride' }),
  ).toBeDisabled();
});

describe('a wallet purchase whose outcome is unknown', () => {
  async function buyWithUnknownOutcome(balancePesewas: number) {
    await creditTestWallet(app, rider, balancePesewas);
    const device = await openPassStore();
    await pressButton(/^10-ride bundle/);
    await screen.findByText(/^Balance GH₵/);
    device.network.dropNextResponse('POST /api/passes');
    device.network.failingRequests.add('POST /api/requests/:id/resolve');
    await pressButton('Pay GH₵65');
    await screen.findByText(/^This may have gone through/);
    return device;
  }

  test('offers only the wallet although the balance is now low', async () => {
    await buyWithUnknownOutcome(7000);

    expect(await screen.findByRole('radio', { name: 'Wallet, Balance GH₵5' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Mobile money/ })).toBeDisabled();
  });

  test('keeps the store from offering a second purchase', async () => {
    await buyWithUnknownOutcome(7000);

    await pressButton('Close');

    expect(screen.getByText('Checking your purchase')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^10-ride bundle, GH₵/ })).toBeNull();
  });

  test('does not absorb a later, deliberate purchase', async () => {
    const device = await buyWithUnknownOutcome(14_000);
    await pressButton('Close');
    device.network.failingRequests.clear();
    await advanceAppTime(3 * SECOND_MS);
    await screen.findByText('Your pass purchase went through.');

    await pressButton(/^10-ride bundle, GH₵/);
    await pressButton('Pay GH₵65');

    expect(await fetchPasses(rider)).toHaveLength(2);
  });
});

test('shows a changed price instead of charging it', async () => {
  await openPassStore();
  await pressButton(/^10-ride bundle/);
  await app.context.database.updateTable('passProducts').set({ pricePesewas: 7000 }).execute();

  await pressButton('Pay GH₵65');

  expect(await screen.findByText(/^The price has changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay GH₵70' })).toBeOnTheScreen();
});

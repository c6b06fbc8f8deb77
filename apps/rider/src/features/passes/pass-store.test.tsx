import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { findOpenedPageUrl } from '@campus-ride/test-support/native/in-app-browser';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { completePaymentPage } from '@campus-ride/test-support/payments';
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

test('pays on the payment page when the balance is too low', async () => {
  await openPassStore();
  await pressButton(/^7-day pass/);
  await pressButton('Pay GH₵90');

  await completePaymentPage(app, await findOpenedPageUrl());

  expect(await screen.findByText('Your 7-day pass is ready to use.')).toBeOnTheScreen();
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

async function buyWithLostResponse(balancePesewas: number) {
  await creditTestWallet(app, rider, balancePesewas);
  const device = await openPassStore();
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
  await openPassStore();
  await pressButton(/^10-ride bundle/);
  await app.context.database.updateTable('passProducts').set({ pricePesewas: 7000 }).execute();

  await pressButton('Pay GH₵65');

  expect(await screen.findByText(/^The price has changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay GH₵70' })).toBeOnTheScreen();
});

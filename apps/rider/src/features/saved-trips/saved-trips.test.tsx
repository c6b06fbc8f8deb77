import { fetchUpcomingBookings, type TestTripOptions } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { pressButton, waitForTapGuard } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { act, screen } from '@testing-library/react-native';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';

interface SavedTripOptions extends TestTripOptions {
  path?: string;
  /** When set, the wallet is also the last payment method. */
  balancePesewas?: number;
}

async function openWithSavedTrip({ path, balancePesewas, ...tripOptions }: SavedTripOptions = {}) {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  const device = createFakeDevice();
  await saveTestTrip(app, rider, tripOptions);
  if (balancePesewas) {
    await creditTestWallet(app, rider, balancePesewas);
    device.cache.write(STORED_PAYMENT_CHOICE.key, JSON.stringify({ paymentMethod: 'wallet' }));
  }
  await renderRiderApp(app, { user: rider, path, device });
  await screen.findByText(/^From Unity Hall/);
  await waitForTapGuard();
  return { app, rider, device };
}

test('one tap on Home books the trip with its seats', async () => {
  const { rider } = await openWithSavedTrip({ seatCount: 2 });

  await pressButton('Book · GH₵12, Cash, to Main Library');

  await screen.findByRole('heading', { name: 'Finding your ride' });
  expect(await fetchUpcomingBookings(rider)).toMatchObject([{ seatCount: 2, farePesewas: 1200 }]);
});

test('a usable pass pays for the trip', async () => {
  const { app, rider } = await openWithSavedTrip();

  await grantTestPass(app, rider, { dayCount: 7 });

  expect(await screen.findByRole('button', { name: 'Book · GH₵0, Pass, to Main Library' })).toBeOnTheScreen();
});

test('the fare follows the last payment method', async () => {
  await openWithSavedTrip({ balancePesewas: 2000 });

  expect(await screen.findByRole('button', { name: 'Book · GH₵7, Wallet, to Main Library' })).toBeEnabled();
});

test('a low wallet balance leads to Trip options instead of a booking', async () => {
  await openWithSavedTrip({ balancePesewas: 500 });

  await pressButton('Review the trip to Main Library');

  expect(await screen.findByText('Choose a ride')).toBeOnTheScreen();
});

test('a changed fare is shown instead of being booked', async () => {
  const { app, rider } = await openWithSavedTrip();
  await importTestCampus(app, { shortSharedSoloPesewas: 900 });

  await pressButton(/^Book · GH₵8/);

  await screen.findByRole('button', { name: /^Book · GH₵9/ });
  expect(await fetchUpcomingBookings(rider)).toEqual([]);
});

test('a saved trip is readable but not bookable after a cold start offline', async () => {
  const { app, device } = await openWithSavedTrip();
  await act(() => device.network.setMode('offline'));

  await renderRiderApp(app, { device });

  await screen.findByText('You’re offline. Reconnect to book.');
  expect(screen.getByRole('button', { name: /^Book · GH₵8/ })).toBeDisabled();
});

test('a row opens Trip options with the saved options', async () => {
  await openWithSavedTrip({ path: '/account/saved-trips', isShared: false });

  await pressButton('Main Library, From Unity Hall · Own car');

  expect(await screen.findByRole('button', { name: 'Book · GH₵14' })).toBeOnTheScreen();
});

test('deleting the last trip shows the empty state', async () => {
  await openWithSavedTrip({ path: '/account/saved-trips' });

  await pressButton('Delete the trip to Main Library');
  await pressButton('Delete trip');

  expect(await screen.findByText('No saved trips')).toBeOnTheScreen();
});

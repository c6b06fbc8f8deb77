import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderEarningsOfTwoDays() {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await completeTestRide(app, await createTestBooking(app, rider), driver);
  await advanceClock(app, DAY_MS);
  await creditTestWallet(app, rider, 2000);
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }), driver);
  await renderDriverApp(app, { user: driver, path: '/earnings' });
}

test('shows an empty state before the first trip', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/earnings' });

  expect(await screen.findByText('No trips yet today')).toBeOnTheScreen();
});

test('counts only today’s trips at first', async () => {
  await renderEarningsOfTwoDays();

  expect(await screen.findByText('Tue 12 Jan · 1 trip')).toBeOnTheScreen();
});

test('adds cash and wallet fares for the week', async () => {
  await renderEarningsOfTwoDays();

  await fireEvent.press(await screen.findByText('This week'));

  expect(await screen.findByText('GH₵15')).toBeOnTheScreen();
});

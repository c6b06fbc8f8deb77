import { sumEarnings } from '@campus-ride/domain/earnings/sum-earnings';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import { fetchDebtList } from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { advanceAppTime, pressButton, enterText } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  FAKE_RECIPIENT_PHONES,
  setTestCommission,
  completeWalletRide,
  storeTestPayoutNumber,
  payTestDriver,
} from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { fireEvent, screen } from '@testing-library/react-native';
import { TodayEarningsChip } from './today-earnings-chip';

async function renderEarningsOfTwoDays() {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await completeTestRide(app, await createTestBooking(app, rider), driver);
  await confirmTestCash(driver, await fetchShownCash(driver));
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

test.each([
  { date: '2027-01-11', expectedCount: 1 },
  { date: '2027-01-10', expectedCount: 0 },
])('on 11 January, cached earnings of $date show $expectedCount chips for today', async ({ date, expectedCount }) => {
  const day = { ...sumEarnings([]), date, tripCount: 1, cashPesewas: 800 };
  const cachedQuery = { queryKey: ['earnings', 'weeks', 0], data: { today: date, days: [day] } };

  await renderSignedIn(<TodayEarningsChip />, { cachedQuery });

  expect(screen.queryAllByText('GH₵8 today')).toHaveLength(expectedCount);
});

describe('unconfirmed cash', () => {
  async function renderUnconfirmedCash(path: string) {
    const app = await startTestApp();
    const driver = await createTestDriver(app);
    const rider = await createTestRider(app);
    await completeTestRide(app, await createTestBooking(app, rider), driver);
    await renderDriverApp(app, { user: driver, path });
    return rider;
  }

  test('is not counted as collected', async () => {
    await renderUnconfirmedCash('/earnings');

    expect(await screen.findByText('GH₵8 not paid yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash collected, GH₵0')).toBeOnTheScreen();
  });

  test('is reported as unpaid from its trip', async () => {
    await renderUnconfirmedCash('/earnings');

    await pressButton(/^Main Library/);
    await pressButton('Didn’t pay');
    await pressButton('Report as unpaid');

    expect(await screen.findAllByText('GH₵8 reported as unpaid')).not.toHaveLength(0);
  });

  test('is reported as unpaid from the drive screen', async () => {
    const rider = await renderUnconfirmedCash('/');

    await pressButton('Didn’t pay');
    await pressButton('Report as unpaid');

    expect((await fetchDebtList(rider)).debts).toMatchObject([{ amountPesewas: 800 }]);
  });
});

test('breaks down a trip of an earlier week', async () => {
  const app = await startTestApp();
  await setTestCommission(app, 15);
  const driver = await createTestDriver(app);
  await completeWalletRide(app, driver);
  await advanceClock(app, 7 * DAY_MS);
  await renderDriverApp(app, { user: driver, path: '/earnings' });

  await fireEvent.press(await screen.findByText('This week'));
  await pressButton('Previous week');
  await pressButton(/^Main Library/);

  expect(await screen.findByLabelText('You earned, GH₵11.90')).toBeOnTheScreen();
});

test('opens the form to report the rider of a past trip', async () => {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  await completeWalletRide(app, driver);
  await renderDriverApp(app, { user: driver, path: '/earnings' });
  await pressButton(/^Main Library/);

  await pressButton(/^Report the rider/);

  expect(await screen.findByLabelText('What happened?')).toBeOnTheScreen();
});

test('shows that a failed payout is back in the balance', async () => {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  await completeWalletRide(app, driver);
  await storeTestPayoutNumber(app, driver, FAKE_RECIPIENT_PHONES.rejected);
  await payTestDriver(app, driver);
  await runDueJobs(app);
  await renderDriverApp(app, { user: driver, path: '/earnings' });

  await pressButton(/^Your balance: GH₵14/);

  expect(await screen.findByText('Today · Back in your balance')).toBeOnTheScreen();
});

test('sets the payout number with an SMS code', async () => {
  const app = await startTestApp();
  await renderDriverApp(app, { user: await createTestDriver(app), path: '/balance' });

  await pressButton('Add your payout number');
  await fireEvent.press(await screen.findByText('Telecel'));
  await enterText('Mobile number', '020 765 4321');
  await pressButton('Text me a code');
  await enterText('Text message code', getLastSmsCode(app, '+233207654321'));

  expect(await screen.findByText('Telecel Cash · 020 765 4321')).toBeOnTheScreen();
});

test('shows no waiting period for a first payout number', async () => {
  const app = await startTestApp();
  await renderDriverApp(app, { user: await createTestDriver(app), path: '/balance' });
  await pressButton('Add your payout number');
  await enterText('Mobile number', '024 765 4321');
  await pressButton('Text me a code');
  await advanceAppTime(3000);
  await advanceClock(app, 3000);

  await enterText('Text message code', getLastSmsCode(app, '+233247654321'));

  await screen.findByText('MTN MoMo · 024 765 4321');
  expect(screen.queryByText('A new number waits 24 hours')).toBeNull();
});

import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterPickupTime,
  findBookButton,
  openTripOptions,
  selectPaymentMethod,
} from '@campus-ride/test-support/native/trip-options-screen';
import { createDeviceAt, dragMapTo } from '@campus-ride/test-support/native/trip-plan-screens';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

// The server's clock is stopped at 2027-01-11T09:41.

test('acceptance 1: one shared seat for 2.1 km, by cash, now, is quoted at 8', async () => {
  await openTripOptions(await startTestApp());

  expect(await findBookButton('GH₵8')).toBeEnabled();
  expect(screen.getByText('2.1 km · Short trip')).toBeOnTheScreen();
});

test('acceptance 2: two shared seats are quoted at 12', async () => {
  await openTripOptions(await startTestApp());

  await pressButton('Add a seat');

  expect(await findBookButton('GH₵12')).toBeEnabled();
});

test('acceptance 2: four seats are quoted at 14', async () => {
  await openTripOptions(await startTestApp());

  await pressButton('Add a seat');
  await pressButton('Add a seat');
  await pressButton('Add a seat');

  expect(await findBookButton('GH₵14')).toBeEnabled();
});

test('acceptance 3: one shared seat for 5 km, 3 hours ahead, is quoted at 13', async () => {
  await openTripOptions(await startTestApp(), { dropOff: 'Livestock Farm' });

  await enterPickupTime('2027-01-11T12:41');
  await pressButton('Set time');

  expect(await findBookButton('GH₵13')).toBeEnabled();
  expect(screen.getByText('5.0 km · Long trip')).toBeOnTheScreen();
});

test('acceptance 4: switching from cash to wallet changes the quote from 8 to 7', async () => {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await openTripOptions(app, { rider });
  await findBookButton('GH₵8');

  await selectPaymentMethod('Wallet');

  expect(await findBookButton('GH₵7')).toBeEnabled();
});

test('acceptance 5: a pickup 20 minutes ahead disables Book with an error', async () => {
  await openTripOptions(await startTestApp());

  await enterPickupTime('2027-01-11T10:01');
  await pressButton('Close');

  expect(await findBookButton('GH₵8')).toBeDisabled();
  expect(screen.getByText('Choose a time at least 30 minutes from now.')).toBeOnTheScreen();
});

test('acceptance 6: a pin dragged outside the campus cannot be confirmed', async () => {
  const app = await startTestApp();
  await renderRiderApp(app, { user: await createTestRider(app), path: '/plan', device: createDeviceAt() });
  await pressButton(/^Drop pin/);
  await dragMapTo(SAMPLE_POSITIONS.nearGreatHall);
  await screen.findByRole('button', { name: 'Confirm pin', disabled: false });

  await dragMapTo(SAMPLE_POSITIONS.outsideMainGate);

  expect(await screen.findByText('Pins must be on campus')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
});

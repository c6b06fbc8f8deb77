import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking, fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { disableRouter } from '@campus-ride/test-support/fake-router';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterPickupTime,
  findBookButton,
  openTripOptions,
  selectPaymentMethod,
  selectRadio,
} from '@campus-ride/test-support/native/trip-options-screen';
import { chooseLocation, createDeviceAt } from '@campus-ride/test-support/native/trip-plan-screens';
import { setWindowSize } from '@campus-ride/test-support/native/window-size';
import { cancelAcceptedTestRides } from '@campus-ride/test-support/offers';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

test('names both stops on a short screen', async () => {
  setWindowSize({ width: 320, height: 568 });

  await openTripOptions(app, { rider });

  expect(await screen.findByRole('button', { name: 'Change pickup: Unity Hall' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change destination: Main Library' })).toBeOnTheScreen();
});

test('ignores a second tap on a stop once Book has replaced it', async () => {
  await renderRiderApp(app, { user: rider, path: '/plan', device: createDeviceAt() });
  await screen.findByRole('button', { name: /^Pickup: Unity Hall/ });

  await chooseLocation('Destination', 'Main Library');

  expect(screen.getByRole('button', { name: 'Book · GH₵8' })).toBeDisabled();
});

describe('changing the trip', () => {
  test('keeps the seats with a new pickup', async () => {
    await openTripOptions(app, { rider });
    await pressButton('Add a seat');

    await pressButton('Change pickup: Unity Hall');
    await chooseLocation('Pickup', 'Great Hall');

    await screen.findByRole('button', { name: 'Change pickup: Great Hall' });
    expect(await findBookButton('GH₵12')).toBeOnTheScreen();
  });

  test('prices a new destination', async () => {
    await openTripOptions(app, { rider });

    await pressButton('Change destination: Main Library');
    await chooseLocation('Destination', 'Livestock Farm');

    expect(await findBookButton('GH₵15')).toBeOnTheScreen();
  });
});

describe('Back to the stop chooser', () => {
  beforeEach(async () => {
    await renderRiderApp(app, { user: rider, path: '/plan', device: createDeviceAt() });
    await screen.findByRole('button', { name: /^Pickup: Unity Hall/ });
    await chooseLocation('Destination', 'Main Library');
    await pressButton('Add a seat');
    await pressButton('Back');
  });

  test('keeps the destination', async () => {
    await pressButton(/^Pickup: Unity Hall/);

    expect(await screen.findByRole('button', { name: 'Destination: Main Library' })).toBeOnTheScreen();
  });

  test('keeps the seats', async () => {
    await chooseLocation('Destination', 'Great Hall');

    expect(await findBookButton('GH₵12')).toBeOnTheScreen();
  });
});

describe('ride types', () => {
  test('shows the arrival window of a shared ride', async () => {
    await createTestDriver(app);

    await openTripOptions(app, { rider });

    expect(await screen.findByRole('radio', { name: 'Shared, GH₵8, Arrive 9:47–9:55' })).toBeChecked();
  });

  test('says when an own car is cheaper than sharing', async () => {
    await openTripOptions(app, { rider, dropOff: 'Livestock Farm' });

    await pressButton('Add a seat');

    expect(await screen.findByRole('radio', { name: /^Own car, GH₵17, Cheaper/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Shared, GH₵24/ })).toBeOnTheScreen();
  });
});

describe('payment', () => {
  test('remembers the payment method after a restart', async () => {
    await creditTestWallet(app, rider, 2000);
    const { device } = await openTripOptions(app, { rider });
    await selectPaymentMethod('Wallet');

    await openTripOptions(app, { rider, device });

    expect(await screen.findByText('You save GH₵1 paying by wallet')).toBeOnTheScreen();
  });

  test('offers a top-up when the balance does not cover the wallet price', async () => {
    await creditTestWallet(app, rider, 500);
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Wallet');

    expect(await screen.findByRole('button', { name: 'Top up to book · GH₵7', disabled: false })).toBeOnTheScreen();
    expect(screen.getByText('Add GH₵2 to get the wallet price')).toBeOnTheScreen();
  });

  test('offers cash in place of a top-up without mobile money', async () => {
    app.context.paymentGateway = null;
    await creditTestWallet(app, rider, 500);
    await openTripOptions(app, { rider });
    await selectPaymentMethod('Wallet');

    await pressButton('Pay in cash instead');

    expect(await findBookButton('GH₵8')).toBeEnabled();
  });

  test('disables an empty wallet without mobile money', async () => {
    app.context.paymentGateway = null;
    await openTripOptions(app, { rider });

    await pressButton(/^Payment:/);

    expect(await screen.findByRole('radio', { name: /Your wallet is empty/ })).toBeDisabled();
  });

  test('offers a top-up when another booking already uses the balance', async () => {
    await creditTestWallet(app, rider, 1000);
    await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 60 * MINUTE_MS });
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Wallet');

    expect(await screen.findByText(/Other bookings use your balance. Add GH₵4/)).toBeOnTheScreen();
  });

  test('only warns of a low balance when the wallet earns no discount', async () => {
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Wallet');
    await selectRadio(/^Own car/);

    expect(await screen.findByText(/pay GH₵14 in cash/)).toBeOnTheScreen();
    expect(await findBookButton('GH₵14')).toBeEnabled();
  });

  test('selects a usable pass by default', async () => {
    await grantTestPass(app, rider, { dayCount: 7 });

    await openTripOptions(app, { rider });

    expect(await findBookButton('GH₵0')).toBeOnTheScreen();
  });

  test('lets a pass holder choose cash', async () => {
    await grantTestPass(app, rider, { rideCount: 3 });
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Cash');

    expect(await findBookButton('GH₵8')).toBeOnTheScreen();
  });

  test('warns before spending the fare of another ride', async () => {
    const guest = { name: 'Kofi Boateng', phone: '+233201112222' };
    await creditTestWallet(app, rider, 2000);
    await createTestBooking(app, rider, { guest, isShared: false, paymentMethod: 'wallet' });
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Wallet');

    expect(await screen.findByText(/^Kofi’s ride to Main Library will then be GH₵14 in cash/)).toBeOnTheScreen();
  });

  test('does not count a reserved fare towards an own car', async () => {
    await creditTestWallet(app, rider, 2000);
    await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 60 * MINUTE_MS });
    await openTripOptions(app, { rider });

    await selectPaymentMethod('Wallet');
    await selectRadio(/^Own car/);

    expect(await screen.findByText(/pay GH₵14 in cash/)).toBeOnTheScreen();
  });

  test('books the remainder of a pass ride with the chosen method', async () => {
    await grantTestPass(app, rider, { rideCount: 3 });
    await openTripOptions(app, { rider });

    await pressButton('Add a seat');
    await selectPaymentMethod('Pass');
    await selectRadio('Pay the rest by wallet');
    await pressButton('Done');
    await pressButton('Book · GH₵4');
    await screen.findByRole('button', { name: 'Cancel request' });

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { charge: { paymentMethod: 'pass', remainderMethod: 'wallet', amountDuePesewas: 400 } },
    ]);
  });
});

describe('booking', () => {
  test('books nothing when the fare changed after it was shown', async () => {
    await openTripOptions(app, { rider });
    await findBookButton('GH₵8');
    await importTestCampus(app, { shortSharedSoloPesewas: 900 });

    await pressButton('Book · GH₵8');

    expect(await screen.findByText('The fare changed to GH₵9')).toBeOnTheScreen();
    expect(await findBookButton('GH₵9')).toBeEnabled();
    expect(await fetchUpcomingBookings(rider)).toEqual([]);
  });

  test('clears a refusal when the options change', async () => {
    await createTestBooking(app, rider, { scheduledFor: '2027-01-11T12:00:00.000Z' });
    await openTripOptions(app, { rider });
    await enterPickupTime('2027-01-11T12:05');
    await pressButton('Set time');
    await pressButton('Book · GH₵7');
    await screen.findByText(/another pickup within 15 minutes/);

    await enterPickupTime('2027-01-11T13:00');

    expect(screen.queryByText(/another pickup within 15 minutes/)).not.toBeOnTheScreen();
  });

  test('disables Book under a banner while offline', async () => {
    const { device } = await openTripOptions(app, { rider });
    await findBookButton('GH₵8');

    device.network.setMode('offline');

    expect(await screen.findByText('You’re offline. Reconnect to book.')).toBeOnTheScreen();
    expect(await findBookButton('GH₵8')).toBeDisabled();
  });

  test('quotes on retry once the router is available again', async () => {
    const enableRouter = disableRouter(app);
    await openTripOptions(app, { rider });
    await screen.findByText(/can’t work out your route and fare/);

    enableRouter();
    await pressButton('Try again');

    expect(await findBookButton('GH₵8')).toBeEnabled();
  });

  test('gives the reason when the destination is the pickup', async () => {
    await openTripOptions(app, { rider, dropOff: 'Unity Hall' });

    expect(await screen.findByText(/pickup and destination are the same/)).toBeOnTheScreen();
  });
});

test('says why a ride now is refused after five cancellations', async () => {
  await cancelAcceptedTestRides(app, rider, await createTestDriver(app), 5);
  await openTripOptions(app, { rider });

  await pressButton('Book · GH₵8');

  expect(await screen.findByText(/^You cancelled 5 rides in an hour.* again in 15 minutes/)).toBeOnTheScreen();
});

import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterGuest,
  enterPickupTime,
  selectRadio,
  findBookButton,
  openTripOptions,
  selectPaymentMethod,
} from '@campus-ride/test-support/native/trip-options-screen';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

const BOOKING_REQUEST = 'POST /api/bookings';
const RESOLUTION_REQUEST = 'POST /api/requests/:id/resolve';
const UNKNOWN_OUTCOME_TEXT = /^This may have gone through/;

// The server allows several guest bookings at once, so only the request's id prevents a second one.
async function bookForGuest() {
  await enterGuest('Esi Boateng', '024 555 0199');
  await pressButton('Confirm passenger');
  await screen.findByRole('button', { name: 'For Esi' });
  await pressButton('Book · GH₵8');
}

test('opens the booking when only its response is lost', async () => {
  const { device } = await openTripOptions(app, { rider });
  device.network.dropNextResponse(BOOKING_REQUEST);

  await pressButton('Book · GH₵8');

  expect(await screen.findByRole('heading', { name: 'Finding your ride' })).toBeOnTheScreen();
});

test('announces a booking that succeeds after the rider has gone back', async () => {
  const { device } = await openTripOptions(app, { rider });
  const releaseRequest = device.network.holdRequest(BOOKING_REQUEST);
  await pressButton('Book · GH₵8');
  await pressButton('Back');

  releaseRequest();

  expect(await screen.findByText('Your earlier booking went through.')).toBeOnTheScreen();
});

test('reports failure when the server confirms that the request never arrived', async () => {
  const { device } = await openTripOptions(app, { rider });
  device.network.failingRequests.add(BOOKING_REQUEST);

  await pressButton('Book · GH₵8');

  expect(await screen.findByText(/^We couldn’t reach Campus Ride/)).toBeOnTheScreen();
});

test('says that a request was not applied once data passes again', async () => {
  const { device } = await openTripOptions(app, { rider });
  device.network.setMode('failing');
  await pressButton('Book · GH₵8');

  device.network.setMode('online');
  await advanceAppTime(3 * SECOND_MS);

  expect(await screen.findByText('Your earlier booking didn’t go through.')).toBeOnTheScreen();
  expect(screen.queryByText(UNKNOWN_OUTCOME_TEXT)).toBeNull();
});

test('a retry books although the server has already resolved its id as not applied', async () => {
  const { device } = await openTripOptions(app, { rider });
  device.network.failingRequests.add(BOOKING_REQUEST);
  device.network.dropNextResponse(RESOLUTION_REQUEST);
  await pressButton('Book · GH₵8');
  device.network.failingRequests.clear();

  await pressButton('Book · GH₵8');

  expect(await screen.findByRole('heading', { name: 'Finding your ride' })).toBeOnTheScreen();
});

describe('while the outcome of a booking is unknown, the same route', () => {
  beforeEach(async () => {
    const { device } = await openTripOptions(app, { rider });
    device.network.dropNextResponse(BOOKING_REQUEST);
    device.network.failingRequests.add(RESOLUTION_REQUEST);
    await pressButton('Book · GH₵8');
  });

  test('for another time is a new booking', async () => {
    await enterPickupTime('2027-01-11T13:00');
    await pressButton('Set time');

    await pressButton(/^Book · /);

    expect(await fetchUpcomingBookings(rider)).toMatchObject([
      { scheduledFor: null },
      { scheduledFor: '2027-01-11T13:00:00.000Z' },
    ]);
  });

  test('with other invitees does not return the earlier booking', async () => {
    await createTestRider(app, { name: 'Esi Boateng', phone: '+233241234567' });
    await pressButton('For me');
    await selectRadio(/^With friends/);
    await enterText('Friend’s mobile number', '024 123 4567');
    await pressButton('Add friend');
    await pressButton('Done');

    await pressButton('Book · GH₵6');

    expect(await screen.findByText(/^You already have a ride in progress/)).toBeOnTheScreen();
  });
});

describe('when data stops after the server has stored the booking', () => {
  async function bookWithUnknownOutcome() {
    const { device } = await openTripOptions(app, { rider });
    device.network.dropNextResponse(BOOKING_REQUEST, 'failing');
    await bookForGuest();
    await screen.findByText(UNKNOWN_OUTCOME_TEXT);
    device.network.setMode('online');
    return device;
  }

  test('opens the booking once data passes again', async () => {
    await bookWithUnknownOutcome();

    await advanceAppTime(3 * SECOND_MS);

    expect(await screen.findByRole('heading', { name: 'Finding Esi’s ride' })).toBeOnTheScreen();
  });

  test('says after a restart that the booking was made', async () => {
    const device = await bookWithUnknownOutcome();

    await openTripOptions(app, { rider, device });

    expect(await screen.findByText('Your earlier booking went through.')).toBeOnTheScreen();
  });

  test('an identical retry creates no second booking', async () => {
    await bookWithUnknownOutcome();

    await pressButton('Book · GH₵8');

    await screen.findByRole('button', { name: 'Cancel request' });
    expect(await fetchUpcomingBookings(rider)).toHaveLength(1);
  });

  test('an identical retry shows that the search has ended meanwhile', async () => {
    const device = await bookWithUnknownOutcome();
    device.network.setMode('failing');
    await advanceClock(app, 90 * SECOND_MS);
    device.network.setMode('online');

    await pressButton('Book · GH₵8');

    expect(await screen.findByRole('heading', { name: /^No drivers nearby/ })).toBeOnTheScreen();
  });

  test('the same route with more seats is a new booking', async () => {
    const device = await bookWithUnknownOutcome();
    device.network.setMode('failing');
    await pressButton('Add a seat');
    device.network.setMode('online');

    await pressButton('Book · GH₵12');

    const bookings = await fetchUpcomingBookings(rider);
    expect(bookings.map((booking) => booking.seatCount).sort()).toEqual([1, 2]);
  });

  test('an identical request is a new booking once the outcome is known', async () => {
    const device = await bookWithUnknownOutcome();
    await openTripOptions(app, { rider, device });

    await bookForGuest();

    expect(await fetchUpcomingBookings(rider)).toHaveLength(2);
  });

  test('a retry needs no top-up when the first attempt holds the balance', async () => {
    await creditTestWallet(app, rider, 1000);
    const { device } = await openTripOptions(app, { rider });
    await selectPaymentMethod('Wallet');
    device.network.dropNextResponse(BOOKING_REQUEST);
    device.network.failingRequests.add(RESOLUTION_REQUEST);

    await pressButton('Book · GH₵7');

    await screen.findByText(/Other bookings use your balance/);
    expect(await findBookButton('GH₵7')).toBeOnTheScreen();
  });
});

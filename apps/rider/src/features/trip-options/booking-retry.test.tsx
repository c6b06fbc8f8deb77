import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchUpcomingBookings } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import {
  enterGuest,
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

describe('after a lost response', () => {
  // The server allows several guest bookings at once, so only the reused id prevents a second one.
  async function bookForGuest() {
    await enterGuest('Esi Boateng', '024 555 0199');
    await pressButton('Confirm passenger');
    await screen.findByRole('button', { name: 'For Esi' });
    await pressButton('Book · GH₵8');
  }

  async function bookWithLostResponse() {
    const { device } = await openTripOptions(app, { rider });
    device.network.dropNextResponse('POST /api/bookings');
    await bookForGuest();
    await screen.findByText(/couldn’t reach Campus Ride/);
    return device;
  }

  test('a retry after a restart creates no second booking', async () => {
    const device = await bookWithLostResponse();
    await openTripOptions(app, { rider, device });

    await bookForGuest();

    await screen.findByRole('button', { name: 'Cancel request' });
    expect(await fetchUpcomingBookings(rider)).toHaveLength(1);
  });

  test('a retry with other options says that the first attempt was booked', async () => {
    await bookWithLostResponse();
    await pressButton('Add a seat');

    await pressButton('Book · GH₵12');

    expect(await screen.findByText('Your earlier try went through. This is that booking.')).toBeOnTheScreen();
  });

  test('a retry needs no top-up when the first attempt holds the balance', async () => {
    await creditTestWallet(app, rider, 1000);
    const { device } = await openTripOptions(app, { rider });
    await selectPaymentMethod('Wallet');
    device.network.dropNextResponse('POST /api/bookings');

    await pressButton('Book · GH₵7');

    await screen.findByText(/Other bookings use your balance/);
    expect(await findBookButton('GH₵7')).toBeOnTheScreen();
  });

  test('a retry creates a new booking once the first has ended', async () => {
    await bookWithLostResponse();
    await advanceClock(app, 90 * SECOND_MS);

    await pressButton('Book · GH₵8');

    expect(await screen.findByRole('heading', { name: 'Finding Esi’s ride' })).toBeOnTheScreen();
  });
});

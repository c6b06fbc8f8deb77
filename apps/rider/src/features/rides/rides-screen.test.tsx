import { reportBreakdownEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { chooseLocation } from '@campus-ride/test-support/native/trip-plan-screens';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatOutcome } from '../bookings/format-outcome';

const PAGE_SIZE = 20;

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

test('gives the book-ahead price when nothing is booked', async () => {
  await renderRiderApp(app, { user: rider, path: '/rides' });

  expect(await screen.findByText('Book 2 hours ahead and a short shared ride costs GH₵7.')).toBeOnTheScreen();
});

test('removes an upcoming booking once it is cancelled', async () => {
  await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
  await renderRiderApp(app, { user: rider, path: '/rides' });

  await pressButton('Cancel ride');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

test('opens the receipt of a past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider));
  await renderRiderApp(app, { user: rider, path: '/rides' });

  await fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
  await pressButton('Main Library, Today, 9:41 am, GH₵8 · Cash due');

  expect(await screen.findByLabelText('Total, GH₵8')).toBeOnTheScreen();
});

describe('the row of a completed ride', () => {
  const WALLET_CHARGE = {
    status: 'paid',
    paymentMethod: 'wallet',
    remainderMethod: 'wallet',
    amountDuePesewas: 700,
    refundedPesewas: 0,
  };

  test.each([
    [{ refundedPesewas: 700, isRefunded: true }, 'GH₵7 · Wallet · Refunded'],
    [{ refundedPesewas: 300 }, 'GH₵7 · Wallet · GH₵3 refunded'],
    [{ paymentMethod: 'pass', amountDuePesewas: 0, isBundleRideRestored: true }, 'GH₵0 · Pass · Ride returned'],
    [{ status: 'cashDue' }, 'GH₵7 · Cash due'],
    [{ status: 'unpaid' }, 'GH₵7 · Not paid'],
  ])('with the charge %j reads "%s"', (changes, expected) => {
    expect(formatOutcome({ status: 'completed', charge: { ...WALLET_CHARGE, ...changes } })).toBe(expected);
  });

  test('names an early drop-off', () => {
    const booking = { status: 'completed', dropOffOutcome: 'early', charge: WALLET_CHARGE };

    expect(formatOutcome(booking)).toBe('Ended early · GH₵7 · Wallet');
  });
});

test('draws the route of the latest past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider));

  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  expect(screen.getByText('© OpenStreetMap', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a past group ride whose route was erased', () => {
  async function createErasedRide() {
    const pickup = await createTestPinLocation(app, rider, 'My hostel');
    const group = await createTestGroup(app, rider, { pickup, leadTimeMs: 3 * HOUR_MS });
    await acceptTestInvite(group.esi);
    await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0, payoutPhone: rider.phone } });
    return group;
  }

  test('has no map', async () => {
    const { esi } = await createErasedRide();

    await renderRiderApp(app, { user: esi, path: '/rides?tab=past' });

    expect(screen.getByText('Removed location')).toBeOnTheScreen();
    expect(screen.queryByText('© OpenStreetMap', { includeHiddenElements: true })).toBeNull();
  });

  test('has no Rebook in the list', async () => {
    const { esi } = await createErasedRide();

    await renderRiderApp(app, { user: esi, path: '/rides?tab=past' });

    await screen.findByText('Removed location');
    expect(screen.queryByRole('button', { name: /^Rebook/ })).toBeNull();
  });

  test('has no Book again on its screen', async () => {
    const { esi, booking } = await createErasedRide();

    await renderRiderApp(app, { user: esi, path: `/bookings/${booking.id}` });

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });
});

describe('a cancelled future ride', () => {
  beforeEach(async () => {
    await cancelTestBooking(rider, await createTestBooking(app, rider, { scheduledFor: '2027-01-12T07:30:00.000Z' }));
    await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });
  });

  test('is dated by its pickup', async () => {
    expect(await screen.findByRole('button', { name: 'Main Library, Tomorrow, 7:30 am, Cancelled' })).toBeOnTheScreen();
  });

  test('is rebooked for the same time', async () => {
    await pressButton('Rebook the trip to Main Library');

    expect(await screen.findByRole('button', { name: 'Pickup time: Tomorrow, 7:30 am' })).toBeOnTheScreen();
  });
});

describe('a trip that a breakdown ended', () => {
  async function createBrokenDownRide() {
    const ride = await createRideOnTrip(app);
    await ride.driver.api.request(reportBreakdownEndpoint, { params: { id: ride.booking.id } });
    return ride;
  }

  test('is listed as ended early', async () => {
    const ride = await createBrokenDownRide();

    await renderRiderApp(app, { user: ride.rider, path: '/rides?tab=past' });

    expect(await screen.findByRole('button', { name: /Ended early · No charge$/ })).toBeOnTheScreen();
  });

  test('is booked again from a new pickup', async () => {
    const ride = await createBrokenDownRide();
    await renderRiderApp(app, { user: ride.rider, path: `/bookings/${ride.booking.id}` });

    await pressButton('Book again');
    await chooseLocation('Pickup', 'Great Hall');

    expect(await screen.findByRole('button', { name: 'Change pickup: Great Hall' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change destination: Main Library' })).toBeOnTheScreen();
  });
});

test('opens Trip options with the options of a past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider, { isShared: false }));
  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  await pressButton('Rebook the trip to Main Library');

  expect(await screen.findByRole('button', { name: 'Book · GH₵14' })).toBeOnTheScreen();
});

test('does not offer to rebook a guest’s ride', async () => {
  const guest = { name: 'Esi Boateng', phone: '+233245550199' };
  await cancelTestBooking(rider, await createTestBooking(app, rider, { guest }));

  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  await screen.findByRole('button', { name: /^Main Library/ });
  expect(screen.queryByRole('button', { name: /^Rebook/ })).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  const destinations = ['Sports Field', ...Array<string>(PAGE_SIZE).fill('Main Library')];
  for (const dropOff of destinations) {
    await cancelTestBooking(rider, await createTestBooking(app, rider, { dropOff }));
    await app.jobClock.setTime(app.jobClock.now() + HOUR_MS);
  }
  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });
  await screen.findByRole('button', { name: 'Main Library, Today, 5:41 am, Cancelled' });

  await fireEvent(screen.getByTestId('paged-list'), 'endReached');

  // Without native layout events, a virtualised list renders only its first rows.
  await waitFor(() => expect(screen.getByTestId('paged-list').props.data.at(-1).dropOff.name).toBe('Sports Field'));
});

test('opens a listed booking on a cold start offline', async () => {
  await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
  const device = await renderRiderApp(app, { user: rider, path: '/rides' });
  await screen.findByText('Today, 12:41 pm');
  device.network.setMode('offline');
  await renderRiderApp(app, { device, path: '/rides' });

  await pressButton(/^Today, 12:41 pm/);

  expect(await screen.findByText('Booked. Your fare is fixed.')).toBeOnTheScreen();
});

import { CampusContext } from '@campus-ride/client/campuses/use-campus';
import { reportBreakdownEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { ERASED_LOCATION } from '@campus-ride/domain/campuses/erased-location';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import {
  buildCancelledBookingView,
  VIEW_CAMPUS,
  VIEW_TIME,
  type BookingChanges,
} from '@campus-ride/test-support/booking-views';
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
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { chooseLocation } from '@campus-ride/test-support/native/trip-plan-screens';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatOutcome } from '../bookings/format-outcome';
import { PastBookingRow } from '../bookings/past-booking-row';

const PAGE_SIZE = 20;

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

describe('the row of a cancelled ride', () => {
  const ERASED_ROUTE = { pickup: ERASED_LOCATION, dropOff: ERASED_LOCATION, routePolyline: '' };

  function renderRow(changes: BookingChanges) {
    return renderWithDevice(
      <CampusContext value={VIEW_CAMPUS}>
        <PastBookingRow booking={buildCancelledBookingView(changes)} now={VIEW_TIME} isFirst />
      </CampusContext>,
    );
  }

  test('is dated by its pickup', async () => {
    await renderRow({ scheduledFor: '2027-01-12T07:30:00.000Z' });

    expect(screen.getByRole('button', { name: 'Main Library, Tomorrow, 7:30 am, Cancelled' })).toBeOnTheScreen();
  });

  test('reads "Ended early" after a breakdown', async () => {
    await renderRow({ cancellationReason: 'breakdown', pickedUpAt: '2027-01-11T09:39:00.000Z' });

    expect(screen.getByRole('button', { name: /Ended early · No charge$/ })).toBeOnTheScreen();
  });

  test('has no map once its route is erased', async () => {
    await renderRow(ERASED_ROUTE);

    expect(screen.getByText('Removed location')).toBeOnTheScreen();
    expect(screen.queryByText('© OpenStreetMap', { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    [1, 'the rider’s own ride', {}],
    [0, 'an erased route', ERASED_ROUTE],
    [0, 'a guest’s ride', { guest: { name: 'Esi Boateng', phone: '+233245550199' } }],
  ])('has %i Rebook buttons for %s', async (expectedCount, _description, changes) => {
    await renderRow(changes);

    expect(screen.queryAllByRole('button', { name: /^Rebook/ })).toHaveLength(expectedCount);
  });
});

describe('the Rides screen', () => {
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

  test('draws the route of the latest past ride', async () => {
    await completeTestRide(app, await createTestBooking(app, rider));

    await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

    expect(screen.getByText('© OpenStreetMap', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('offers no Book again for a group ride whose route was erased', async () => {
    const pickup = await createTestPinLocation(app, rider, 'My hostel');
    const { esi, booking } = await createTestGroup(app, rider, { pickup, leadTimeMs: 3 * HOUR_MS });
    await acceptTestInvite(esi);
    await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0, payoutPhone: rider.phone } });

    await renderRiderApp(app, { user: esi, path: `/bookings/${booking.id}` });

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });

  test('rebooks a cancelled future ride for the same time', async () => {
    await cancelTestBooking(rider, await createTestBooking(app, rider, { scheduledFor: '2027-01-12T07:30:00.000Z' }));
    await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

    await pressButton('Rebook the trip to Main Library');

    expect(await screen.findByRole('button', { name: 'Pickup time: Tomorrow, 7:30 am' })).toBeOnTheScreen();
  });

  test('books a trip that a breakdown ended again from a new pickup', async () => {
    const ride = await createRideOnTrip(app);
    await ride.driver.api.request(reportBreakdownEndpoint, { params: { id: ride.booking.id } });
    await renderRiderApp(app, { user: ride.rider, path: `/bookings/${ride.booking.id}` });

    await pressButton('Book again');
    await chooseLocation('Pickup', 'Great Hall');

    expect(await screen.findByRole('button', { name: 'Change pickup: Great Hall' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change destination: Main Library' })).toBeOnTheScreen();
  });

  test('opens Trip options with the options of a past ride', async () => {
    await completeTestRide(app, await createTestBooking(app, rider, { isShared: false }));
    await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

    await pressButton('Rebook the trip to Main Library');

    expect(await screen.findByRole('button', { name: 'Book · GH₵14' })).toBeOnTheScreen();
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
});

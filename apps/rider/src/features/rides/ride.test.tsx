import { confirmCashReceivedEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestOffer,
  pickUpTestRider,
  reportTestPosition,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { advanceAppTime, pressButton, waitForSocket } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { findBookButton, openTripOptions } from '@campus-ride/test-support/native/trip-options-screen';
import { createMatchedRide, createPooledRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchPageHtml, shareTestRide } from '@campus-ride/test-support/safety';
import type { TestUser } from '@campus-ride/test-support/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as rideScreenModule from './ride-screen';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function openRide({ rider, path }: { rider: TestUser; path: string }) {
  return renderRiderApp(app, { user: rider, path });
}

function findHeadline(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

/** Moves the car from Great Hall to within a minute of the pickup, at a plausible speed. */
async function approachPickup(driver: TestDriver) {
  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Nkabom Hostel'));
}

test('takes a rider from Book to the receipt', async () => {
  const driver = await createTestDriver(app);
  await openTripOptions(app);

  await pressButton('Book · GH₵8');
  await findHeadline('Finding your ride');
  const { bookingId: id } = await fetchTestOffer(driver);
  await acceptTestOffer(app, driver);
  await findHeadline('Kwame arrives in 2 min');
  await arriveAtTestPickup(driver, { id });
  await findHeadline('Kwame has arrived');
  await pickUpTestRider(driver, { id, pickupCode: String(screen.getByText(/^\d{4}$/).props.children) });
  await findHeadline(/^Arriving around/);
  await dropOffTestRider(driver, { id });
  await screen.findByText('Pay Kwame in cash');
  await driver.api.request(confirmCashReceivedEndpoint, { params: { id }, body: { amountPesewas: 800 } });

  expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
});

describe('matching', () => {
  test('says that no driver is nearby after 90 seconds', async () => {
    await openRide(await createRequestedRide(app));
    await findHeadline('Finding your ride');

    await advanceClock(app, 90 * SECOND_MS);

    expect(await findHeadline('No drivers nearby — try again or book ahead')).toBeOnTheScreen();
  });

  test('tries again with the same options', async () => {
    const ride = await createRequestedRide(app, {
      seatCount: 2,
      guest: { name: 'Esi Boateng', phone: '+233245550199' },
    });
    await advanceClock(app, 90 * SECOND_MS);
    await openRide(ride);

    await pressButton('Try again');

    expect(await findBookButton('GH₵12')).toBeEnabled();
    expect(screen.getByRole('button', { name: 'For Esi' })).toBeOnTheScreen();
  });

  test('says that others may join a shared booking in its own car', async () => {
    await openRide(await createMatchedRide(app));

    expect(await screen.findByText('Meet at Unity Hall · Your own car')).toBeOnTheScreen();
    expect(screen.getByText(/Others may join/)).toBeOnTheScreen();
  });

  test('says when the rider is pooled', async () => {
    await openRide(await createPooledRide(app));

    expect(await screen.findByText('Meet at Unity Hall · Sharing with another rider')).toBeOnTheScreen();
  });

  test('looks for another driver when the first cancels', async () => {
    const ride = await createMatchedRide(app);
    await openRide(ride);
    await findHeadline('Kwame arrives in 2 min');

    await ride.driver.api.request(cancelAssignmentEndpoint, { params: { id: ride.booking.id } });

    expect(await findHeadline('Finding another driver')).toBeOnTheScreen();
  });

  test('says when the search for a scheduled ride starts', async () => {
    await openRide(await createRequestedRide(app, { leadTimeMs: 3 * HOUR_MS }));

    expect(await screen.findByText('We’ll look for a driver at 12:31 pm and let you know.')).toBeOnTheScreen();
  });
});

describe('a scheduled ride whose rider is on an earlier trip', () => {
  test.each([
    [25, 'We’ll look for a driver as soon as your current ride ends.'],
    [40, 'Your earlier ride hadn’t ended by the pickup time.'],
  ])('after %i minutes says "%s"', async (elapsedMinutes, expectedText) => {
    const { rider } = await createRideOnTrip(app);
    const { id } = await createTestBooking(app, rider, { leadTimeMs: 30 * MINUTE_MS });
    await advanceClock(app, elapsedMinutes * MINUTE_MS);

    await openRide({ rider, path: `/bookings/${id}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('active ride', () => {
  test('shows how many stops come before the rider’s', async () => {
    const ride = await createPooledRide(app);
    await arriveAtTestPickup(ride.driver, ride.booking);
    await pickUpTestRider(ride.driver, ride.booking);

    await openRide(ride);

    expect(await screen.findByText(/One drop-off before yours/)).toBeOnTheScreen();
  });

  test('announces the driver’s arrival to screen readers', async () => {
    const ride = await createMatchedRide(app);
    await openRide(ride);
    await findHeadline('Kwame arrives in 2 min');
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await arriveAtTestPickup(ride.driver, ride.booking);
    await findHeadline('Kwame has arrived');

    expect(announceSpy).toHaveBeenCalledWith('Kwame has arrived');
  });

  test('updates the ETA without re-rendering the screen', async () => {
    const renderSpy = jest.spyOn(rideScreenModule, 'RideScreen');
    const ride = await createMatchedRide(app);
    await waitForSocket(await openRide(ride), `/ride/${ride.booking.rideId}`);
    await findHeadline('Kwame arrives in 2 min');
    await advanceAppTime(SECOND_MS);
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await approachPickup(ride.driver);
    await findHeadline('Kwame arrives in 1 min');

    expect(renderSpy).not.toHaveBeenCalled();
  });

  test('shows another rider’s booking as not found', async () => {
    const { path } = await createRequestedRide(app);
    const { rider } = await createRequestedRide(app);

    await openRide({ rider, path });

    expect(await findHeadline('We can’t find that page')).toBeOnTheScreen();
  });
});

describe('Share ride', () => {
  const RIDE_DETAILS = 'I’m taking a Campus Ride. Driver: Kwame, White Toyota Vitz, AS 4821-24.';

  async function shareRide() {
    const ride = await createMatchedRide(app);
    const device = await openRide(ride);
    await pressButton('Share ride');
    return { device, link: await shareTestRide(ride.rider, ride.booking) };
  }

  test('opens the share sheet with the tracking link', async () => {
    const { device, link } = await shareRide();

    await waitFor(() =>
      expect(device.shareSheet.shareText).toHaveBeenCalledWith(`${RIDE_DETAILS} Follow the ride: ${link}`),
    );
  });

  test('shares the details of the car when offline', async () => {
    const device = await openRide(await createMatchedRide(app));
    await screen.findByRole('button', { name: 'Share ride' });
    await act(() => device.network.setMode('offline'));

    await pressButton('Share ride');

    await waitFor(() => expect(device.shareSheet.shareText).toHaveBeenCalledWith(RIDE_DETAILS));
  });

  test('revokes the link on Stop sharing', async () => {
    const { link } = await shareRide();

    await pressButton('Sharing live');
    await pressButton('Stop sharing');

    await screen.findByText('Sharing stopped. The link no longer works.');
    expect(await fetchPageHtml(link)).toContain('This link has expired');
  });
});

describe('cancellation', () => {
  test('cancels after confirmation', async () => {
    await openRide(await createMatchedRide(app));

    await pressButton('Cancel ride');
    await pressButton('Yes, cancel');

    expect(await findHeadline('Ride cancelled')).toBeOnTheScreen();
  });

  test('keeps the booking when the confirmation is dismissed', async () => {
    const ride = await createMatchedRide(app);
    await openRide(ride);

    await pressButton('Cancel ride');
    await pressButton('Keep ride');

    expect(await fetchBooking(ride.rider, ride.booking)).toMatchObject({ status: 'driverArriving' });
  });

  test('shows a cancellation that did not reach the server', async () => {
    const device = await openRide(await createMatchedRide(app));
    await pressButton('Cancel ride');

    device.network.setMode('offline');
    await pressButton('Yes, cancel');

    expect(await screen.findByText(/couldn’t reach Campus Ride/)).toBeOnTheScreen();
  });

  test('hides Cancel after pickup', async () => {
    const ride = await createMatchedRide(app);
    await arriveAtTestPickup(ride.driver, ride.booking);
    await pickUpTestRider(ride.driver, ride.booking);

    await openRide(ride);
    await findHeadline(/^Arriving around/);

    expect(screen.queryByRole('button', { name: /^Cancel/ })).not.toBeOnTheScreen();
  });
});

describe('a bad network', () => {
  async function openRideWithSilentSockets() {
    const ride = await createMatchedRide(app);
    const device = await openRide(ride);
    await waitForSocket(device, `/booking/${ride.booking.id}`);
    await waitForSocket(device, `/ride/${ride.booking.rideId}`);
    device.network.areSocketsSilent = true;
    await advanceAppTime(15 * SECOND_MS);
    return ride;
  }

  test('polls for the status after the socket dies silently', async () => {
    const { driver, booking } = await openRideWithSilentSockets();

    await arriveAtTestPickup(driver, booking);
    await advanceAppTime(10 * SECOND_MS);

    expect(await findHeadline('Kwame has arrived')).toBeOnTheScreen();
  });

  test('polls for Home’s ride card after the socket dies silently', async () => {
    const { driver, booking } = await openRideWithSilentSockets();
    await pressButton('Back');
    await screen.findByText('Where to?');
    await advanceAppTime(MINUTE_MS);

    await arriveAtTestPickup(driver, booking);
    await advanceAppTime(10 * SECOND_MS);

    expect(await screen.findByText('Kwame has arrived')).toBeOnTheScreen();
  });

  test('polls for the position after the socket dies silently', async () => {
    const { driver } = await openRideWithSilentSockets();

    await approachPickup(driver);
    await advanceAppTime(10 * SECOND_MS);

    expect(await findHeadline('Kwame arrives in 1 min')).toBeOnTheScreen();
  });

  test('shows the stale badge after 30 seconds without a position', async () => {
    const device = await openRide(await createMatchedRide(app));
    await screen.findByTestId('car-marker', { includeHiddenElements: true });
    await findHeadline('Kwame arrives in 2 min');
    device.network.setMode('offline');
    expect(screen.queryByText(/^Last seen/, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await advanceAppTime(30 * SECOND_MS);

    expect(await screen.findByText(/^Last seen \d\d s ago$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the pickup code on a cold start offline', async () => {
    const ride = await createMatchedRide(app);
    const device = await openRide(ride);
    await findHeadline('Kwame arrives in 2 min');

    device.network.setMode('offline');
    await renderRiderApp(app, { device, path: ride.path });

    expect(await screen.findByText(ride.booking.pickupCode)).toBeOnTheScreen();
  });
});

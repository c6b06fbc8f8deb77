import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestOffer,
  pickUpTestRider,
} from '@campus-ride/test-support/drivers';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { findHeadline, openRide } from '@campus-ride/test-support/native/ride-screen';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { findBookButton, openTripOptions } from '@campus-ride/test-support/native/trip-options-screen';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { screen } from '@testing-library/react-native';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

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
  await confirmTestCash(driver, await fetchShownCash(driver));

  expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
});

test('shows the number of the guest', async () => {
  const guest = { name: 'Esi Boateng', phone: '+233245550199' };

  await openRide(app, await createRequestedRide(app, { guest, leadTimeMs: 3 * HOUR_MS }));

  expect(await screen.findByText('024 555 0199')).toBeOnTheScreen();
});

test('says on a wallet ride that it will be cash', async () => {
  await openRide(app, await createRequestedRide(app, { paymentMethod: 'wallet', isShared: false }));

  expect(await screen.findByText('Your ride to Main Library will be GH₵14 in cash')).toBeOnTheScreen();
  expect(screen.getByText('Own car · 1 seat · Cash')).toBeOnTheScreen();
});

describe('matching', () => {
  test('says that no driver is nearby after 90 seconds', async () => {
    await openRide(app, await createRequestedRide(app));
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
    await openRide(app, ride);

    await pressButton('Try again');

    expect(await findBookButton('GH₵12')).toBeEnabled();
    expect(screen.getByRole('button', { name: 'For Esi' })).toBeOnTheScreen();
  });

  test('looks for another driver when the first cancels', async () => {
    const ride = await createMatchedRide(app);
    await openRide(app, ride);
    await findHeadline('Kwame arrives in 2 min');

    await ride.driver.api.request(cancelAssignmentEndpoint, { params: { id: ride.booking.id } });

    expect(await findHeadline('Finding another driver')).toBeOnTheScreen();
  });
});

test('says that a scheduled ride is waiting for its rider’s earlier trip', async () => {
  const { rider } = await createRideOnTrip(app);
  const { id } = await createTestBooking(app, rider, { leadTimeMs: 30 * MINUTE_MS });
  await advanceClock(app, 25 * MINUTE_MS);

  await openRide(app, { rider, path: `/bookings/${id}` });

  expect(await screen.findByText('We’ll look for a driver as soon as your current ride ends.')).toBeOnTheScreen();
});

describe('cancellation', () => {
  test('cancels after confirmation', async () => {
    await openRide(app, await createMatchedRide(app));

    await pressButton('Cancel ride');
    await pressButton('Yes, cancel');

    expect(await findHeadline('Ride cancelled')).toBeOnTheScreen();
  });

  test('keeps the booking when the confirmation is dismissed', async () => {
    const ride = await createMatchedRide(app);
    await openRide(app, ride);

    await pressButton('Cancel ride');
    await pressButton('Keep ride');

    expect(await fetchBooking(ride.rider, ride.booking)).toMatchObject({ status: 'driverArriving' });
  });

  test('shows a cancellation that did not reach the server', async () => {
    const device = await openRide(app, await createMatchedRide(app));
    await pressButton('Cancel ride');

    device.network.setMode('offline');
    await pressButton('Yes, cancel');

    expect(await screen.findByText(/couldn’t reach Campus Ride/)).toBeOnTheScreen();
  });

  test('shows no failure when only the response is lost', async () => {
    const device = await openRide(app, await createMatchedRide(app));
    await pressButton('Cancel ride');
    device.network.dropNextResponse('POST /api/bookings/:id/cancel');

    await pressButton('Yes, cancel');

    await findHeadline('Ride cancelled');
    expect(screen.queryByText(/couldn’t reach Campus Ride/)).toBeNull();
  });
});

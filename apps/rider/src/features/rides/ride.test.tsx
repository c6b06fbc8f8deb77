import * as sosButtonModule from '@campus-ride/client/sos/sos-button';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, dropOffTestRiderEarly } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import { arriveAtTestPickup, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { sendTestMessage } from '@campus-ride/test-support/messages';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { findHeadline, openRide } from '@campus-ride/test-support/native/ride-screen';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { openTestRideCheck } from '@campus-ride/test-support/ride-checks';
import {
  approachTestPickup,
  createMatchedRide,
  createPooledRide,
  createRequestedRide,
} from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchPageHtml, fetchSosEvents, shareTestRide } from '@campus-ride/test-support/safety';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as rideScreenModule from './ride-screen';

// A module's own exports are read-only, so `jest.spyOn` needs a copy of them.
jest.mock('@campus-ride/client/sos/sos-button', () => ({
  __esModule: true,
  ...jest.requireActual('@campus-ride/client/sos/sos-button'),
}));
jest.mock('./ride-screen', () => ({ __esModule: true, ...jest.requireActual('./ride-screen') }));

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

describe('active ride', () => {
  test('shows how many stops come before the rider’s', async () => {
    const ride = await createPooledRide(app);
    await arriveAtTestPickup(ride.driver, ride.booking);
    await pickUpTestRider(ride.driver, ride.booking);

    await openRide(app, ride);

    expect(await screen.findByText(/One drop-off before yours/)).toBeOnTheScreen();
  });

  test('announces the driver’s arrival to screen readers', async () => {
    const ride = await createMatchedRide(app);
    await openRide(app, ride);
    await findHeadline('Kwame arrives in 2 min');
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await arriveAtTestPickup(ride.driver, ride.booking);
    await findHeadline('Kwame has arrived');

    expect(announceSpy).toHaveBeenCalledWith('Kwame has arrived');
  });

  test.each([
    ['the screen', () => jest.spyOn(rideScreenModule, 'RideScreen')],
    ['the SOS button', () => jest.spyOn(sosButtonModule, 'SosButton')],
  ])('updates the ETA without re-rendering %s', async (_description, createRenderSpy) => {
    const renderSpy = createRenderSpy();
    const ride = await createMatchedRide(app);
    await openRide(app, ride);
    await findHeadline('Kwame arrives in 2 min');
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await approachTestPickup(app, ride.driver);
    await findHeadline('Kwame arrives in 1 min');

    expect(renderSpy).not.toHaveBeenCalled();
  });

  test('shows another rider’s booking as not found', async () => {
    const { path } = await createRequestedRide(app);
    const { rider } = await createRequestedRide(app);

    await openRide(app, { rider, path });

    expect(await findHeadline('We can’t find that page')).toBeOnTheScreen();
  });
});

describe('Share ride', () => {
  const RIDE_DETAILS = 'I’m taking a Campus Ride. Driver: Kwame, White Toyota Vitz, AS 4821-24.';

  async function shareRide() {
    const ride = await createMatchedRide(app);
    const device = await openRide(app, ride);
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
    const device = await openRide(app, await createMatchedRide(app));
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

describe('a ride check', () => {
  test('closes when the rider answers', async () => {
    const ride = await createRideOnTrip(app);
    await openRide(app, ride);
    await openTestRideCheck(app, ride.booking);

    await pressButton('I’m OK');

    expect(screen.queryByRole('heading', { name: 'Is everything OK?' })).toBeNull();
  });

  test('raises an SOS from the receipt of an early drop-off', async () => {
    const ride = await createRideOnTrip(app);
    await dropOffTestRiderEarly(ride.driver, ride.booking);
    await openRide(app, ride);

    await holdSosButton();

    expect(await fetchSosEvents(ride.rider)).toMatchObject([{ details: { car: { plate: 'AS 4821-24' } } }]);
  });

  test('is shown on Home after the ride has ended', async () => {
    const { rider, driver, booking } = await createRideOnTrip(app);
    await dropOffTestRiderEarly(driver, booking);
    await renderRiderApp(app, { user: rider });

    await pressButton(/^Is everything OK\?/);

    expect(await screen.findByRole('button', { name: 'I’m OK' })).toBeOnTheScreen();
  });

  test('leaves the receipt after an hour', async () => {
    const ride = await createRideOnTrip(app);
    await dropOffTestRiderEarly(ride.driver, ride.booking);
    await advanceClock(app, 60 * MINUTE_MS);

    await openRide(app, ride);

    expect(screen.getByText('Dropped off near Great Hall')).toBeOnTheScreen();
    expect(screen.queryByText('Is everything OK?')).toBeNull();
  });
});

describe('messages', () => {
  async function receiveMessage() {
    const ride = await createMatchedRide(app);
    const device = await openRide(app, ride);
    await sendTestMessage(app, ride.driver, ride.booking, { text: 'Stuck in traffic' });
    await screen.findByText('Stuck in traffic');
    return { ...ride, device };
  }

  test('notifies only of a message that arrives while its conversation is closed', async () => {
    const { device, driver, booking } = await receiveMessage();
    await pressButton(/Reply$/);

    await sendTestMessage(app, driver, booking, { text: 'Moving again' });
    await screen.findByText('Moving again');

    expect(device.notifications.shownNotifications).toMatchObject([{ title: 'Kwame', body: 'Stuck in traffic' }]);
  });

  test('removes the banner of an earlier message at the pickup', async () => {
    const { driver, booking } = await receiveMessage();

    await arriveAtTestPickup(driver, booking);
    await pickUpTestRider(driver, booking);
    await screen.findByText(/^Heading to Main Library/);
    await waitUntilAppIdle();

    expect(screen.queryByText('Stuck in traffic')).toBeNull();
  });

  test('removes the banner of a message that has been opened', async () => {
    await receiveMessage();

    await pressButton(/Reply$/);
    await pressButton('Back');

    expect(screen.queryByText('Stuck in traffic')).toBeNull();
  });
});

test('downloads the driver’s photo once for the ride and its receipt', async () => {
  const ride = await createRideWithPhoto(app);
  const device = await openRide(app, ride);
  await screen.findByLabelText('Photo of Kwame');

  await arriveAtTestPickup(ride.driver, ride.booking);
  await pickUpTestRider(ride.driver, ride.booking);
  await dropOffTestRider(ride.driver, ride.booking);
  await screen.findByText('How was your ride with Kwame?');

  expect(screen.getByLabelText('Photo of Kwame')).toBeOnTheScreen();
  expect(device.network.requests.filter((request) => request.includes('/driver-photo'))).toHaveLength(1);
});

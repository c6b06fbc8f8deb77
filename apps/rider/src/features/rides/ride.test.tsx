import * as sosButtonModule from '@campus-ride/client/sos/sos-button';
import { dropOffRiderEndpoint, reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { arriveAtPickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, dropOffTestRiderEarly, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import {
  arriveAtTestPickup,
  pickUpTestRider,
  reportTestPosition,
  type TestDriver,
} from '@campus-ride/test-support/drivers';
import { parkTestCar } from '@campus-ride/test-support/driving';
import { sendTestMessage } from '@campus-ride/test-support/messages';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { findHeadline, openRide } from '@campus-ride/test-support/native/ride-screen';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { openTestRideCheck } from '@campus-ride/test-support/ride-checks';
import { createMatchedRide, createPooledRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchPageHtml, fetchSosEvents, shareTestRide } from '@campus-ride/test-support/safety';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { describeRide } from './describe-ride';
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

/** Moves the car from Great Hall to within a minute of the pickup, at a plausible speed. */
async function approachPickup(driver: TestDriver) {
  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Nkabom Hostel'));
}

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

    await approachPickup(ride.driver);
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

describe('an unreliable network', () => {
  async function openRideWithSilentSockets() {
    const ride = await createMatchedRide(app);
    const device = await openRide(app, ride);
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
    const device = await openRide(app, await createMatchedRide(app));
    await screen.findByTestId('car-marker', { includeHiddenElements: true });
    await findHeadline('Kwame arrives in 2 min');
    device.network.setMode('offline');
    expect(screen.queryByText(/^Last seen/, { includeHiddenElements: true })).not.toBeOnTheScreen();

    await advanceAppTime(30 * SECOND_MS);

    expect(await screen.findByText(/^Last seen \d\d s ago$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  async function openRideWithoutData(ride: Parameters<typeof openRide>[1]) {
    const device = await openRide(app, ride);
    device.network.setMode('unresponsive');
    await advanceAppTime(15 * SECOND_MS);
    return device;
  }

  test('shows no ETA 15 seconds after data stops', async () => {
    await openRideWithoutData(await createMatchedRide(app));

    expect(screen.getByText('Last we heard: Kwame is on the way · Meet at Unity Hall')).toBeOnTheScreen();
    expect(screen.queryByText(/2 min/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('stops presenting the search as current 15 seconds after data stops', async () => {
    await openRideWithoutData(await createRequestedRide(app));

    expect(screen.getByRole('heading', { name: 'Waiting for an update' })).toBeOnTheScreen();
  });

  test('marks the status on Home’s ride card as the last one known', async () => {
    await openRideWithoutData(await createMatchedRide(app));

    await pressButton('Back');

    expect(await screen.findByText('Last we heard: Kwame is on the way')).toBeOnTheScreen();
  });

  test('drops the ETA from the headline when only the driver’s GPS is silent', async () => {
    const ride = await createMatchedRide(app);
    await advanceClock(app, 35 * SECOND_MS);

    await openRide(app, ride);

    await screen.findByText(/^Last seen/, { includeHiddenElements: true });
    expect(screen.getByRole('heading', { name: 'Kwame is on the way' })).toBeOnTheScreen();
  });

  test('shows the pickup code on a cold start offline', async () => {
    const ride = await createMatchedRide(app);
    const device = await openRide(app, ride);
    await findHeadline('Kwame arrives in 2 min');

    device.network.setMode('offline');
    await renderRiderApp(app, { device, path: ride.path });

    expect(await screen.findByText(ride.booking.pickupCode)).toBeOnTheScreen();
  });
});

describe('a claim that the position of the car does not support', () => {
  test('is worded as the driver’s for an arrival', async () => {
    const ride = await createMatchedRide(app);
    await ride.driver.api.request(arriveAtPickupEndpoint, {
      params: { id: ride.booking.id },
      body: { isDeferred: true },
    });

    await openRide(app, ride);

    expect(await findHeadline('Kwame says they’ve arrived')).toBeOnTheScreen();
  });

  test('is worded as the driver’s for a no-show', async () => {
    const ride = await createMatchedRide(app);
    await arriveAtTestPickup(ride.driver, ride.booking);
    await advanceClock(app, 3 * MINUTE_MS);
    await ride.driver.api.request(reportNoShowEndpoint, { params: { id: ride.booking.id } });

    await openRide(app, ride);

    expect(screen.getByText(/^The driver says they waited/)).toBeOnTheScreen();
  });

  test('replaces the ETA of a parked driver', async () => {
    const ride = await createMatchedRide(app);
    await parkTestCar(app, ride.driver, 'Great Hall', 5 * MINUTE_MS);

    await openRide(app, ride);

    expect(await findHeadline('Kwame isn’t getting closer')).toBeOnTheScreen();
  });

  test.each([
    { body: { isRequestedByRider: true }, expected: 'Dropped off near Great Hall' },
    { body: { isDeferred: true }, expected: 'Kwame ended the ride' },
  ])('heads the receipt with "$expected"', async ({ body, expected }) => {
    const ride = await createRideOnTrip(app);
    await ride.driver.api.request(dropOffRiderEndpoint, { params: { id: ride.booking.id }, body });

    await openRide(app, ride);

    expect(await findHeadline(expected)).toBeOnTheScreen();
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

  test('keeps SOS at hand on the receipt of an early drop-off', async () => {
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

test('keeps the booked time of a scheduled ride while the car approaches', async () => {
  const { booking } = await createMatchedRide(app);

  const { subtitle } = describeRide({ ...booking, scheduledFor: '2027-01-11T09:50:00.000Z' }, undefined);

  expect(subtitle).toMatch(/^Booked for 9:50\sam · Meet at Unity Hall/);
});

describe('lists behind the ride screen', () => {
  /** Home opens the ride in progress, and stays mounted below it. */
  async function pickUpFromHome() {
    const ride = await createMatchedRide(app);
    const { network } = await openRide(app, { ...ride, path: '/' });
    await screen.findByText('Tell Kwame your pickup code');
    await waitUntilAppIdle();
    network.requests.length = 0;

    await arriveAtTestPickup(ride.driver, ride.booking);
    await pickUpTestRider(ride.driver, ride.booking);
    await screen.findByText(/^Heading to Main Library/);
    await waitUntilAppIdle();
    return { ...ride, network };
  }

  test('are not refetched for a change that a socket delivers', async () => {
    const { network } = await pickUpFromHome();

    expect(network.requests.filter((request) => /upcoming|recent|notifications/.test(request))).toEqual([]);
  });

  test('show that change after Back', async () => {
    await pickUpFromHome();

    await pressButton('Back');

    expect(screen.getByText('To Main Library')).toBeVisible();
  });

  test('no longer show the ride once it has ended', async () => {
    const { driver, booking } = await pickUpFromHome();

    await dropOffTestRider(driver, booking);
    await pressButton('Done');

    expect(screen.queryByText('To Main Library')).toBeNull();
  });
});

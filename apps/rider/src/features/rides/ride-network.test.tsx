import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { arriveAtTestPickup, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { findHeadline, openRide } from '@campus-ride/test-support/native/ride-screen';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { approachTestPickup, createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { screen } from '@testing-library/react-native';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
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

    await approachTestPickup(app, driver);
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

    expect(screen.getByText('Last we heard: Kwame is on the way\nMeet at Unity Hall')).toBeOnTheScreen();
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

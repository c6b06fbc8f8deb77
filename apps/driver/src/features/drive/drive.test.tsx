import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  createTestBooking,
  dropOffTestRider,
  fetchBooking,
  getTestStop,
  type TestBookingOptions,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestDriverState,
  startTestTrip,
} from '@campus-ride/test-support/drivers';
import { advanceAppTime, enterText, pressButton, waitForSocket } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

type Stage = 'offered' | 'accepted' | 'arrived' | 'onTrip';

/** Ama, who has GH₵10 in her wallet, books Unity Hall to Main Library. */
async function arrangeBooking(stage: Stage, bookingOptions?: TestBookingOptions) {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 1000);
  const booking = await createTestBooking(app, rider, bookingOptions);

  if (stage === 'accepted' || stage === 'arrived') await acceptTestOffer(app, driver);
  if (stage === 'arrived') await arriveAtTestPickup(driver, booking);
  if (stage === 'onTrip') await startTestTrip(app, driver, booking);

  async function waitForBooking(expected: object) {
    await waitFor(async () => expect(await fetchBooking(rider, booking)).toMatchObject(expected));
  }
  return { app, driver, rider, booking, waitForBooking };
}

async function renderBooking(...parameters: Parameters<typeof arrangeBooking>) {
  const context = await arrangeBooking(...parameters);
  const device = await renderDriverApp(context.app, { user: context.driver });
  await screen.findByTestId('map-view');
  await waitForSocket(device, '/user');
  return { ...context, device };
}

describe('an offer', () => {
  test('shows the fare', async () => {
    await renderBooking('offered', { seatCount: 2 });

    expect(screen.getByRole('heading', { name: 'GH₵12' })).toBeOnTheScreen();
  });

  test('sounds the alert', async () => {
    const { device } = await renderBooking('offered');

    await waitFor(() => expect(device.offerAlert.isPlaying).toBe(true));
  });

  test.each(['/earnings', '/safety'])('opens the Drive tab from %s', async (path) => {
    const app = await startTestApp();
    await waitForSocket(await renderDriverApp(app, { user: await createTestDriver(app), path }), '/user');

    await createTestBooking(app, await createTestRider(app));

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('assigns the booking when accepted', async () => {
    const { waitForBooking } = await renderBooking('offered');

    await pressButton('Accept');

    await waitForBooking({ status: 'driverArriving' });
  });

  test('stops the alert when declined', async () => {
    const { device } = await renderBooking('offered');

    await pressButton('Decline');

    await screen.findByText('Looking for rides');
    await waitFor(() => expect(device.offerAlert.isPlaying).toBe(false));
  });

  test('closes after 15 s offline', async () => {
    const { device } = await renderBooking('offered');
    device.network.setMode('offline');

    await advanceAppTime(17_000);

    expect(await screen.findByText('Looking for rides')).toBeOnTheScreen();
  });

  test('explains an accept that came too late', async () => {
    const { device, rider, booking } = await renderBooking('offered');
    device.network.areSocketsSilent = true;
    await cancelTestBooking(rider, booking);

    await pressButton('Accept');

    expect(await screen.findByText('That ride is no longer available.')).toBeOnTheScreen();
  });

  test('keeps uncollected cash in view', async () => {
    const { app, driver, booking } = await renderBooking('onTrip');
    await dropOffTestRider(driver, booking);

    await createTestBooking(app, await createTestRider(app, { name: 'Kofi Boateng' }));

    expect(await screen.findByText('Collect GH₵8 from Ama')).toBeOnTheScreen();
  });
});

describe('a pickup', () => {
  test('hands the stop to the platform’s navigation app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderBooking('accepted');

    await pressButton('Navigate to Unity Hall');

    const expectedText = Platform.OS === 'ios' ? 'maps.apple.com/?daddr=' : 'google.com/maps/dir/?api=1&destination=';
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${expectedText}7.413945,-0.366614`));
  });

  test('requests a new route when the car leaves the current one', async () => {
    const { app, device } = await renderBooking('accepted');
    await device.locationTracker.emitReading(await getTestStop(app, 'Main Library'));
    device.network.requests.length = 0;

    await advanceAppTime(5000);

    await waitFor(() => expect(device.network.requests).toContain('GET /api/driver/state'));
  });

  test('starts the wait timer on arrival', async () => {
    await renderBooking('accepted');

    await confirmSlider('Slide when you arrive at Unity Hall');

    expect(await screen.findByText(/^Waiting 0:0\d$/)).toBeOnTheScreen();
  });

  test('starts the trip with the right code', async () => {
    const { booking } = await renderBooking('arrived');

    await pressButton('Enter pickup code');
    await enterText('Pickup code', booking.pickupCode);

    expect(await screen.findByText('1 of 4 seats')).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    const { booking } = await renderBooking('arrived');

    await pressButton('Enter pickup code');
    await enterText('Pickup code', booking.pickupCode === '1111' ? '2222' : '1111');

    expect(await screen.findByText('That code isn’t right. Ask the rider to read it again.')).toBeOnTheScreen();
  });

  test('offers no no-show in the first three minutes', async () => {
    await renderBooking('arrived');

    expect(screen.queryByRole('button', { name: 'Report a no-show' })).toBeNull();
  });

  test('reports a no-show after three minutes', async () => {
    const { app, driver, waitForBooking } = await arrangeBooking('arrived');
    await advanceClock(app, 3 * MINUTE_MS);
    await renderDriverApp(app, { user: driver });

    await pressButton('Report a no-show');
    await pressButton('Yes, report no-show');

    await waitForBooking({ status: 'cancelled', cancellationReason: 'noShow' });
  });

  test('returns the booking to matching when the driver cancels', async () => {
    const { waitForBooking } = await renderBooking('accepted');

    await pressButton('Problem with this trip');
    await pressButton(/I can’t pick up Ama/);
    await pressButton('Yes, cancel pickup');

    await waitForBooking({ status: 'requested' });
  });

  test('tells the driver that the rider cancelled', async () => {
    const { rider, booking } = await renderBooking('accepted');

    await cancelTestBooking(rider, booking);

    expect(await screen.findByText('Ama’s ride was cancelled')).toBeOnTheScreen();
  });

  test('hides a dismissed cancellation', async () => {
    const { rider, booking } = await renderBooking('accepted');
    await cancelTestBooking(rider, booking);

    await pressButton('Dismiss');

    expect(screen.queryByText('Ama’s ride was cancelled')).toBeNull();
  });
});

describe('a drop-off', () => {
  test('confirms the cash with the server', async () => {
    const { driver } = await renderBooking('onTrip');

    await confirmSlider('Slide to drop off Ama');
    await pressButton('Received GH₵8');

    await screen.findByText('Looking for rides');
    expect(await fetchTestDriverState(driver)).toMatchObject({ waypoints: [], cashCollections: [] });
  });

  test('lets the driver return to cash that was not paid yet', async () => {
    await renderBooking('onTrip');
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Not paid yet');
    await screen.findByText('Looking for rides');

    await pressButton('Collect GH₵8 from Ama');

    expect(screen.getByRole('button', { name: 'Received GH₵8' })).toBeOnTheScreen();
  });

  test('adds a wallet fare to today’s earnings without asking for cash', async () => {
    await renderBooking('onTrip', { paymentMethod: 'wallet' });

    await confirmSlider('Slide to drop off Ama');

    expect(await screen.findByText('GH₵7 today')).toBeOnTheScreen();
  });

  test('explains a wallet that fell back to cash', async () => {
    await renderBooking('onTrip', { paymentMethod: 'wallet', isShared: false });

    await confirmSlider('Slide to drop off Ama');

    expect(await screen.findByText('Their wallet was too low, so they pay in cash.')).toBeOnTheScreen();
  });

  test('ends the trip early after a breakdown', async () => {
    const { waitForBooking } = await renderBooking('onTrip');

    await pressButton('Problem with this trip');
    await pressButton(/My car has broken down/);
    await pressButton('Yes, end trip');

    await waitForBooking({ status: 'cancelled', cancellationReason: 'breakdown' });
  });
});

describe('offline', () => {
  test('sends a stored arrival when the connection returns', async () => {
    const { device, waitForBooking } = await renderBooking('accepted');
    device.network.setMode('offline');
    await confirmSlider('Slide when you arrive at Unity Hall');
    await screen.findByRole('button', { name: 'Enter pickup code' });

    device.network.setMode('online');

    await waitForBooking({ arrivedAt: '2027-01-11T09:41:00.000Z' });
  });

  test('shows the expected cash after 4 s on a connection that does not respond', async () => {
    const { device } = await renderBooking('onTrip');
    device.network.setMode('unresponsive');

    await confirmSlider('Slide to drop off Ama');
    await advanceAppTime(4000);

    expect(await screen.findByRole('button', { name: 'Received GH₵8' })).toBeOnTheScreen();
  });

  test('sends stored actions in order after a restart', async () => {
    const { app, device, waitForBooking } = await renderBooking('onTrip');
    device.network.setMode('offline');
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Received GH₵8');
    await renderDriverApp(app, { device });
    await screen.findByText(/^2 updates saved/);

    device.network.setMode('online');

    await waitForBooking({ status: 'completed', charge: { status: 'paid' } });
  });

  test('charges once when the response to a drop-off is lost', async () => {
    const { device, rider, booking } = await renderBooking('onTrip', { paymentMethod: 'wallet' });
    device.network.dropNextResponse(`POST /api/driver/bookings/${booking.id}/drop-off`);
    await confirmSlider('Slide to drop off Ama');
    await screen.findByText('No signal');

    await advanceAppTime(5000);

    await waitFor(() => expect(screen.queryByText('No signal')).toBeNull());
    expect(await fetchBalance(rider)).toBe(300);
  });

  test('asks for cash when the wallet was too low at pickup', async () => {
    const { device } = await renderBooking('onTrip', { paymentMethod: 'wallet', isShared: false });
    device.network.setMode('offline');

    await confirmSlider('Slide to drop off Ama');

    expect(await screen.findByRole('button', { name: 'Received GH₵14' })).toBeOnTheScreen();
  });

  test('does not debit a wallet that was topped up after the driver took cash', async () => {
    const { app, device, rider, waitForBooking } = await renderBooking('onTrip', {
      paymentMethod: 'wallet',
      isShared: false,
    });
    device.network.setMode('offline');
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Received GH₵14');
    await creditTestWallet(app, rider, 1000);

    device.network.setMode('online');

    await waitForBooking({ charge: { status: 'paid' } });
    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('tells the driver to return cash that was taken after the server debited the wallet', async () => {
    const { app, device, driver, rider, booking } = await renderBooking('onTrip', {
      paymentMethod: 'wallet',
      isShared: false,
    });
    device.network.setMode('offline');
    await creditTestWallet(app, rider, 1000);
    await dropOffTestRider(driver, booking);
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Received GH₵14');

    device.network.setMode('online');

    expect(await screen.findByText(/^GH₵14 of the cash you took was no longer due/)).toBeOnTheScreen();
  });

  test('sends a stored drop-off from the background location task', async () => {
    const { device, driver, rider, booking } = await renderBooking('onTrip');
    device.network.setMode('offline');
    await confirmSlider('Slide to drop off Ama');
    await screen.findByRole('button', { name: 'Received GH₵8' });
    await cleanup();
    device.network.setMode('online');

    await device.locationTracker.emitReading(driver.position);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'completed' });
  });

  test('explains a stored action that the server refuses', async () => {
    const { device, driver, booking } = await renderBooking('accepted');
    device.network.setMode('offline');
    await confirmSlider('Slide when you arrive at Unity Hall');
    await driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });

    device.network.setMode('online');

    expect(await screen.findByText('That ride is no longer assigned to you.')).toBeOnTheScreen();
  });
});

describe('a drop-off that gets a server error', () => {
  /** Ama's drop-off gets status 500 until `fetchSpy` is restored. Her cash confirmation is queued behind it. */
  async function renderFailingDropOff() {
    const context = await renderBooking('onTrip');
    const { network } = context.device;
    const fetchFromServer = network.fetch.bind(network);
    const body = JSON.stringify({ code: 'INTERNAL_ERROR', message: 'injected failure', details: {} });
    const headers = { [SERVER_TIME_HEADER]: String(context.app.context.clock.now().getTime()) };
    const fetchSpy = jest
      .spyOn(network, 'fetch')
      .mockImplementation((url, options) =>
        url.endsWith('/drop-off')
          ? Promise.resolve(new Response(body, { status: 500, headers }))
          : fetchFromServer(url, options),
      );
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Received GH₵8');
    return { ...context, fetchSpy };
  }

  async function arriveForNextBooking(app: TestApp, bookingOptions: TestBookingOptions) {
    const rider = await createTestRider(app, { name: 'Kofi Boateng' });
    const booking = await createTestBooking(app, rider, bookingOptions);
    await pressButton('Accept');
    await confirmSlider('Slide when you arrive at Unity Hall');
    return { rider, booking };
  }

  test('names the server as the cause', async () => {
    await renderFailingDropOff();

    expect(await screen.findByText('A problem on our side')).toBeOnTheScreen();
    expect(screen.queryByText('No signal')).toBeNull();
  });

  test('does not block the actions of another booking', async () => {
    const { app } = await renderFailingDropOff();

    const { rider, booking } = await arriveForNextBooking(app, { isShared: true });

    await waitFor(async () => expect((await fetchBooking(rider, booking)).arrivedAt).toBe('2027-01-11T09:41:00.000Z'));
  });

  test('is sent with its cash confirmation when the server recovers', async () => {
    const { fetchSpy, waitForBooking } = await renderFailingDropOff();

    fetchSpy.mockRestore();
    await advanceAppTime(5000);

    await waitForBooking({ status: 'completed', charge: { status: 'paid' } });
  });

  test('keeps a later action that the server refuses until the drop-off succeeds', async () => {
    const { app, device, fetchSpy } = await renderFailingDropOff();
    const { rider, booking } = await arriveForNextBooking(app, { isShared: false });
    await waitFor(() => expect(device.network.requests).toContain(`POST /api/driver/bookings/${booking.id}/arrive`));
    await waitFor(() => expect(device.network.pendingRequestCount).toBe(0));

    fetchSpy.mockRestore();
    await advanceAppTime(5000);

    await waitFor(async () => expect((await fetchBooking(rider, booking)).arrivedAt).toBe('2027-01-11T09:41:00.000Z'));
  });

  test('blocks a breakdown report, which would void its fare', async () => {
    const { app, waitForBooking } = await renderFailingDropOff();
    await arriveForNextBooking(app, { isShared: true });

    await pressButton('Problem with this trip');
    await pressButton(/My car has broken down/);
    await pressButton('Yes, end trip');

    await screen.findByText('Campus Ride is unavailable right now. Try again in a moment.');
    await waitForBooking({ status: 'onTrip' });
  });
});

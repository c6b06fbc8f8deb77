import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  createTestBooking,
  dropOffTestRider,
  fetchBooking,
  getTestStop,
  type TestBookingOptions,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition, startTestTrip, type TestDriver } from '@campus-ride/test-support/drivers';
import { renderBooking } from '@campus-ride/test-support/native/drive-screen';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { cleanup, screen, waitFor } from '@testing-library/react-native';

describe('offline', () => {
  test('sends a stored arrival when the connection returns', async () => {
    const { device, waitForBooking } = await renderBooking('accepted');
    device.network.setMode('offline');
    await confirmSlider('Slide when you arrive at Unity Hall');
    await screen.findByRole('button', { name: 'Enter pickup code' });

    device.network.setMode('online');

    await waitForBooking({ arrivedAt: '2027-01-11T09:41:00.000Z' });
  });

  test('keeps the code sheet open while it sends a stored arrival', async () => {
    const { device, booking } = await renderBooking('accepted');
    device.network.areSocketsSilent = true;
    device.network.failingRequests.add(`POST /api/driver/bookings/${booking.id}/arrive`);
    await confirmSlider('Slide when you arrive at Unity Hall');
    await pressButton('Enter pickup code');
    device.network.failingRequests.clear();

    await enterText('Pickup code', booking.pickupCode === '0000' ? '1111' : '0000');

    expect(screen.getByText(/^That code isn’t right/)).toBeOnTheScreen();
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

  test('sends a stored drop-off with its own time and position', async () => {
    const { app, device, booking, waitForBooking } = await renderBooking('onTrip');
    await device.locationTracker.emitReading(booking.dropOff);
    device.network.setMode('offline');
    await confirmSlider('Slide to drop off Ama');
    await advanceClock(app, 5 * MINUTE_MS);
    await device.locationTracker.emitReading(booking.pickup);

    device.network.setMode('online');

    await waitForBooking({ dropOffOutcome: 'atDestination', endedAt: expect.stringMatching(/T09:41:/) });
  });

  test('does not start the no-show timer for a stored arrival', async () => {
    const { device } = await renderBooking('accepted');
    device.network.setMode('offline');

    await confirmSlider('Slide when you arrive at Unity Hall');

    expect(await screen.findByText(/^The rider hasn’t been told yet/)).toBeOnTheScreen();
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

  /** The server has debited a wallet of GH₵20, while the app asks for the fare of GH₵14 in cash. */
  async function renderOutdatedCashPrompt() {
    const context = await renderBooking('onTrip', { paymentMethod: 'wallet', isShared: false });
    context.device.network.setMode('offline');
    await confirmSlider('Slide to drop off Ama');
    await screen.findByRole('button', { name: 'Received GH₵14' });
    await creditTestWallet(context.app, context.rider, 1000);
    await dropOffTestRider(context.driver, context.booking);
    return context;
  }

  test('reverses the debit of a fare that the driver took in cash', async () => {
    const { device, rider, waitForBooking } = await renderOutdatedCashPrompt();
    await pressButton('Received GH₵14');

    device.network.setMode('online');

    await waitForBooking({ charge: { paymentMethod: 'cash' } });
    expect(await fetchBalance(rider)).toBe(2000);
    expect(screen.queryByText(/^Did you take/)).toBeNull();
  });

  test('lets the driver confirm cash that the returning signal withdrew', async () => {
    const { device, rider, waitForBooking } = await renderOutdatedCashPrompt();
    device.network.setMode('online');

    await pressButton(/^Did you take GH₵14 from Ama\?/);
    await pressButton('Yes, I took it');

    await waitForBooking({ charge: { paymentMethod: 'cash' } });
    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('keeps the question about withdrawn cash open during an offer', async () => {
    const { app, device } = await renderOutdatedCashPrompt();
    device.network.setMode('online');
    await pressButton(/^Did you take GH₵14 from Ama\?/);

    await createTestBooking(app, await createTestRider(app));

    await screen.findByRole('button', { name: 'Accept ride' });
    expect(screen.getByRole('button', { name: 'Yes, I took it' })).toBeOnTheScreen();
  });

  test('keeps the question about withdrawn cash after another cash prompt without signal', async () => {
    const { app, device, driver } = await renderOutdatedCashPrompt();
    const nextRider = await createTestRider(app, { name: 'Kofi Boateng' });
    await startTestTrip(app, driver, await createTestBooking(app, nextRider));
    device.network.setMode('online');
    await screen.findByRole('button', { name: 'Slide to drop off Kofi' });
    await waitFor(() => expect(screen.queryByText('No signal')).toBeNull());

    device.network.setMode('offline');
    await confirmSlider('Slide to drop off Kofi');
    await pressButton('Received GH₵8');

    expect(screen.getByText('Did you take GH₵14 from Ama?')).toBeOnTheScreen();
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

  async function arriveForNextBooking(app: TestApp, driver: TestDriver, bookingOptions: TestBookingOptions) {
    await reportTestPosition(app, driver, await getTestStop(app, 'Unity Hall'));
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
    const { app, driver } = await renderFailingDropOff();

    const { rider, booking } = await arriveForNextBooking(app, driver, { isShared: true });

    await waitFor(async () => expect((await fetchBooking(rider, booking)).arrivedAt).toBe('2027-01-11T09:41:00.000Z'));
  });

  test('is sent with its cash confirmation when the server recovers', async () => {
    const { fetchSpy, waitForBooking } = await renderFailingDropOff();

    fetchSpy.mockRestore();
    await advanceAppTime(5000);

    await waitForBooking({ status: 'completed', charge: { status: 'paid' } });
  });

  test('keeps a later action that the server refuses until the drop-off succeeds', async () => {
    const { app, driver, device, fetchSpy } = await renderFailingDropOff();
    const { rider, booking } = await arriveForNextBooking(app, driver, { isShared: false });
    expect(device.network.requests).toContain(`POST /api/driver/bookings/${booking.id}/arrive`);

    fetchSpy.mockRestore();
    await advanceAppTime(5000);

    await waitFor(async () => expect((await fetchBooking(rider, booking)).arrivedAt).toBe('2027-01-11T09:41:00.000Z'));
  });

  test('blocks a breakdown report, which would void its fare', async () => {
    const { app, driver, waitForBooking } = await renderFailingDropOff();
    await arriveForNextBooking(app, driver, { isShared: true });

    await pressButton('Problem with this trip');
    await pressButton(/My car has broken down/);
    await pressButton('Yes, end trip');

    await screen.findByText('Campus Ride is unavailable right now. Try again in a moment.');
    await waitForBooking({ status: 'onTrip' });
  });
});

import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  createTestBooking,
  dropOffTestRider,
  getTestStop,
} from '@campus-ride/test-support/bookings';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { arrangeBooking, renderBooking } from '@campus-ride/test-support/native/drive-screen';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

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
    await renderDriverApp(app, { user: await createTestDriver(app), path });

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

  test('starts the trip with the correct code', async () => {
    const { booking } = await renderBooking('arrived');

    await pressButton('Enter pickup code');
    await enterText('Pickup code', booking.pickupCode);

    expect(await screen.findByText('1 of 4 seats')).toBeOnTheScreen();
  });

  test('explains an incorrect code', async () => {
    const { booking } = await renderBooking('arrived');

    await pressButton('Enter pickup code');
    await enterText('Pickup code', booking.pickupCode === '1111' ? '2222' : '1111');

    expect(await screen.findByText('That code isn’t right. Ask the rider to read it again.')).toBeOnTheScreen();
  });

  test('hides the no-show button for the first three minutes', async () => {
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

  test.each([
    ['cash', 'Collect GH₵8'],
    ['wallet', 'Paid in app'],
  ] as const)('says what to collect before the drop-off of a %s ride', async (paymentMethod, expectedText) => {
    await renderBooking('onTrip', { paymentMethod });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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

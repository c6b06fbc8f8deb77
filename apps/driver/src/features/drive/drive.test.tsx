import { getIncomingCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { cancelAnyBooking } from '@campus-ride/server/features/booking-management/end-booking';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { acceptTestOffer, fetchTestDriverState, reportTestPosition } from '@campus-ride/test-support/drivers';
import { getLatestIncident } from '@campus-ride/test-support/incidents';
import { fetchMessageTexts, sendTestMessage, setTestPickupNote } from '@campus-ride/test-support/messages';
import { arrangeBooking, renderBooking } from '@campus-ride/test-support/native/drive-screen';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen, waitFor } from '@testing-library/react-native';

describe('a pickup', () => {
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

  test('tells a driver who slides too early how far the pickup is', async () => {
    const { device, booking } = await renderBooking('accepted');
    await device.locationTracker.emitReading(booking.dropOff);

    await confirmSlider('Slide when you arrive at Unity Hall');

    expect(screen.getByText('You’re 1.6 km from Unity Hall. Slide when you get there.')).toBeOnTheScreen();
  });

  test('stops asking for an arrival once no position has reached the server for 2 minutes', async () => {
    const { app, driver } = await arrangeBooking('accepted');
    await advanceClock(app, 105_000);
    const device = await renderDriverApp(app, { user: driver });
    device.network.setMode('unresponsive');

    await advanceAppTime(16_000);

    expect(screen.getByText('Ama’s pickup has probably gone to another driver')).toBeOnTheScreen();
    expect(screen.queryByText('Slide when you arrive')).toBeNull();
  });

  test('explains a pickup that was reassigned while the driver had no data', async () => {
    const { app, device } = await renderBooking('accepted');
    device.network.setMode('offline');
    await advanceClock(app, 10 * MINUTE_MS);

    device.network.setMode('online');

    expect(await screen.findByText(/^Skip the pickup at Unity Hall. Your location stopped/)).toBeOnTheScreen();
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

  test('asks whether the rider wanted to get out far from the destination', async () => {
    const { app, device, waitForBooking } = await renderBooking('onTrip');
    await device.locationTracker.emitReading(await getTestStop(app, 'Great Hall'));

    await confirmSlider('Slide to drop off Ama');
    await pressButton('Yes, Ama asked');

    await waitForBooking({ dropOffOutcome: 'early', endLocationText: 'near Great Hall' });
  });

  test('says that the operator ended the trip', async () => {
    const { app, booking } = await renderBooking('onTrip');

    await runInTransaction(app.context, (transaction) =>
      cancelAnyBooking(transaction, { bookingId: booking.id, actor: { id: null, name: 'Efua' }, reason: 'Stuck trip' }),
    );

    expect(await screen.findByText('The operator ended Ama’s trip')).toBeOnTheScreen();
  });

  test('ends the trip early after a breakdown', async () => {
    const { waitForBooking } = await renderBooking('onTrip');

    await pressButton('Problem with this trip');
    await pressButton(/My car has broken down/);
    await pressButton('Yes, end trip');

    await waitForBooking({ status: 'cancelled', cancellationReason: 'breakdown' });
  });
});

test('reports a rider from the trip', async () => {
  const { app } = await renderBooking('onTrip');
  await pressButton('Problem with this trip');
  await pressButton(/^Report Ama/);

  await enterText('What happened?', 'She kicked the door');
  await pressButton('Send report');

  await screen.findByText('Report sent');
  expect(await getLatestIncident(app)).toMatchObject({ summary: 'Rider’s behaviour: She kicked the door' });
});

describe('a pooled ride', () => {
  /** Ama is aboard, and the next waypoint is Kofi's pickup. */
  async function renderPooledRide() {
    const context = await arrangeBooking('onTrip');
    const { app, driver, booking } = context;
    await reportTestPosition(app, driver, booking.pickup);
    const kofi = await createTestRider(app, { name: 'Kofi Boateng' });
    const kofiBooking = await createTestBooking(app, kofi, { pickup: 'Great Hall' });
    await acceptTestOffer(app, driver);
    return { ...context, kofi, kofiBooking, device: await renderDriverApp(app, { user: driver }) };
  }

  test('calls the rider of a later waypoint', async () => {
    const { rider } = await renderPooledRide();

    await pressButton(/Drop off Ama/);
    await pressButton('Call Ama');

    expect((await rider.api.request(getIncomingCallEndpoint, {})).call).toMatchObject({ peerName: 'Kwame' });
  });

  test('lets out a rider whose drop-off is not the next waypoint', async () => {
    const { waitForBooking } = await renderPooledRide();

    await pressButton(/Drop off Ama/);
    await pressButton(/Ama wants to get out here/);
    await pressButton('Yes, Ama asked');

    await waitForBooking({ status: 'completed', dropOffOutcome: 'early' });
  });

  test('retries a breakdown report after the booking that it names has ended', async () => {
    const { device, kofi, kofiBooking, waitForBooking } = await renderPooledRide();
    device.network.failingRequests.add(`POST /api/driver/bookings/${kofiBooking.id}/breakdown`);
    await pressButton('Problem with this trip');
    await pressButton(/My car has broken down/);
    await pressButton('Yes, end trip');
    await cancelTestBooking(kofi, kofiBooking);
    await screen.findByText('Kofi’s ride was cancelled');
    device.network.failingRequests.clear();

    await pressButton('Yes, end trip');

    await waitForBooking({ cancellationReason: 'breakdown' });
  });
});

describe('messages', () => {
  test('sends a preset with one tap', async () => {
    const { rider, booking } = await renderBooking('accepted');

    await pressButton('Send: 2 minutes away');

    expect(await fetchMessageTexts(rider, booking)).toEqual(['2 minutes away']);
  });

  test('shows the rider’s message without a tap', async () => {
    const { app, rider, booking } = await renderBooking('accepted');

    await sendTestMessage(app, rider, await fetchBooking(rider, booking));

    expect(await screen.findByText('By the blue kiosk')).toBeOnTheScreen();
  });

  test('opens the conversation from a message’s push', async () => {
    const { device, booking } = await renderBooking('accepted');

    await act(() => device.notifications.pressNotification({ type: 'driverMessages', id: booking.id }));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('shows the pickup note', async () => {
    const { rider, booking } = await renderBooking('accepted');

    await setTestPickupNote(rider, booking, 'Back gate');

    expect(await screen.findByText('Back gate')).toBeOnTheScreen();
  });
});

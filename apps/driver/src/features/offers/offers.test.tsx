import { cancelTestBooking, createTestBooking, dropOffTestRider } from '@campus-ride/test-support/bookings';
import { buildOfferView } from '@campus-ride/test-support/driver-views';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { renderBooking } from '@campus-ride/test-support/native/drive-screen';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderWithDriverState } from '@campus-ride/test-support/native/render-with-driver-state';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OfferBar } from './offer-bar';
import { OfferPanel } from './offer-panel';

describe('the wording of an offer', () => {
  test('shows the fare', async () => {
    const offer = buildOfferView({ seatCount: 2, farePesewas: 1200, earningsPesewas: 1200, cashDuePesewas: 1200 });

    await renderWithDriverState(<OfferPanel offer={offer} />);

    expect(screen.getByRole('heading', { name: 'GH₵12' })).toBeOnTheScreen();
  });

  test('shows the earnings after commission beside the cash to collect', async () => {
    await renderWithDriverState(<OfferPanel offer={buildOfferView({ earningsPesewas: 680 })} />);

    expect(screen.getByText('GH₵6.80')).toBeOnTheScreen();
    expect(screen.getByText('Collect GH₵8 cash')).toBeOnTheScreen();
  });

  test('shows the earnings after commission over a form', async () => {
    await renderWithDriverState(<OfferBar offer={buildOfferView({ earningsPesewas: 680 })} />);

    expect(screen.getByText('New ride · GH₵6.80')).toBeOnTheScreen();
  });

  test('keeps uncollected cash in view', async () => {
    const cashCollections = [{ bookingId: 'earlier-booking', passengerName: 'Ama', cashDuePesewas: 800 }];

    await renderWithDriverState(<OfferPanel offer={buildOfferView()} />, { cashCollections });

    expect(screen.getByText('Collect GH₵8 from Ama')).toBeOnTheScreen();
  });
});

describe('an offer', () => {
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

  test('appears over a form without leaving it', async () => {
    const app = await startTestApp();
    await renderDriverApp(app, { user: await createTestDriver(app), path: '/account/trusted-contact' });
    await enterText(/name/i, 'Mum');

    await createTestBooking(app, await createTestRider(app));

    expect(await screen.findByRole('button', { name: 'Accept ride' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mum')).toBeOnTheScreen();
  });

  test('minimises a call that would cover it', async () => {
    const { app } = await renderBooking('accepted');
    await pressButton('Call Ama');
    await screen.findByText('Ringing…');

    await createTestBooking(app, await createTestRider(app, { name: 'Kofi Boateng' }));

    expect(await screen.findByRole('button', { name: /^Return to the call with Ama/ })).toBeOnTheScreen();
  });

  test('assigns the booking when accepted', async () => {
    const { waitForBooking } = await renderBooking('offered');

    await pressButton('Accept');

    await waitForBooking({ status: 'driverArriving' });
  });

  test('shows no failure when only the response to an accept is lost', async () => {
    const { device } = await renderBooking('offered');
    device.network.dropNextResponse('POST /api/driver/offers/:id/accept');

    await pressButton('Accept');

    await screen.findByText('Slide when you arrive');
    expect(screen.queryByText(/couldn’t reach Campus Ride/)).toBeNull();
  });

  test('shows the failure of an accept that did not reach the server', async () => {
    const { device } = await renderBooking('offered');
    device.network.failingRequests.add('POST /api/driver/offers/:id/accept');

    await pressButton('Accept');

    expect(await screen.findByText(/couldn’t reach Campus Ride/)).toBeOnTheScreen();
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

    expect(await screen.findByText('Trying to reconnect')).toBeOnTheScreen();
  });

  test('explains an accept that came too late', async () => {
    const { device, rider, booking } = await renderBooking('offered');
    device.network.areSocketsSilent = true;
    await cancelTestBooking(rider, booking);

    await pressButton('Accept');

    expect(await screen.findByText('That ride is no longer available.')).toBeOnTheScreen();
  });

  test('does not let a second tap on Accept confirm the cash behind it', async () => {
    const { app, driver, booking } = await renderBooking('onTrip');
    await dropOffTestRider(driver, booking);
    await createTestBooking(app, await createTestRider(app, { name: 'Kofi Boateng' }));
    await pressButton('Accept');

    await fireEvent.press(screen.getByRole('button', { name: 'Received GH₵8' }));
    await advanceAppTime(1000);

    expect((await fetchTestDriverState(driver)).cashCollections).toHaveLength(1);
  });

  test('can be accepted without losing a half-typed pickup code', async () => {
    const { app, driver } = await renderBooking('arrived');
    await pressButton('Enter pickup code');
    await enterText('Pickup code', '48');

    await createTestBooking(app, await createTestRider(app, { name: 'Kofi Boateng' }));
    await pressButton('Accept ride');

    expect((await fetchTestDriverState(driver)).waypoints).toHaveLength(4);
    expect(screen.getByLabelText('Pickup code')).toHaveDisplayValue('48');
  });

  test('leaves the report of unpaid cash open', async () => {
    const { app } = await renderBooking('onTrip');
    await confirmSlider('Slide to drop off Ama');
    await pressButton('Didn’t pay');

    await createTestBooking(app, await createTestRider(app));

    await screen.findByRole('button', { name: 'Accept ride' });
    expect(screen.getByRole('button', { name: 'Report as unpaid' })).toBeOnTheScreen();
  });
});

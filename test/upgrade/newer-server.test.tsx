import { DEFAULT_MIN_APP_VERSION } from '@campus-ride/domain/api/app-version';
import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { RiderUpdateScreen } from '@campus-ride/rider/src/features/navigation/rider-update-screen';
import { cancelTestBooking, completeTestRide } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { arrangeBooking } from '@campus-ride/test-support/native/drive-screen';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchSosEvents } from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';

/** In each response that the device receives, every string field named `fieldName` has a value that the app does not know. */
function createDeviceReceivingUnknown(fieldName: string, knownValue = '\\w+') {
  const device = createFakeDevice();
  const fetchResponse = device.network.fetch.bind(device.network);
  jest.spyOn(device.network, 'fetch').mockImplementation(async (url, options) => {
    const response = await fetchResponse(url, options);
    const body = (await response.text()).replaceAll(
      new RegExp(`"${fieldName}":"${knownValue}"`, 'g'),
      `"${fieldName}":"addedLater"`,
    );
    return Object.assign(response, { json: () => Promise.resolve(JSON.parse(body)) });
  });
  return device;
}

function createDeviceWithActions(actions: object[]) {
  const device = createFakeDevice();
  device.cache.write(
    'queuedActions',
    JSON.stringify({ actions, isDeferred: true, hasServerError: false, refusalMessage: null }),
  );
  return device;
}

function requireUpdate(app: TestApp) {
  app.context.config.minAppVersion = '99.0.0';
}

describe('an unknown value', () => {
  test.each([
    ['kind', 'driver\\w+'],
    ['type', 'booking'],
  ])('in the field "%s" of a notification leaves it in the inbox', async (fieldName, knownValue) => {
    const app = await startTestApp();
    const { rider } = await createMatchedRide(app);
    const device = createDeviceReceivingUnknown(fieldName, knownValue);

    await renderRiderApp(app, { user: rider, device, path: '/account/notifications' });

    expect(await screen.findAllByText(/Kwame/)).not.toHaveLength(0);
  });

  test('as a stop category lets Home open', async () => {
    const app = await startTestApp();

    await renderRiderApp(app, { user: await createTestRider(app), device: createDeviceReceivingUnknown('category') });

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  test('as a cancellation reason shows a cancelled ride', async () => {
    const app = await startTestApp();
    const { rider, booking, path } = await createRequestedRide(app);
    await cancelTestBooking(rider, booking);
    const device = createDeviceReceivingUnknown('cancellationReason');
    device.network.areSocketsSilent = true;

    await renderRiderApp(app, { user: rider, device, path });

    expect(await screen.findByText('Update the app to see why.')).toBeOnTheScreen();
  });

  test('as a charge status is not shown as paid', async () => {
    const app = await startTestApp();
    const { rider, booking, path } = await createRequestedRide(app);
    await completeTestRide(app, booking);
    const device = createDeviceReceivingUnknown('status', 'cashDue');
    device.network.areSocketsSilent = true;

    await renderRiderApp(app, { user: rider, device, path });

    expect(await screen.findByText('Your fare')).toBeOnTheScreen();
  });

  test('as the code of a server error keeps a drop-off queued', async () => {
    const { app, driver, booking } = await arrangeBooking('onTrip');
    const device = createDeviceWithActions([{ type: 'dropOff', bookingId: booking.id }]);
    const fetchResponse = device.network.fetch.bind(device.network);
    const errorBody = JSON.stringify({ code: 'ADDED_LATER', message: '', details: {} });
    const headers = { [SERVER_TIME_HEADER]: String(app.jobClock.now()) };
    jest
      .spyOn(device.network, 'fetch')
      .mockImplementation((url, options) =>
        url.endsWith('/drop-off')
          ? Promise.resolve(new Response(errorBody, { status: 503, headers }))
          : fetchResponse(url, options),
      );

    await renderDriverApp(app, { user: driver, device });

    expect(await screen.findByText(/^1 update saved\. We’ll keep trying/)).toBeOnTheScreen();
  });
});

describe('a queue that a newer app wrote', () => {
  async function renderNewerQueue() {
    const context = await arrangeBooking('onTrip');
    const device = createDeviceWithActions([
      { type: 'addedLater' },
      { type: 'dropOff', bookingId: context.booking.id },
    ]);
    device.errorReporter.reportError.mockReturnValue();
    await renderDriverApp(context.app, { user: context.driver, device });
    return context;
  }

  test('has its readable actions sent', async () => {
    const { waitForBooking } = await renderNewerQueue();

    await waitForBooking({ status: 'completed' });
  });

  test('has its unreadable action reported to the driver', async () => {
    await renderNewerQueue();

    expect(await screen.findByText(/saved on this phone couldn’t be read/)).toBeOnTheScreen();
  });
});

test('an unreadable SOS is reported to the user', async () => {
  const app = await startTestApp();
  const device = createFakeDevice();
  device.errorReporter.reportError.mockReturnValue();
  device.cache.write('sosAlerts', '[{"format":"addedLater"}]');

  await renderRiderApp(app, { user: await createTestRider(app), device });

  expect(await screen.findByText('Your SOS may not have been sent')).toBeOnTheScreen();
});

describe('below the minimum version', () => {
  async function renderOutdatedRide() {
    const app = await startTestApp();
    const ride = await createRideOnTrip(app);
    requireUpdate(app);
    const device = await renderRiderApp(app, { user: ride.rider, path: ride.path });
    await screen.findByText('Time to update');
    return { ...ride, device };
  }

  test('Update now installs the update', async () => {
    const { device } = await renderOutdatedRide();

    await pressButton('Update now');

    expect(device.appUpdater.installUpdate).toHaveBeenCalled();
  });

  test('a failed update is shown', async () => {
    const { device } = await renderOutdatedRide();
    device.errorReporter.reportError.mockReturnValue();
    device.appUpdater.installUpdate.mockRejectedValue(new Error('download failed'));

    await pressButton('Update now');

    expect(await screen.findByText('We couldn’t get the update')).toBeOnTheScreen();
  });

  test('a rider’s SOS reaches the server with their ride', async () => {
    const { rider, booking } = await renderOutdatedRide();

    await holdSosButton();

    await waitFor(async () => expect(await fetchSosEvents(rider)).toMatchObject([{ bookingId: booking.id }]));
  });

  test('the SOS screen opens', async () => {
    await renderOutdatedRide();

    await holdSosButton();

    expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  test('the update screen returns to an open SOS', async () => {
    await renderOutdatedRide();
    await holdSosButton();
    await screen.findByText('Alert logged');
    await pressButton('Back to ride');

    await pressButton(/^Your SOS is on/);

    expect(await screen.findByRole('button', { name: 'I’m safe' })).toBeOnTheScreen();
  });

  test('a driver’s SOS reaches the server', async () => {
    const app = await startTestApp();
    const { driver } = await createRideOnTrip(app);
    requireUpdate(app);
    await renderDriverApp(app, { user: driver });
    await screen.findByText('Time to update');

    await holdSosButton();

    await waitFor(async () => expect(await fetchSosEvents(driver)).toHaveLength(1));
  });

  test('a queued drop-off is kept until the app is accepted again', async () => {
    const { app, driver, booking, waitForBooking } = await arrangeBooking('onTrip');
    const device = createDeviceWithActions([{ type: 'dropOff', bookingId: booking.id }]);
    requireUpdate(app);
    await renderDriverApp(app, { user: driver, device });
    await screen.findByText('1 trip step saved');
    app.context.config.minAppVersion = DEFAULT_MIN_APP_VERSION;

    await renderDriverApp(app, { device });

    await waitForBooking({ status: 'completed' });
  });

  test('a signed-out app shows the update screen', async () => {
    const app = await startTestApp();
    requireUpdate(app);

    await renderRiderApp(app);

    expect(await screen.findByText('Time to update')).toBeOnTheScreen();
  });
});

test('the update screen does not say that SOS works without a trusted contact', async () => {
  await renderSignedIn(<RiderUpdateScreen />);

  expect(screen.getByText('In an emergency, call 112.')).toBeOnTheScreen();
});

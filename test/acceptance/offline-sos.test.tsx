import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { raiseSos } from '@campus-ride/client/sos/raise-sos';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, createTestPinLocation, getTestStop } from '@campus-ride/test-support/bookings';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { advanceAppTime, pressButton, setAppState } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createRideOnTrip, fetchSosEvents, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { listSmsLinks } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';

const EXPECTED_MESSAGE = {
  phone: '+233244000111',
  text: expect.stringContaining(
    'Car: White Toyota Vitz, AS 4821-24, driver Kwame Mensah.\nTrip: Unity Hall to Main Library.',
  ),
};

async function renderTrip(device = createFakeDevice()) {
  const app = await startTestApp();
  const { rider, path } = await createRideOnTrip(app);
  await renderRiderApp(app, { user: rider, path, device });
  await screen.findByText(/^Arriving around/);
  return { app, rider, path, device };
}

async function raiseSosOffline(device = createFakeDevice()) {
  const trip = await renderTrip(device);
  await act(() => device.network.setMode('offline'));
  await holdSosButton();
  await screen.findByText('Opened in Messages');
  return trip;
}

describe('acceptance 11: offline SOS', () => {
  test('stores the event on the device', async () => {
    const { device } = await raiseSosOffline();

    expect(JSON.parse(device.cache.readAll().sosAlerts ?? '[]')).toMatchObject([
      { isLogged: false, report: { actorType: 'rider' } },
    ]);
  });

  test('opens the composer prefilled with the ride details', async () => {
    const { device } = await raiseSosOffline();

    expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]);
  });

  test('opens the composer after 5 s when the server never answers', async () => {
    const { device } = await renderTrip();
    await act(() => device.network.setMode('unresponsive'));
    await holdSosButton();

    await advanceAppTime(5000);

    expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]);
  });

  test('opens the composer when the location call never returns', async () => {
    const device = createFakeDevice();
    device.location.getLastKnownPosition = () => new Promise(() => undefined);

    await raiseSosOffline(device);

    expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]);
  });

  test('opens the composer when the cache cannot be written', async () => {
    const device = createFakeDevice();
    device.errorReporter.reportError.mockReturnValue();
    device.cache.write = () => {
      throw new Error('disk is full');
    };

    await raiseSosOffline(device);

    expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]);
  });

  test('opens the composer after a cold start offline', async () => {
    const { app, path, device } = await renderTrip();
    await act(() => device.network.setMode('offline'));
    await renderRiderApp(app, { path, device });

    await holdSosButton();

    await waitFor(() => expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]));
  });
});

test('the composed SMS has the position of the device', async () => {
  const device = createFakeDevice();
  device.location.setPosition({ lat: 7.4228, lng: -0.3638 });

  await raiseSosOffline(device);

  expect(device.smsComposer.messages[0]?.text).toContain('https://maps.google.com/?q=7.42280,-0.36380');
});

test('the composed SMS has the position of the car when the device has none', async () => {
  const { device } = await raiseSosOffline();

  expect(device.smsComposer.messages[0]?.text).toContain('Near Great Hall');
});

test('the composed SMS does not have the label of a pin', async () => {
  const app = await startTestApp();
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  const booking = await createTestBooking(app, rider, {
    pickup: await createTestPinLocation(app, rider, 'My secret place'),
  });
  const device = await renderRiderApp(app, { user: rider, path: `/bookings/${booking.id}` });
  await screen.findByText('Finding your ride');
  await act(() => device.network.setMode('offline'));

  await holdSosButton();

  await waitFor(() =>
    expect(device.smsComposer.messages[0]?.text).toContain('Trip: Pin near Unity Hall to Main Library.'),
  );
});

test('the history says "Opened in Messages" after a restart', async () => {
  const { app, device } = await raiseSosOffline();

  await renderRiderApp(app, { path: '/safety', device });

  expect(await screen.findByRole('button', { name: /^Today, .+ am, Opened in Messages, Active$/ })).toBeOnTheScreen();
});

test('the event syncs when the connection returns', async () => {
  const { rider, device } = await raiseSosOffline();

  await act(() => device.network.setMode('online'));

  await screen.findByText('Alert logged');
  expect(await fetchSosEvents(rider)).toMatchObject([{ wasComposerOpened: true }]);
});

test('a sync whose response was lost sends the contact one link', async () => {
  const { app, rider, device } = await raiseSosOffline();
  device.network.dropNextResponse(
    String(device.network.requests.find((request) => request.startsWith('PUT /api/sos-events'))),
  );
  await act(() => device.network.setMode('online'));
  await waitFor(async () => expect(await fetchSosEvents(rider)).toHaveLength(1));
  await advanceClock(app, 120_000);

  await advanceAppTime(8000);

  await screen.findByText('Alert logged');
  expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(1);
});

test('"I’m safe" opens the composer offline', async () => {
  const { device } = await raiseSosOffline();

  await pressButton('I’m safe');
  await pressButton('Yes, I’m safe');

  await waitFor(() => expect(device.smsComposer.messages[1]?.text).toContain("I'm safe"));
});

test('offline, "I’m safe" is addressed to the contact who was alerted', async () => {
  const { rider, device } = await renderTrip();
  await holdSosButton();
  await screen.findByText('Alert logged');
  await rider.api.request(updateProfileEndpoint, { body: { trustedContact: { name: 'Dad', phone: '+233244000222' } } });
  await advanceAppTime(1000);
  await act(() => device.network.setMode('offline'));

  await pressButton('I’m safe');
  await pressButton('Yes, I’m safe');

  await waitFor(() => expect(device.smsComposer.messages).toMatchObject([{ phone: '+233244000111' }]));
});

test('an unsent SOS is retried with its newest position when no screen is mounted', async () => {
  const { rider, device } = await renderTrip();
  await act(() => device.network.setMode('failing'));
  await holdSosButton();
  await screen.findByText('Opened in Messages');
  await cleanup();
  device.sosBackgroundService.emitPosition({ lat: 7.4228, lng: -0.3638 });
  device.network.setMode('online');

  await jest.advanceTimersByTimeAsync(8000);

  await waitFor(async () => expect(await fetchSosEvents(rider)).toMatchObject([{ position: { lat: 7.4228 } }]));
});

test('a device that cannot send SMS says that nobody was reached', async () => {
  const { device } = await renderTrip();
  device.smsComposer.isAvailable = false;
  await act(() => device.network.setMode('offline'));

  await holdSosButton();

  expect(await screen.findByText('We can’t reach Mum yet')).toBeOnTheScreen();
});

describe('a sync that fails in the background', () => {
  async function failSyncInBackground() {
    const { device } = await renderTrip();
    await act(() => device.network.setMode('offline'));
    await setAppState('background');
    await holdSosButton();
    await screen.findByText('We can’t reach Mum yet');
    return device;
  }

  test('does not open the composer over another app', async () => {
    const device = await failSyncInBackground();

    expect(device.smsComposer.messages).toEqual([]);
  });

  test('opens the composer on returning to the foreground', async () => {
    const device = await failSyncInBackground();

    await setAppState('active');

    await waitFor(() => expect(device.smsComposer.messages).toEqual([EXPECTED_MESSAGE]));
  });
});

test('the composer opens when the server has revoked the session', async () => {
  const app = await startTestApp();
  const device = createFakeDevice();
  device.tokenStorage.writeToken('revoked-token');
  const runtime = createAppRuntime({ apiUrl: app.url, services: device });

  raiseSos(
    { runtime, sender: { name: 'Ama Owusu', phone: '+233241234567' }, contact: TRUSTED_CONTACT, stops: [] },
    { actorType: 'rider', bookingId: null, position: null, car: null, trip: null },
  );

  await waitFor(() => expect(device.smsComposer.messages[0]?.text).toContain('SOS from Ama Owusu'));
});

test('sign-out is refused while an SOS is unsent', async () => {
  const { app, device } = await raiseSosOffline();
  await renderRiderApp(app, { path: '/account', device });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText(/^Some updates haven’t been sent yet/)).toBeOnTheScreen();
});

test('a driver’s SOS syncs after a position report with no screen mounted', async () => {
  const app = await startTestApp();
  const { driver } = await createRideOnTrip(app);
  const device = await renderDriverApp(app, { user: driver });
  await screen.findByRole('button', { name: 'SOS' });
  await act(() => device.network.setMode('offline'));
  await holdSosButton();
  await screen.findByText('Opened in Messages');
  await cleanup();
  device.network.setMode('online');

  await device.locationTracker.emitReading(driver.position);

  expect(await fetchSosEvents(driver)).toHaveLength(1);
});

test('a driver’s SMS gives the car’s latest position when the device has none cached', async () => {
  const app = await startTestApp();
  const { driver } = await createRideOnTrip(app);
  const device = await renderDriverApp(app, { user: driver });
  const engineering = await getTestStop(app, 'Engineering');
  await screen.findByRole('button', { name: 'SOS' });
  await act(() => device.network.setMode('offline'));
  await act(() => device.locationTracker.emitReading(engineering));

  await holdSosButton();

  await screen.findByText('Opened in Messages');
  expect(device.smsComposer.messages).toMatchObject([{ text: expect.stringContaining('Near Engineering') }]);
});

import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { pauseAppClock } from '@campus-ride/test-support/native/app-clock';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, pressButton, setAppState } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { missTestOffers } from '@campus-ride/test-support/offers';
import { addTestAnnouncement, ANNOUNCEMENT_MESSAGE } from '@campus-ride/test-support/service-calendar';
import { signOutTestUser } from '@campus-ride/test-support/sign-in';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function renderOffDutyDriver(baseDevice = createFakeDevice()) {
  const app = await startTestApp();
  const driver = await createTestDriver(app, { isOnDuty: false });
  return { driver, device: await renderDriverApp(app, { user: driver, device: baseDevice }) };
}

async function renderOnDutyDriver() {
  const app = await startTestApp();
  const driver = await createTestDriver(app);
  // The server discards a fix that is older than the one with which the driver went on duty.
  await advanceClock(app, 5000);
  const device = await renderDriverApp(app, { user: driver });
  await screen.findByText('Looking for rides');
  await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  return { app, driver, device, unityHall: await getTestStop(app, 'Unity Hall') };
}

async function endDuty() {
  await pressButton('Go off duty');
  await pressButton('Yes, go off duty');
  await screen.findByText('You’re off duty');
}

test("shows the operator's announcement to an idle driver", async () => {
  const { app } = await renderOnDutyDriver();

  await addTestAnnouncement(app, { audience: 'drivers' });

  expect(await screen.findByText(ANNOUNCEMENT_MESSAGE)).toBeOnTheScreen();
});

test('dismisses the push of an ended offer on coming to the foreground', async () => {
  const { device } = await renderOnDutyDriver();
  device.notifications.displayedTags.add('offers');

  await setAppState('active');

  expect(device.notifications.displayedTags.size).toBe(0);
});

test('warns of a license that expires soon', async () => {
  const app = await startTestApp();
  const driver = await createTestDriver(app, { isOnDuty: false });
  await app.context.database.updateTable('drivers').set({ licenseExpiresOn: '2027-01-21' }).execute();

  await renderDriverApp(app, { user: driver });

  expect(await screen.findByText('Licence expires in 10 days')).toBeOnTheScreen();
});

describe('duty', () => {
  test('says why missed offers ended the duty', async () => {
    const { app } = await renderOnDutyDriver();

    await missTestOffers(app, 3);

    expect(await screen.findByRole('heading', { name: 'We’ve set you off duty' })).toBeOnTheScreen();
  });

  test('tells an unregistered account to contact the operator', async () => {
    const app = await startTestApp();

    await renderDriverApp(app, { user: await createTestRider(app) });

    expect(await screen.findByText('You’re not registered to drive')).toBeOnTheScreen();
  });

  test('dials the operator for an unregistered account', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await startTestApp();
    await renderDriverApp(app, { user: await createTestRider(app) });

    await pressButton(/^Call the operator/);

    expect(openUrl).toHaveBeenCalledWith('tel:+233240000000');
  });

  test('shows the operator’s number on a device without a dialler', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity handles tel:'));
    const app = await startTestApp();
    await renderDriverApp(app, { user: await createTestRider(app) });

    await pressButton(/^Call the operator/);

    expect(await screen.findByText('This device can’t make calls. Dial 024 000 0000 on any phone.')).toBeOnTheScreen();
  });

  test('starts an SMS to the operator with an unregistered account’s email', async () => {
    const app = await startTestApp();
    const device = await renderDriverApp(app, { user: await createTestRider(app, { email: 'ama@example.com' }) });

    await pressButton(/^Text the operator/);

    expect(device.smsComposer.messages).toEqual([
      { phone: '+233240000000', text: 'About driving for Campus Ride as ama@example.com: ' },
    ]);
  });

  test('stops saying that it is looking for rides within 15 s of losing data', async () => {
    const { device } = await renderOnDutyDriver();
    device.network.setMode('unresponsive');

    await advanceAppTime(15_000);

    expect(screen.getByText('No data. Check your bundle.')).toBeOnTheScreen();
    expect(screen.queryByText('Looking for rides')).toBeNull();
  });

  test('shows the driver welcome screen when signed out', async () => {
    await renderDriverApp(await startTestApp());

    expect(await screen.findByText('Fill your seats on campus')).toBeOnTheScreen();
  });

  test('starts location updates on going on duty', async () => {
    const { device } = await renderOffDutyDriver();

    await pressButton('Go on duty');

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  });

  test('explains background location before the system’s prompt', async () => {
    const device = createFakeDevice();
    device.location.permission = 'undetermined';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');

    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
    expect(device.location.permission).toBe('undetermined');
  });

  test('goes on duty once the location prompt is accepted', async () => {
    const device = createFakeDevice();
    device.location.permission = 'undetermined';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');
    await pressButton('Continue');

    expect(await screen.findByText('Looking for rides')).toBeOnTheScreen();
  });

  test('stays off duty when the location prompt is refused', async () => {
    const device = createFakeDevice();
    Object.assign(device.location, { permission: 'undetermined', promptResult: 'denied' });
    const { driver } = await renderOffDutyDriver(device);

    await pressButton('Go on duty');
    await pressButton('Continue');

    await screen.findByText('Turn on location to drive');
    expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false });
  });

  test('opens the system settings when location is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const device = createFakeDevice();
    device.location.permission = 'denied';
    await renderOffDutyDriver(device);

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('stops location updates on going off duty', async () => {
    const { device } = await renderOnDutyDriver();

    await endDuty();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('stops location updates on going off duty offline', async () => {
    const { device } = await renderOnDutyDriver();
    device.network.setMode('offline');

    await endDuty();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('ends the duty on the server when the connection returns', async () => {
    const { device, driver } = await renderOnDutyDriver();
    device.network.setMode('offline');
    await endDuty();

    device.network.setMode('online');

    await waitFor(async () => expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false }));
  });

  test('starts location updates once the device’s location is turned on', async () => {
    const { device } = await renderOffDutyDriver();
    device.location.isOn = false;
    await pressButton('Go on duty');

    await pressButton(/^Turn on your phone’s location/);
    await advanceAppTime(3000);

    expect(device.locationTracker.isStarted).toBe(true);
  });

  test('warns when the device’s location is turned off on duty', async () => {
    const { device } = await renderOnDutyDriver();

    device.location.isOn = false;
    await advanceAppTime(2000);

    expect(screen.getByText('Turn on your phone’s location')).toBeOnTheScreen();
  });

  test('warns on duty when notifications are denied', async () => {
    const device = createFakeDevice();
    device.notifications.permission = 'denied';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('warns after 30 s without a GPS reading', async () => {
    await renderOnDutyDriver();

    await advanceAppTime(30_000);

    expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
  });
});

describe('an offer during the "Go off duty?" dialog', () => {
  async function receiveOffer() {
    const context = await renderOnDutyDriver();
    await pressButton('Go off duty');
    await createTestBooking(context.app, await createTestRider(context.app));
    await screen.findByRole('button', { name: 'Accept ride' });
    return context;
  }

  test('still lets the driver go off duty', async () => {
    const { driver } = await receiveOffer();

    await pressButton('Yes, go off duty');

    expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false, offer: null });
  });

  test('closes the dialog once it is accepted', async () => {
    await receiveOffer();

    await pressButton('Accept ride');

    expect(screen.queryByText('Go off duty?')).toBeNull();
  });
});

describe('the socket with no screen mounted', () => {
  test('delivers an offer', async () => {
    const { app, device } = await renderOnDutyDriver();
    await cleanup();

    await createTestBooking(app, await createTestRider(app));

    await waitFor(() => expect(device.offerAlert.isPlaying).toBe(true));
  });

  test('reconnects after a position report while timers are suspended', async () => {
    const { device, unityHall } = await renderOnDutyDriver();
    await cleanup();
    pauseAppClock();
    device.network.silenceOpenSockets();
    jest.setSystemTime(Date.now() + 14_000);
    const openSocket = jest.spyOn(device.network, 'openSocket');

    await device.locationTracker.emitReading(unityHall);

    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  test.each([
    { isOnDuty: true, expectedCount: 1 },
    { isOnDuty: false, expectedCount: 0 },
  ])('reopens $expectedCount times after an outage when isOnDuty is $isOnDuty', async ({ isOnDuty, expectedCount }) => {
    const { device } = await (isOnDuty ? renderOnDutyDriver() : renderOffDutyDriver());
    await cleanup();
    device.network.setMode('offline');
    const openSocket = jest.spyOn(device.network, 'openSocket');

    device.network.setMode('online');

    expect(openSocket).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('position reports with no screen mounted', () => {
  async function startBackgroundReports() {
    const context = await renderOnDutyDriver();
    await cleanup();
    context.device.network.areSocketsSilent = true;
    pauseAppClock();
    await context.device.locationTracker.emitReading(context.unityHall);
    const countReports = () =>
      context.device.network.requests.filter((request) => request === 'POST /api/driver/positions').length;
    return { ...context, tracker: context.device.locationTracker, countReports };
  }

  const UNITY_HALL_POSITION = { lat: expect.closeTo(7.413945, 4), lng: expect.closeTo(-0.366614, 4) };

  test('sends a reading to the server', async () => {
    const { driver } = await startBackgroundReports();

    expect((await fetchTestDriverState(driver)).position).toMatchObject(UNITY_HALL_POSITION);
  });

  test.each([
    { movement: 'moving', elapsedMs: 2000, expectedCount: 1 },
    { movement: 'moving', elapsedMs: 5000, expectedCount: 2 },
    { movement: 'stationary', elapsedMs: 8000, expectedCount: 1 },
    { movement: 'stationary', elapsedMs: 14_000, expectedCount: 2 },
  ])(
    'has sent $expectedCount reports for a $movement car after $elapsedMs ms',
    async ({ movement, elapsedMs, expectedCount }) => {
      const { driver, tracker, unityHall, countReports } = await startBackgroundReports();
      jest.advanceTimersByTime(elapsedMs);

      await tracker.emitReading(movement === 'moving' ? driver.position : unityHall);

      expect(countReports()).toBe(expectedCount);
    },
  );

  test('moves the car when the device’s clock is ahead of the readings’ timestamps', async () => {
    const { app, driver, tracker } = await startBackgroundReports();
    const timestampMs = Date.now() + 5000;
    jest.setSystemTime(Date.now() + DAY_MS);
    await tracker.emitReading(driver.position, { timestampMs });
    await advanceClock(app, 5000);
    jest.advanceTimersByTime(5000);

    await tracker.emitReading({ lat: 7.41, lng: -0.36 }, { timestampMs: timestampMs + 5000 });

    expect((await fetchTestDriverState(driver)).position).toMatchObject({ lat: 7.41, lng: -0.36 });
  });

  async function receiveBackgroundOffer() {
    const context = await startBackgroundReports();
    await createTestBooking(context.app, await createTestRider(context.app));
    jest.advanceTimersByTime(14_000);
    await context.tracker.emitReading(context.unityHall);
    return context;
  }

  test('starts the alert for a new offer', async () => {
    const { device } = await receiveBackgroundOffer();

    expect(device.offerAlert.isPlaying).toBe(true);
  });

  test('stops the alert of an expired offer while timers are suspended', async () => {
    const { device, tracker, unityHall } = await receiveBackgroundOffer();
    device.network.setMode('offline');
    jest.setSystemTime(Date.now() + 17_000);

    await tracker.emitReading(unityHall);

    expect(device.offerAlert.isPlaying).toBe(false);
  });

  test('stops when the server says that the driver is off duty', async () => {
    const { driver, tracker, unityHall } = await startBackgroundReports();
    await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });
    jest.advanceTimersByTime(14_000);

    await tracker.emitReading(unityHall);

    expect(tracker.isStarted).toBe(false);
  });

  test('stops when the session is revoked', async () => {
    const { driver, tracker, unityHall } = await startBackgroundReports();
    await signOutTestUser(driver);
    jest.advanceTimersByTime(14_000);

    await tracker.emitReading(unityHall);

    expect(tracker.isStarted).toBe(false);
  });
});

describe('a driver who goes on duty on another phone', () => {
  async function renderReplacedPhone() {
    const context = await renderOnDutyDriver();
    const otherPhone = await signInTestUser(context.app, context.driver);
    await otherPhone.api.request(setDutyEndpoint, { body: { isOnDuty: true } });
    await screen.findByText('You’re on duty on another phone');
    return context;
  }

  test('is no longer tracked by this one', async () => {
    const { device } = await renderReplacedPhone();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('can switch back to this one', async () => {
    const { device } = await renderReplacedPhone();

    await pressButton('Use this phone');

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  });
});

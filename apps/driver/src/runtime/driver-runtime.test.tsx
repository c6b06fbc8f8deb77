import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { pauseAppClock } from '@campus-ride/test-support/native/app-clock';
import { renderOffDutyDriver, renderOnDutyDriver } from '@campus-ride/test-support/native/drive-screen';
import { setAppState } from '@campus-ride/test-support/native/interactions';
import { signOutTestUser } from '@campus-ride/test-support/sign-in';
import { createTestRider } from '@campus-ride/test-support/users';
import { cleanup, waitFor } from '@testing-library/react-native';

test('dismisses the push of an ended offer on coming to the foreground', async () => {
  const { device } = await renderOnDutyDriver();
  device.notifications.displayedTags.add('offers');

  await setAppState('active');

  expect(device.notifications.displayedTags.size).toBe(0);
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

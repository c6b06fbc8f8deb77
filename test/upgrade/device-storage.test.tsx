import { CLOCK_OFFSET_MS } from '@campus-ride/client/api/server-clock';
import { HAS_PROMPTED } from '@campus-ride/client/notifications/use-notification-prompt';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { HAS_STALE_PUSH_TOKEN } from '@campus-ride/client/session/use-push-unregistration';
import { SAVE_DATA_SETTING } from '@campus-ride/client/settings/save-data-setting';
import { UNANSWERED_COLLECTIONS } from '@campus-ride/driver/src/features/cash/unanswered-collections';
import { POSTPONED_BOOKING_IDS } from '@campus-ride/driver/src/features/cash/use-cash-collections';
import { DISMISSED_REMOVAL_IDS } from '@campus-ride/driver/src/features/waypoints/removal-banner';
import { STORED_PAYMENT_CHOICE } from '@campus-ride/rider/src/features/payments/stored-payment-choice';
import { PENDING_PHONE_CHANGE } from '@campus-ride/rider/src/features/profile/pending-phone-change';
import { RECENT_PINS } from '@campus-ride/rider/src/features/trip-plan/use-location-keys';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { enterText } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { fetchSosEvents } from '@campus-ride/test-support/safety';
import { createUpgradedApp, getReleasedUser, RELEASE } from '@campus-ride/test-support/upgraded-app';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import driverStorage from './release-1.0.0/driver-device.json';
import riderStorage from './release-1.0.0/rider-device.json';
import signingInStorage from './release-1.0.0/signing-in-device.json';

function restoreDevice({ token, cache }: { token: string | null; cache: object }) {
  const device = createFakeDevice();
  if (token !== null) device.tokenStorage.writeToken(token);
  for (const [key, value] of Object.entries(cache)) device.cache.write(key, JSON.stringify(value));
  return device;
}

function startOfflineRuntime(cache: object) {
  const device = restoreDevice({ token: null, cache });
  device.network.setMode('offline');
  return createAppRuntime({ apiUrl: '', services: device });
}

describe('a value that release 1.0.0 stored', () => {
  const cache = { ...signingInStorage.cache, ...driverStorage.cache, ...riderStorage.cache };

  test.each([
    CLOCK_OFFSET_MS,
    DISMISSED_REMOVAL_IDS,
    HAS_PROMPTED,
    HAS_STALE_PUSH_TOKEN,
    PENDING_PHONE_CHANGE,
    POSTPONED_BOOKING_IDS,
    RECENT_PINS,
    SAVE_DATA_SETTING,
    STORED_PAYMENT_CHOICE,
    UNANSWERED_COLLECTIONS,
  ])('is read whole: $key', (storedValue) => {
    const { localStore } = startOfflineRuntime(cache);

    expect([localStore.read(storedValue)]).toMatchObject([cache[storedValue.key]]);
  });
});

describe('a query that another version stored', () => {
  const PROFILE_KEY = 'query.["profile"]';
  const storedProfile = riderStorage.cache[PROFILE_KEY];

  test('is restored if SOS needs it and it matches the current schema', () => {
    const { queryClient } = startOfflineRuntime(riderStorage.cache);

    expect(queryClient.getQueryData(['profile'])).toMatchObject({ trustedContact: { name: 'Mum' } });
  });

  test('is discarded if it lacks a field of the current schema', () => {
    const data = { ...storedProfile.data, email: undefined };

    const { queryClient } = startOfflineRuntime({ [PROFILE_KEY]: { ...storedProfile, data } });

    expect(queryClient.getQueryData(['profile'])).toBeUndefined();
  });

  test('is discarded if no schema checks it', () => {
    const { queryClient } = startOfflineRuntime(riderStorage.cache);

    expect(queryClient.getQueriesData({ queryKey: ['wallet'] })).toEqual([]);
  });
});

describe('with the storage and the database of release 1.0.0', () => {
  // The server ignores a repeated SOS or action, so the tests can share it.
  let app: TestApp;

  beforeAll(async () => {
    app = await createUpgradedApp();
  });
  afterEach(async () => {
    await cleanup();
    await waitUntilAppIdle();
  });
  afterAll(() => app.close());

  test('the rider app opens its ride offline', async () => {
    const device = restoreDevice(riderStorage);
    device.network.setMode('offline');

    await renderRiderApp(app, { device });

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  test('the driver app shows its queued actions offline', async () => {
    const device = restoreDevice(driverStorage);
    device.network.setMode('offline');

    await renderDriverApp(app, { device });

    expect(await screen.findByText(/2 updates saved/)).toBeOnTheScreen();
  });

  test('the rider app sends its unsent SOS', async () => {
    await renderRiderApp(app, { device: restoreDevice(riderStorage) });

    await waitFor(async () =>
      expect(await fetchSosEvents(getReleasedUser(app, 'walletRider'))).toMatchObject([
        { bookingId: RELEASE.bookings.walletRide },
      ]),
    );
  });

  test('the driver app sends its unsent SOS', async () => {
    await renderDriverApp(app, { device: restoreDevice(driverStorage) });

    await waitFor(async () =>
      expect(await fetchSosEvents(getReleasedUser(app, 'cashRideDriver'))).toMatchObject([{ actorType: 'driver' }]),
    );
  });

  test('the driver app sends its queued drop-off with the cash confirmation', async () => {
    await renderDriverApp(app, { device: restoreDevice(driverStorage) });

    await waitFor(async () =>
      expect(await fetchBooking(getReleasedUser(app, 'cashRider'), { id: RELEASE.bookings.cashRide })).toMatchObject({
        status: 'completed',
        charge: { status: 'paid' },
      }),
    );
  });

  test('a sign-in continues with the SMS code that was sent before the upgrade', async () => {
    await renderRiderApp(app, { device: restoreDevice(signingInStorage) });

    await enterText('Text message code', RELEASE.signInSmsCode);

    expect(await screen.findByText(/your name/)).toBeOnTheScreen();
  });
});

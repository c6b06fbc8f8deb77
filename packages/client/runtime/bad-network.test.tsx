import path from 'node:path';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { endAppProcess } from '@campus-ride/test-support/native/app-process';
import { createFakeDevice, type FakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, pressButton, setAppState } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { signOutTestUser } from '@campus-ride/test-support/sign-in';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createKeyValueCache } from '../device/key-value-cache';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app, { name: 'Ama Owusu', trustedContact: { name: 'Mum', phone: '+233201234567' } });
});

async function openAccount() {
  const device = await renderRiderApp(app, { user: rider, path: '/account' });
  await screen.findByText('Ama Owusu');
  return device;
}

function renameRider() {
  return rider.api.request(updateProfileEndpoint, { body: { name: 'Ama Mensah' } });
}

describe('cold start offline', () => {
  test('reads the trusted contact from the cache', async () => {
    const device = await openAccount();
    device.network.setMode('offline');

    await renderRiderApp(app, { device, path: '/account' });

    expect(await screen.findByText('SOS texts Mum')).toBeVisible();
  });

  test('reads the stops from the cache', async () => {
    const device = await openAccount();
    device.network.setMode('offline');

    await renderRiderApp(app, { device, path: '/plan' });

    const firstStop = await app.context.database
      .selectFrom('stops')
      .select('name')
      .orderBy('name')
      .executeTakeFirstOrThrow();
    expect(await screen.findByText(firstStop.name)).toBeVisible();
  });

  test('reads the bookings from the cache', async () => {
    await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
    const device = await renderRiderApp(app, { user: rider, path: '/rides' });
    await screen.findByText('Main Library');
    device.network.setMode('offline');

    await renderRiderApp(app, { device, path: '/rides' });

    expect(await screen.findByText('Main Library')).toBeVisible();
  });

  test('recovers from an empty cache once the device is online', async () => {
    const device = createFakeDevice();
    device.network.setMode('offline');
    await renderRiderApp(app, { user: rider, device, path: '/account' });
    await screen.findByText(/offline/);

    await act(() => device.network.setMode('online'));

    expect(await screen.findByText('Ama Owusu')).toBeVisible();
  });
});

describe('a connection that passes no data', () => {
  const NOTICE = 'No data is getting through';

  async function openAccountWithoutData() {
    const device = await openAccount();
    device.network.setMode('unresponsive');
    await advanceAppTime(15 * SECOND_MS);
    return device;
  }

  test('shows a notice within 15 seconds', async () => {
    await openAccountWithoutData();

    expect(screen.getByText(NOTICE)).toBeVisible();
  });

  test('removes the notice once a response arrives', async () => {
    const device = await openAccountWithoutData();
    await setAppState('background');
    device.network.setMode('online');

    await setAppState('active');

    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  });

  test('does not count the time that the app was suspended', async () => {
    const device = await openAccount();
    device.network.setMode('unresponsive');
    await setAppState('background');
    await advanceAppTime(16 * SECOND_MS);

    await setAppState('active');
    await advanceAppTime(SECOND_MS);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('a socket that died silently', () => {
  test('shows no notice while data still passes', async () => {
    const device = await openAccount();
    device.network.silenceOpenSockets();

    await advanceAppTime(15 * SECOND_MS);

    expect(screen.queryByText('No data is getting through')).toBeNull();
  });

  test('is replaced after the heartbeat timeout, which refetches what was missed', async () => {
    const device = await openAccount();
    device.network.silenceOpenSockets();
    await renameRider();

    await advanceAppTime(16 * SECOND_MS);

    expect(await screen.findByText('Ama Mensah')).toBeVisible();
  });

  test('is replaced on returning to the foreground although timers were suspended', async () => {
    const device = await openAccount();
    device.network.silenceOpenSockets();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 60 * SECOND_MS);
    const openSocket = jest.spyOn(device.network, 'openSocket');

    await setAppState('active');

    expect(openSocket).toHaveBeenCalledWith(expect.stringMatching(/\/user$/));
  });

  test('does not prevent a refetch on returning to the foreground', async () => {
    const device = await openAccount();
    device.network.areSocketsSilent = true;
    await setAppState('background');
    await renameRider();

    await setAppState('active');

    expect(await screen.findByText('Ama Mensah')).toBeVisible();
  });
});

describe('a socket that is connecting', () => {
  function countRequests({ network }: FakeDevice, request: string) {
    return network.requests.filter((startedRequest) => startedRequest === request).length;
  }

  /** Ends the app's process, and lets its stored queries become stale. */
  async function closeApp(device: FakeDevice) {
    await endAppProcess();
    jest.setSystemTime(Date.now() + HOUR_MS);
    device.network.requests.length = 0;
    return device;
  }

  test('causes one request for a stored query at launch', async () => {
    const device = await closeApp(await openAccount());

    await renderRiderApp(app, { device, path: '/account' });

    expect(countRequests(device, 'GET /api/profile')).toBe(1);
  });

  test('causes one request for a query on returning to the foreground', async () => {
    const device = await openAccount();
    await setAppState('background');
    jest.setSystemTime(Date.now() + HOUR_MS);
    device.network.requests.length = 0;

    await setAppState('active');
    await waitUntilAppIdle();

    expect(countRequests(device, 'GET /api/profile')).toBe(1);
  });

  test('causes one request for a query on coming online', async () => {
    const device = await openAccount();
    await act(() => device.network.setMode('offline'));
    device.network.requests.length = 0;

    await act(() => device.network.setMode('online'));
    await waitUntilAppIdle();

    expect(countRequests(device, 'GET /api/profile')).toBe(1);
  });

  test('delays a refetch by at most 5 seconds', async () => {
    const device = await closeApp(await openAccount());
    await renameRider();
    device.network.areSocketsSilent = true;
    await renderRiderApp(app, { device, path: '/account' });

    await advanceAppTime(5 * SECOND_MS);

    expect(screen.getByText('Ama Mensah')).toBeVisible();
  });

  test('stops delaying a refetch when it is refused', async () => {
    const device = await closeApp(await openAccount());
    await renameRider();
    const openSocket = device.network.openSocket.bind(device.network);
    jest.spyOn(device.network, 'openSocket').mockImplementation((url) => openSocket(`${url}/unknown`));

    await renderRiderApp(app, { device, path: '/account' });
    await advanceAppTime(SECOND_MS);

    expect(screen.getByText('Ama Mensah')).toBeVisible();
  });

  test.each(['GET /api/bookings/upcoming', 'GET /api/sos-events/open'])('does not delay %s', async (request) => {
    const device = await closeApp(await renderRiderApp(app, { user: rider }));
    device.network.areSocketsSilent = true;

    await renderRiderApp(app, { device });

    expect(countRequests(device, request)).toBe(1);
  });
});

describe('a revoked session', () => {
  test('signs out when its socket is closed', async () => {
    await openAccount();

    await signOutTestUser(rider);

    expect(await screen.findByText('Across campus in minutes')).toBeVisible();
  });

  test('signs out on a 401 response', async () => {
    const device = createFakeDevice();
    device.network.areSocketsSilent = true;
    await signOutTestUser(rider);

    await renderRiderApp(app, { user: rider, device });

    expect(await screen.findByText('Across campus in minutes')).toBeVisible();
  });
});

test('books a ride when the cache fails to open', async () => {
  // SQLite cannot open a database whose directory is a file.
  const device = { ...createFakeDevice(), cache: createKeyValueCache(path.resolve('package.json/rider')) };
  device.errorReporter.reportError.mockReturnValue();
  await renderRiderApp(app, { user: rider, device, path: await buildOptionsPath(app) });

  await pressButton(/^Book · /);

  expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeVisible();
});

describe('a screen that throws', () => {
  async function restartWithCorruptCache() {
    const device = await openAccount();
    device.errorReporter.reportError.mockReturnValue();
    jest.spyOn(console, 'error').mockReturnValue();
    for (const [key, json] of Object.entries(device.cache.readAll()))
      device.cache.write(key, json.replace('"Ama Owusu"', '42'));
    await renderRiderApp(app, { device, path: '/account' });
    await screen.findByText('This screen stopped working');
    return device;
  }

  test('is reported', async () => {
    const device = await restartWithCorruptCache();

    expect(device.errorReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('can be left for Home', async () => {
    await restartWithCorruptCache();

    await pressButton('Go home');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('recovers on retry', async () => {
    await restartWithCorruptCache();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
  });
});

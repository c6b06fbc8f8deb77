import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { setAppState } from '@campus-ride/test-support/native/interactions';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Updates from 'expo-updates';
import { AppState } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { createAppRuntime } from '../runtime/app-runtime';
import { createAppUpdater } from './app-updater';
import { createCallMediaService } from './call-media-service';
import { createKeyValueCache } from './key-value-cache';
import { createLocationService } from './location-service';
import { createNetworkService } from './network-service';
import { createNotificationService } from './notification-service';

const DENIED_PERMISSION = { status: Location.PermissionStatus.DENIED, granted: false, expires: 'never' } as const;
const GRANTED_PERMISSION = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;

describe('location permission', () => {
  function mockDeniedPermission(canAskAgain: boolean) {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ ...DENIED_PERMISSION, canAskAgain });
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ ...DENIED_PERMISSION, canAskAgain });
  }

  test('is undetermined after "Only this time" has expired', async () => {
    mockDeniedPermission(true);

    expect(await createLocationService().getPermission()).toBe('undetermined');
  });

  test('is denied when the system will not prompt again', async () => {
    mockDeniedPermission(false);

    expect(await createLocationService().getPermission()).toBe('denied');
  });

  test('stays denied after a refused prompt', async () => {
    mockDeniedPermission(true);
    const location = createLocationService();

    await location.requestPermission();

    expect(await location.getPermission()).toBe('denied');
  });
});

describe.each([
  { accuracyMeters: 30, expectedPosition: { lat: 7.42, lng: -0.36 }, expectedCallCount: 1 },
  { accuracyMeters: 2000, expectedPosition: null, expectedCallCount: 0 },
])('a fix with an accuracy of $accuracyMeters m', ({ accuracyMeters, expectedPosition, expectedCallCount }) => {
  const coords = { latitude: 7.42, longitude: -0.36, accuracy: accuracyMeters };
  const fix = {
    timestamp: 0,
    coords: { ...coords, altitude: null, altitudeAccuracy: null, heading: null, speed: null },
  };

  test(`gives the last known position ${JSON.stringify(expectedPosition)}`, async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(GRANTED_PERMISSION);
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(fix);

    expect(await createLocationService().getLastKnownPosition(60_000)).toEqual(expectedPosition);
  });

  test(`reaches a position listener ${expectedCallCount} times`, async () => {
    const listener = jest.fn();
    await createLocationService().watchPosition(listener);

    jest.mocked(Location.watchPositionAsync).mock.lastCall?.[1](fix);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('notifications', () => {
  test('treats the denial that Android reports before its first prompt as undetermined', async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ ...DENIED_PERMISSION, canAskAgain: true });

    expect(await createNotificationService('rider').getPermission()).toBe('undetermined');
  });

  test.each([
    ['hides a push', { type: 'push' }, false],
    ['shows a local notification on Android', { type: 'channel' }, true],
    ['shows a local notification on iOS', null, true],
  ])('%s while foreground pushes are hidden', async (_description, trigger, expected) => {
    createNotificationService('rider').setForegroundPushVisible(false);
    const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];

    const behavior = await handler?.handleNotification({ request: { trigger } });

    expect(behavior?.shouldShowBanner).toBe(expected);
  });
});

describe('call audio', () => {
  test('is null when react-native-webrtc refuses the microphone', async () => {
    jest.mocked(mediaDevices).getUserMedia.mockRejectedValue({ name: 'SecurityError' });

    expect(await createCallMediaService('rider').openAudio()).toBeNull();
  });

  test.each([
    ['keeps a driver’s screen on', 'driver', [[true]]],
    ['lets a rider’s screen lock', 'rider', [[false]]],
  ] as const)('%s after a call', async (_description, appName, expectedCalls) => {
    jest.mocked(mediaDevices).getUserMedia.mockResolvedValue({ getAudioTracks: () => [] });
    const audio = await createCallMediaService(appName).openAudio();

    audio?.close();
    jest.advanceTimersByTime(1000);

    expect(jest.mocked(InCallManager).setKeepScreenOn.mock.calls).toEqual(expectedCalls);
  });
});

test('reads the connection again on returning to the foreground', async () => {
  createNetworkService().watchConnectivity(jest.fn());

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('is focused after Android has recreated its activity in the foreground', async () => {
  const { queryClient } = createAppRuntime({ apiUrl: 'http://localhost', services: createFakeDevice() });
  queryClient.mount();
  await setAppState('background');
  queryClient.unmount();
  AppState.currentState = 'active';

  queryClient.mount();

  expect(focusManager.isFocused()).toBe(true);
});

describe('cache files', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'campus-ride-cache-'));

  afterAll(() => rmSync(directory, { recursive: true }));

  test.each([
    ['hold a written value', false, true],
    ['hold no value after clear', true, false],
  ])('%s', (_description, isCleared, expected) => {
    const cache = createKeyValueCache(path.join(directory, 'rider'));
    cache.write('trustedContact', '+233201234567');

    if (isCleared) cache.clear();

    const files = readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName)));
    expect(files.some((file) => file.includes('+233201234567'))).toBe(expected);
  });

  test('are cleared even if SQLite cannot write to them', () => {
    writeFileSync(path.join(directory, 'corrupt-cache.sqlite'), 'This file is not a database.');
    const cache = createKeyValueCache(path.join(directory, 'corrupt'));

    cache.clear();

    expect(cache.readAll()).toEqual({});
  });
});

describe('installing an update', () => {
  test('restarts with a newer bundle', async () => {
    jest.mocked(Updates.checkForUpdateAsync).mockResolvedValue({ isAvailable: true });

    await createAppUpdater().installUpdate();

    expect(Updates.fetchUpdateAsync).toHaveBeenCalled();
    expect(Updates.reloadAsync).toHaveBeenCalled();
  });
});

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setAppState } from '@campus-ride/test-support/native/interactions';
import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { createCallMediaService } from './call-media-service';
import { createKeyValueCache } from './key-value-cache';
import { createLocationService } from './location-service';
import { createNetworkService } from './network-service';
import { createNotificationService } from './notification-service';

const DENIED_PERMISSION = { status: Location.PermissionStatus.DENIED, granted: false, expires: 'never' } as const;

beforeEach(() => jest.clearAllMocks());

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
    ['lets a rider’s screen lock', 'rider', []],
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
});

import { resetLocationModule } from '@campus-ride/test-support/native/location-module';
import { defineLocationTask, Location, LocationUpdatesHandle } from 'expo-location/next';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { createSosBackgroundService } from './sos-background-service';

const POSITION = { coordinates: { latitude: 7.4228, longitude: -0.3638 }, horizontalAccuracy: 10 };

async function startService(platform: 'android' | 'ios', { isLocationGranted = true } = {}) {
  await resetLocationModule();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Location.getForegroundPermissions).mockResolvedValue({ granted: isLocationGranted });
  const listener = jest.fn();
  const service = createSosBackgroundService();
  await service.start(listener);
  return { service, listener };
}

describe('on Android', () => {
  test('starts the headless task without location permission', async () => {
    await startService('android', { isLocationGranted: false });

    expect(BackgroundActions.start).toHaveBeenCalledWith(
      expect.any(Function),
      expect.objectContaining({ foregroundServiceType: ['dataSync'] }),
    );
  });

  test.each([
    { isLocationGranted: true, expectedCount: 1 },
    { isLocationGranted: false, expectedCount: 0 },
  ])(
    'starts $expectedCount location sessions when isLocationGranted is $isLocationGranted',
    async ({ isLocationGranted, expectedCount }) => {
      await startService('android', { isLocationGranted });

      expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('passes on a watched position', async () => {
    const { listener } = await startService('android');

    jest.mocked(Location.watchPosition).mock.lastCall[0].onPosition(POSITION);

    expect(listener).toHaveBeenCalledWith({ lat: 7.4228, lng: -0.3638 });
  });

  test('starts no watch if it is stopped while starting', async () => {
    const { service, listener } = await startService('android');
    jest.mocked(Location.watchPosition).mockClear();

    await Promise.all([service.start(listener), service.stop()]);

    expect(Location.watchPosition).not.toHaveBeenCalled();
  });

  test('stops both foreground services', async () => {
    const { service } = await startService('android');

    await service.stop();

    expect(BackgroundActions.stop).toHaveBeenCalled();
    expect(Location.stopBackgroundSession).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('starts background location updates', async () => {
    const startUpdates = jest.spyOn(LocationUpdatesHandle.prototype, 'start');

    await startService('ios');

    expect(startUpdates).toHaveBeenCalled();
  });

  test('passes on a position from the location task', async () => {
    const { listener } = await startService('ios');

    jest.mocked(defineLocationTask).mock.lastCall[0].onPosition(POSITION);

    expect(listener).toHaveBeenCalledWith({ lat: 7.4228, lng: -0.3638 });
  });
});

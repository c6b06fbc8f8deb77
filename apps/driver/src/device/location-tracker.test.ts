import { createSosBackgroundService } from '@campus-ride/client/device/sos-background-service';
import { getFirstWatch, resetLocationModule } from '@campus-ride/test-support/native/location-module';
import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createLocationTracker } from './location-tracker';

const COORDINATES = { latitude: 7.42, longitude: -0.36 };
const READING = { lat: 7.42, lng: -0.36, headingDegrees: 90, accuracyMeters: 5, timestampMs: 1000 };

async function startTracker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  const tracker = createLocationTracker();
  tracker.setListener(listener);
  return { tracker, listener, isStarted: await tracker.startUpdates() };
}

beforeEach(resetLocationModule);

test.each(['android', 'ios'] as const)('does not start on %s while the device’s location is off', async (platform) => {
  jest.mocked(NextLocation.hasLocationServicesEnabled).mockReturnValue(false);

  const { isStarted } = await startTracker(platform);

  expect(isStarted).toBe(false);
});

describe('on Android', () => {
  test('starts a background session instead of a location task', async () => {
    await startTracker('android');

    expect(NextLocation.ensureBackgroundSessionStarted).toHaveBeenCalledTimes(1);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('requests a position every 2.5 s', async () => {
    await startTracker('android');

    expect(getFirstWatch().withInterval).toHaveBeenCalledWith(2.5);
    expect(getFirstWatch().restart).toHaveBeenCalledTimes(1);
  });

  test('delivers a watched position as a reading', async () => {
    const { listener } = await startTracker('android');
    const [{ onPosition }] = jest.mocked(NextLocation.watchPosition).mock.lastCall;

    onPosition({ coordinates: COORDINATES, horizontalAccuracy: 5, heading: 90, speed: 8, timestamp: 1000 });

    expect(listener).toHaveBeenCalledWith([READING]);
  });

  test('disposes of its watch when stopped', async () => {
    const { tracker } = await startTracker('android');

    await tracker.stopUpdates();

    expect(getFirstWatch().dispose).toHaveBeenCalledTimes(1);
  });

  test('keeps its session when an SOS ends', async () => {
    await startTracker('android');
    const sosService = createSosBackgroundService();
    await sosService.start(jest.fn());

    await sosService.stop();

    expect(NextLocation.stopBackgroundSession).not.toHaveBeenCalled();
  });

  test('leaves the session of an open SOS running when stopped', async () => {
    const { tracker } = await startTracker('android');
    await createSosBackgroundService().start(jest.fn());

    await tracker.stopUpdates();

    expect(NextLocation.stopBackgroundSession).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  function runLocationTask(data: object | null) {
    return jest.mocked(TaskManager.defineTask).mock.lastCall[1]({ data });
  }

  test('starts a location task that continues for a parked car', async () => {
    await startTracker('ios');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      'report-driver-position',
      expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  test('delivers the task’s locations as readings', async () => {
    const { listener } = await startTracker('ios');
    const coords = { ...COORDINATES, accuracy: 5, heading: 90, speed: 8 };

    await runLocationTask({ locations: [{ coords, timestamp: 1000 }] });

    expect(listener).toHaveBeenCalledWith([READING]);
  });

  test('delivers nothing when the task has no fix', async () => {
    const { listener } = await startTracker('ios');

    await runLocationTask(null);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    { isRegistered: true, expectedCount: 1 },
    { isRegistered: false, expectedCount: 0 },
  ])('stops $expectedCount tasks when isRegistered is $isRegistered', async ({ isRegistered, expectedCount }) => {
    const { tracker } = await startTracker('ios');
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRegistered);

    await tracker.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

import { getFirstWatch, resetLocationModule } from '@campus-ride/test-support/native/location-module';
import { Location } from 'expo-location/next';
import { startPositionWatch, stopPositionWatch } from './android-position-watch';

const OPTIONS = { intervalMs: 2500, onPosition: jest.fn() };

function getNotificationTitle() {
  return jest.mocked(Location.ensureBackgroundSessionStarted).mock.lastCall[0].notificationTitle;
}

beforeEach(resetLocationModule);

describe.each([
  { stoppedPurpose: 'sos', expectedTitle: 'You’re on duty' },
  { stoppedPurpose: 'duty', expectedTitle: 'Sharing your location' },
] as const)('stopping the $stoppedPurpose watch while the other runs', ({ stoppedPurpose, expectedTitle }) => {
  beforeEach(async () => {
    await startPositionWatch('duty', OPTIONS);
    await startPositionWatch('sos', OPTIONS);
    await stopPositionWatch(stoppedPurpose);
  });

  test('keeps the session', () => {
    expect(Location.stopBackgroundSession).not.toHaveBeenCalled();
  });

  test(`titles the notification "${expectedTitle}"`, () => {
    expect(getNotificationTitle()).toBe(expectedTitle);
  });
});

test('stops the session with the last watch', async () => {
  await startPositionWatch('duty', OPTIONS);

  await stopPositionWatch('duty');

  expect(Location.stopBackgroundSession).toHaveBeenCalledTimes(1);
});

test('disposes of a watch that a repeated start replaces', async () => {
  await startPositionWatch('duty', OPTIONS);

  await startPositionWatch('duty', OPTIONS);

  expect(getFirstWatch().dispose).toHaveBeenCalledTimes(1);
});

test('starts no session for a watch that is stopped while starting', async () => {
  await Promise.all([startPositionWatch('duty', OPTIONS), stopPositionWatch('duty')]);

  expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

test('starts a session only after the previous one has stopped', async () => {
  jest.mocked(Location.getBackgroundSessionStatus).mockReturnValue({ state: 'PENDING' });
  const startPromise = startPositionWatch('duty', OPTIONS);
  await jest.advanceTimersByTimeAsync(200);
  expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();

  jest.mocked(Location.getBackgroundSessionStatus).mockReturnValue({ state: 'NOT_RUNNING' });
  await jest.advanceTimersByTimeAsync(100);
  await startPromise;

  expect(Location.ensureBackgroundSessionStarted).toHaveBeenCalledTimes(1);
});

test('starts a session after a start was rejected', async () => {
  jest.mocked(Location.ensureBackgroundSessionStarted).mockRejectedValueOnce(new Error('app is in the background'));
  await expect(startPositionWatch('duty', OPTIONS)).rejects.toThrow('app is in the background');

  await expect(startPositionWatch('duty', OPTIONS)).resolves.toBeUndefined();
});

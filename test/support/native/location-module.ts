import { stopPositionWatch } from '@campus-ride/client/device/android-position-watch';
import { Location } from 'expo-location/next';

/** Puts the mock of `expo-location/next` in the state of a phone that has location on and no watch running. */
export async function resetLocationModule() {
  jest.mocked(Location.getForegroundPermissions).mockResolvedValue({ granted: true });
  jest.mocked(Location.hasLocationServicesEnabled).mockReturnValue(true);
  jest.mocked(Location.getBackgroundSessionStatus).mockReturnValue({ state: 'NOT_RUNNING' });
  jest
    .mocked(Location.watchPosition)
    .mockImplementation(() => ({ withInterval: jest.fn().mockReturnThis(), restart: jest.fn(), dispose: jest.fn() }));
  await Promise.all([stopPositionWatch('sos'), stopPositionWatch('duty')]);
  jest.clearAllMocks();
}

export function getFirstWatch() {
  return jest.mocked(Location.watchPosition).mock.results[0].value;
}

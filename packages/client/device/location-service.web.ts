import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { LocationService, PermissionStatus, Unsubscribe } from '../device-types/device-services';
import { convertToCoordinates } from './convert-to-coordinates';

// The timeout starts once the user has answered the permission prompt.
const CACHED_POSITION_TIMEOUT_MS = 500;

function readCachedPosition(maxAgeMs = Infinity): Promise<GeolocationPosition | GeolocationPositionError> {
  const options = { maximumAge: maxAgeMs, timeout: CACHED_POSITION_TIMEOUT_MS };
  return new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve, options));
}

export function createLocationService(): LocationService {
  // Safari's Permissions API still reports `prompt` after the user has answered.
  let promptResult: PermissionStatus = 'undetermined';

  async function getPermission(): Promise<PermissionStatus> {
    if (!('permissions' in navigator)) return promptResult;
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? promptResult : state;
  }

  return {
    getPermission,
    async requestPermission(): Promise<PermissionStatus> {
      const result = await readCachedPosition();
      promptResult = 'code' in result && result.code === result.PERMISSION_DENIED ? 'denied' : 'granted';
      return promptResult;
    },
    isDeviceLocationOn: () => true,
    requestDeviceLocation: () => Promise.resolve(),
    async getLastKnownPosition(maxAgeMs): Promise<Coordinates | null> {
      if ((await getPermission()) !== 'granted') return null;
      const result = await readCachedPosition(maxAgeMs);
      return 'coords' in result ? convertToCoordinates(result) : null;
    },
    watchPosition(listener): Promise<Unsubscribe> {
      function handlePosition(position: GeolocationPosition): void {
        const coordinates = convertToCoordinates(position);
        if (coordinates) listener(coordinates);
      }

      const watchId = navigator.geolocation.watchPosition(handlePosition, null, { enableHighAccuracy: true });
      return Promise.resolve(() => navigator.geolocation.clearWatch(watchId));
    },
  };
}

import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import * as Location from 'expo-location';
import type { LocationService } from './device-services';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false };

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export function createLocationService(): LocationService {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    async getLastKnownPosition(maxAgeMs): Promise<Coordinates | null> {
      const { granted } = await Location.getForegroundPermissionsAsync();
      const location = granted ? await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }) : null;
      return location && toCoordinates(location);
    },
    async watchPosition(listener) {
      const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
        listener(toCoordinates(location)),
      );
      return () => subscription.remove();
    },
  };
}

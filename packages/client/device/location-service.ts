import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import { Linking, Platform } from 'react-native';
import type { LocationService, PermissionStatus } from '../device-types/device-services';
import { convertToCoordinates } from './convert-to-coordinates';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false };

export function createLocationService(): LocationService {
  let wasPromptRefused = false;

  return {
    async getPermission(): Promise<PermissionStatus> {
      const { granted, canAskAgain, status } = await Location.getForegroundPermissionsAsync();
      // Android reports an expired "Only this time" as denied, so only a refusal since launch counts.
      return !granted && canAskAgain && !wasPromptRefused ? 'undetermined' : status;
    },
    async requestPermission(): Promise<PermissionStatus> {
      // Set first, because closing the prompt returns the app to the foreground, which reads the permission again.
      wasPromptRefused = true;
      const { granted, status } = await Location.requestForegroundPermissionsAsync();
      wasPromptRefused = !granted;
      return status;
    },
    isDeviceLocationOn: () => NextLocation.hasLocationServicesEnabled(),
    async requestDeviceLocation(): Promise<void> {
      if (Platform.OS === 'android') await NextLocation.enableLocationServices();
      else await Linking.openSettings();
    },
    async getLastKnownPosition(maxAgeMs): Promise<Coordinates | null> {
      const { granted } = await Location.getForegroundPermissionsAsync();
      const location = granted ? await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }) : null;
      return location && convertToCoordinates(location);
    },
    async watchPosition(listener) {
      const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
        const coordinates = convertToCoordinates(location);
        if (coordinates) listener(coordinates);
      });
      return () => subscription.remove();
    },
  };
}

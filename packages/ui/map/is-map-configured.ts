import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Mounting the map in an Android build without a Google Maps key crashes the app, which no error boundary can catch. */
export function isMapConfigured(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}

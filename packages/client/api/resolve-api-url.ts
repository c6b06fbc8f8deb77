import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getBundlerHostname(): string | undefined {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
}

/** `configuredUrl` is EXPO_PUBLIC_API_URL. The web apps default to the origin that served them. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  const apiUrl = configuredUrl?.trim().replace(/\/+$/, '');
  if (!apiUrl) {
    if (Platform.OS === 'web') return window.location.origin;
    throw new Error('EXPO_PUBLIC_API_URL must be set for iOS and Android, for example https://rides.example.edu.gh');
  }

  // In development, localhost means the computer that runs the bundler, not the phone.
  const bundlerHostname = __DEV__ ? getBundlerHostname() : undefined;
  return bundlerHostname ? apiUrl.replace('//localhost', `//${bundlerHostname}`) : apiUrl;
}

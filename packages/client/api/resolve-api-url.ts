import { Platform } from 'react-native';

/** `configuredUrl` is EXPO_PUBLIC_API_URL. The web apps default to the origin that served them. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  const apiUrl = configuredUrl?.trim().replace(/\/+$/, '');
  if (apiUrl) return apiUrl;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error(
    'EXPO_PUBLIC_API_URL must be set for iOS and Android builds, for example https://rides.example.edu.gh',
  );
}

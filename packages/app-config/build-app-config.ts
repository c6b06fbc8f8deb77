import { APP_VERSION } from '@campus-ride/domain/api/app-version';
import type { ExpoConfig } from 'expo/config';
import { buildPrivacyManifest } from './build-privacy-manifest.ts';
import { withBackgroundExecution } from './with-background-execution.ts';
import { withHttpTimeouts } from './with-http-timeouts.ts';

type Plugins = NonNullable<ExpoConfig['plugins']>;

interface AppDefinition {
  name: string;
  slug: string;
  /** The deep link scheme. */
  scheme: string;
  /** The iOS bundle identifier and the Android package. */
  identifier: string;
  iconBackgroundColor: string;
  /** The path at which the server serves the web app. */
  webBaseUrl?: string;
  microphonePermissionText: string;
  locationPermissionText: string;
  /** Apple's names for the data that only this app collects. */
  extraPrivacyDataTypes?: string[];
  /** Paths of the sounds that the app's notification channels name. Android allows no hyphen in a file name. */
  notificationSounds?: string[];
  extraPlugins: Plugins;
}

type Environment = Record<string, string | undefined>;

const PRIMARY_COLOR = '#0B6B43';

// Libraries and Expo's template declare these, but neither app uses them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// The plugin adds a default text for each permission that is not set to false.
const UNUSED_LOCATION_PERMISSIONS = {
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
  locationFullAccuracyPermission: false,
  motionUsagePermission: false,
};

function listPlugins(app: AppDefinition, environment: Environment): Plugins {
  const webRtcOptions = {
    microphonePermission: app.microphonePermissionText,
    // App Store validation requires this text because the WebRTC framework links the camera API.
    cameraPermission: 'Calls are voice only. This app never turns on your camera.',
  };
  const locationOptions = {
    ...UNUSED_LOCATION_PERMISSIONS,
    locationWhenInUsePermission: app.locationPermissionText,
    isIosBackgroundLocationEnabled: true,
    isAndroidForegroundServiceEnabled: true,
    androidForegroundServiceIcon: './assets/notification-icon.png',
  };
  const notificationOptions = {
    icon: './assets/notification-icon.png',
    color: PRIMARY_COLOR,
    defaultChannel: 'updates',
    // The plugin copies sounds into both native projects, where react-native-incall-manager finds this one by name.
    sounds: ['../../packages/app-config/incallmanager_ringback.mp3', ...(app.notificationSounds ?? [])],
  };
  // The plugin uploads source maps, and fails the build without SENTRY_ORG, SENTRY_PROJECT and this token.
  const sentryPlugins = environment.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

  return [
    // A route in a separate chunk could not open offline on the web, and SOS must.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    ['expo-location', locationOptions],
    ['expo-notifications', notificationOptions],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/foreground-icon.png', imageWidth: 288, backgroundColor: app.iconBackgroundColor },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    ['@config-plugins/react-native-webrtc', webRtcOptions],
    ...sentryPlugins,
    ...app.extraPlugins,
  ];
}

/** Without the URL, a release build crashes at launch. Both platforms block plain HTTP in one. */
function assertReleaseApiUrl({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl = '' }: Environment): void {
  if (profile === undefined || profile === 'development' || apiUrl.trim().startsWith('https://')) return;
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL for the ${profile} profile, received "${apiUrl}"`);
}

function buildUpdatesConfig(projectId: string | undefined): ExpoConfig['updates'] {
  if (projectId === undefined) return { enabled: false };
  // A bundle is megabytes of a student's data, so it downloads unasked on Wi-Fi only. A launch never waits for it.
  return { url: `https://u.expo.dev/${projectId}`, checkAutomatically: 'WIFI_ONLY', fallbackToCacheTimeout: 0 };
}

export function buildAppConfig(app: AppDefinition, environment: Environment): ExpoConfig {
  assertReleaseApiUrl(environment);
  // The developer's shell sets the first variable, and EAS sets the second on its build machines.
  const projectId = environment.EAS_PROJECT_ID ?? environment.EAS_BUILD_PROJECT_ID;

  const config: ExpoConfig = {
    name: app.name,
    slug: app.slug,
    scheme: app.scheme,
    version: APP_VERSION,
    // An over-the-air update reaches only the builds whose native code it was made for.
    runtimeVersion: { policy: 'fingerprint' },
    updates: buildUpdatesConfig(projectId),
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: app.identifier,
      // Apple assigns the app's own address when its store listing is created.
      appStoreUrl: environment.APP_STORE_URL ?? 'https://apps.apple.com',
      privacyManifests: buildPrivacyManifest(app.extraPrivacyDataTypes ?? []),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The development server uses plain HTTP.
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: app.identifier,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${app.identifier}`,
      // The cache holds rides and the trusted contact.
      allowBackup: false,
      permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.FOREGROUND_SERVICE_DATA_SYNC'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: environment.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/foreground-icon.png',
        monochromeImage: './assets/foreground-icon.png',
        backgroundColor: app.iconBackgroundColor,
      },
    },
    web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-GH', themeColor: PRIMARY_COLOR },
    experiments: { baseUrl: app.webBaseUrl },
    plugins: listPlugins(app, environment),
    extra: {
      eas: { projectId },
      // react-native-maps crashes on Android when it mounts without a key.
      hasGoogleMapsApiKey: Boolean(environment.GOOGLE_MAPS_API_KEY),
    },
  };
  return withHttpTimeouts(withBackgroundExecution(config));
}

import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { buildAppConfig } from './build-app-config.ts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const permissionSchema = z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) });

const introspectionSchema = z.object({
  ios: z.object({ bundleIdentifier: z.string() }),
  android: z.object({ package: z.string() }),
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
      android: z.object({
        manifest: z.object({ manifest: z.looseObject({ 'uses-permission': z.array(permissionSchema) }) }),
      }),
    }),
  }),
});

/** Runs every config plugin, as a native build would, and returns the resulting Info.plist and Android manifest. */
function introspectApp(appName: string) {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(import.meta.dirname, '../../apps', appName),
    env: { ...process.env, GOOGLE_MAPS_API_KEY: 'test-maps-key' },
    encoding: 'utf8',
  });
  const { ios, android, _internal } = introspectionSchema.parse(JSON.parse(output));
  const { infoPlist } = _internal.modResults.ios;
  const { manifest } = _internal.modResults.android.manifest;

  return {
    identifiers: [ios.bundleIdentifier, android.package],
    infoPlist,
    iosPermissions: Object.keys(infoPlist).filter((key) => key.includes('UsageDescription')),
    manifestJson: JSON.stringify(manifest),
    androidPermissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  };
}

const SHARED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // expo-dev-client removes this one from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
];

const SHARED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

describe.each([
  {
    appName: 'rider',
    identifier: 'app.campusride.rider',
    scheme: 'campusride',
    iosPermissions: [...SHARED_IOS_PERMISSIONS, 'NSContactsUsageDescription'],
    androidPermissions: [...SHARED_ANDROID_PERMISSIONS, 'READ_CONTACTS'],
  },
  {
    appName: 'driver',
    identifier: 'app.campusride.driver',
    scheme: 'campusridedriver',
    iosPermissions: SHARED_IOS_PERMISSIONS,
    androidPermissions: SHARED_ANDROID_PERMISSIONS,
  },
])('$appName app', (expected) => {
  const config = introspectApp(expected.appName);

  test('has its store identifier on both platforms', () => {
    expect(config.identifiers).toEqual([expected.identifier, expected.identifier]);
  });

  test('registers its deep link scheme on iOS', () => {
    expect(config.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: [expected.scheme, expected.identifier],
    });
  });

  test('registers its deep link scheme on Android', () => {
    expect(config.manifestJson).toContain(`"android:scheme":"${expected.scheme}"`);
  });

  test('declares only the expected iOS permissions', () => {
    expect(config.iosPermissions.toSorted()).toEqual(expected.iosPermissions.toSorted());
  });

  test('uses no default permission text', () => {
    expect(JSON.stringify(config.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('declares only the expected Android permissions', () => {
    expect(config.androidPermissions.toSorted()).toEqual(expected.androidPermissions.toSorted());
  });

  test('declares only the background modes that it uses', () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('declares the type of the SOS foreground service', () => {
    expect(config.manifestJson).toContain('RNBackgroundActionsTask","android:foregroundServiceType":"dataSync"');
  });

  test('allows plain HTTP on iOS only within the local network', () => {
    expect(config.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('passes the Google Maps key to Android', () => {
    expect(config.manifestJson).toContain(
      '"android:name":"com.google.android.geo.API_KEY","android:value":"test-maps-key"',
    );
  });
});

describe('on an EAS build machine', () => {
  const app = {
    name: 'Test',
    slug: 'test',
    scheme: 'test',
    identifier: 'app.test',
    iconBackgroundColor: '#000000',
    microphonePermissionText: 'Microphone',
    locationPermissionText: 'Location',
    extraPlugins: [],
  };

  test.each([undefined, 'http://rides.example'])('refuses a production build with the API URL %s', (apiUrl) => {
    const environment = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: apiUrl };

    expect(() => buildAppConfig(app, environment)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  });

  test.each([
    ['production', 'https://rides.example'],
    ['development', undefined],
  ])('accepts a %s build with the API URL %s', (profile, apiUrl) => {
    expect(() => buildAppConfig(app, { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl })).not.toThrow();
  });

  test('fetches updates from its EAS project', () => {
    expect(buildAppConfig(app, { EAS_BUILD_PROJECT_ID: 'project-id' }).updates?.url).toBe(
      'https://u.expo.dev/project-id',
    );
  });

  test('embeds the project id that push tokens need', () => {
    expect(buildAppConfig(app, { EAS_BUILD_PROJECT_ID: 'project-id' }).extra?.eas).toEqual({ projectId: 'project-id' });
  });
});

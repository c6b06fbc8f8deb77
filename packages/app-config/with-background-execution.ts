import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** react-native-background-actions declares its service without the type that Android 14 requires. */
function withAndroidServiceType(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    const service = { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } };
    application.service = [...otherServices, service];
    return manifestConfig;
  });
}

/** `audio` keeps a call connected while the screen is locked. expo-task-manager's plugin adds an unneeded `fetch`. */
function withIosBackgroundModes(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
    return plistConfig;
  });
}

/** Declares what an open SOS, a call and a driver's duty need in order to continue on a locked phone. */
export function withBackgroundExecution(config: ExpoConfig): ExpoConfig {
  return withIosBackgroundModes(withAndroidServiceType(config));
}

import Constants from 'expo-constants';
import * as Updates from 'expo-updates';
import { Linking, Platform } from 'react-native';
import type { AppUpdater } from '../device-types/device-services';

function getStoreUrl(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;
  if (storeUrl === undefined) throw new Error(`the app config has no store URL for ${Platform.OS}`);
  return storeUrl;
}

async function installUpdate(): Promise<void> {
  const hasNewerBundle = Updates.isEnabled && (await Updates.checkForUpdateAsync()).isAvailable;
  if (!hasNewerBundle) return Linking.openURL(getStoreUrl());

  await Updates.fetchUpdateAsync();
  return Updates.reloadAsync();
}

export function createAppUpdater(): AppUpdater {
  return { bundleId: Updates.updateId ?? 'embedded', installUpdate };
}

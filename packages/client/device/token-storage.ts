import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../device-types/device-services';

// The driver's background location task reads the token while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(namespace: string): TokenStorage {
  const tokenKey = `${namespace}.sessionToken`;

  return {
    readToken: () => SecureStore.getItem(tokenKey, STORE_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(tokenKey, token, STORE_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(tokenKey, STORE_OPTIONS),
  };
}

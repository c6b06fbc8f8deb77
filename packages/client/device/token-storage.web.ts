import type { TokenStorage } from '../device-types/device-services';

export function createTokenStorage(namespace: string): TokenStorage {
  const tokenKey = `${namespace}.sessionToken`;

  return {
    readToken: () => localStorage.getItem(tokenKey),
    writeToken: (token) => localStorage.setItem(tokenKey, token),
    deleteToken: () => localStorage.removeItem(tokenKey),
  };
}

import type { KeyValueCache } from '../device-types/device-services';

export function createKeyValueCache(namespace: string): KeyValueCache {
  const keyPrefix = `${namespace}.cache.`;

  function listKeys(): string[] {
    return Object.keys(localStorage)
      .filter((storageKey) => storageKey.startsWith(keyPrefix))
      .map((storageKey) => storageKey.slice(keyPrefix.length));
  }

  return {
    readAll: () => Object.fromEntries(listKeys().map((key) => [key, localStorage.getItem(keyPrefix + key) ?? ''])),
    write: (key, value) => localStorage.setItem(keyPrefix + key, value),
    delete: (key) => localStorage.removeItem(keyPrefix + key),
    clear: () => listKeys().forEach((key) => localStorage.removeItem(keyPrefix + key)),
  };
}

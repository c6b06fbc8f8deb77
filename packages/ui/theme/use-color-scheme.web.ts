import { useSyncExternalStore } from 'react';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<() => void>();

let isDark = darkSchemeQuery.matches;
darkSchemeQuery.addEventListener('change', (event) => {
  isDark = event.matches;
  listeners.forEach((listener) => listener());
});

function watchColorScheme(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** React Native Web's hook reads `matches` on every render, which makes Chromium drop a pending `change` event. */
export function useColorScheme(): 'light' | 'dark' {
  return useSyncExternalStore(watchColorScheme, () => (isDark ? 'dark' : 'light'));
}

import { create } from 'zustand';
import { queryClient } from './query-client';

const STORAGE_KEY = 'console.sessionToken';

export const useSessionToken = create<string | null>(() => localStorage.getItem(STORAGE_KEY));

function loadSessionToken(): void {
  useSessionToken.setState(localStorage.getItem(STORAGE_KEY));
  queryClient.clear();
}

/** Pass null to sign out. Either way, the cached data is erased. */
export function saveSessionToken(token: string | null): void {
  if (token === null) localStorage.removeItem(STORAGE_KEY);
  else localStorage.setItem(STORAGE_KEY, token);
  loadSessionToken();
}

// Follows a sign-in or sign-out in another tab.
addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) loadSessionToken();
});

import { useSyncExternalStore } from 'react';
import { useAppRuntime } from '../runtime/app-runtime-context';

/** Null while signed out. */
export function useSessionToken(): string | null {
  const { session } = useAppRuntime();
  return useSyncExternalStore(session.watchToken, session.getToken);
}

import { useSyncExternalStore } from 'react';
import { useAppRuntime } from '../runtime/app-runtime-context';
import type { ConnectionStatus } from './connection-monitor';

export function useConnectionStatus(): ConnectionStatus {
  const { connection } = useAppRuntime();
  return useSyncExternalStore(connection.watchStatus, connection.getStatus);
}

/** While false, server data on screen may be stale, so an ETA or a live status must not be shown as current. */
export function useIsConnected(): boolean {
  return useConnectionStatus() === 'connected';
}

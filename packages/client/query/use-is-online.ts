import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device-types/device-services';

function watchOnlineStatus(listener: () => void): Unsubscribe {
  return onlineManager.subscribe(listener);
}

/** Whether the device reports a connection. A phone with no data left still reports one. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(watchOnlineStatus, () => onlineManager.isOnline());
}

import { useConnectionStatus } from './use-connection-status';

/** Whether a request is worth attempting. It is in the `noData` status, since any request may be the first to pass. */
export function useIsOnline(): boolean {
  return useConnectionStatus() !== 'offline';
}

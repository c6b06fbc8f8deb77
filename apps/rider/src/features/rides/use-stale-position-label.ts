import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { useSyncExternalStore } from 'react';

const STALE_POSITION_AGE_MS = 30 * SECOND_MS;

function watchSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, SECOND_MS);
  return () => clearInterval(intervalId);
}

function formatPositionAge(ageMs: number): string | null {
  if (ageMs < STALE_POSITION_AGE_MS) return null;
  if (ageMs < MINUTE_MS) return `Last seen ${Math.floor(ageMs / SECOND_MS)} s ago`;
  return `Last seen ${Math.floor(ageMs / MINUTE_MS)} min ago`;
}

/** Null while the position is recent. The caller re-renders only when the label changes. */
export function useStalePositionLabel(reportedAt: string | undefined): string | null {
  const { serverClock } = useAppRuntime();
  return useSyncExternalStore(watchSeconds, () =>
    reportedAt === undefined ? null : formatPositionAge(serverClock.now().getTime() - Date.parse(reportedAt)),
  );
}

import { useServerTimeSelector } from '@campus-ride/client/time/use-server-time-selector';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';

const STALE_POSITION_AGE_MS = 30 * SECOND_MS;

function formatPositionAge(ageMs: number): string | null {
  if (ageMs < STALE_POSITION_AGE_MS) return null;
  if (ageMs < MINUTE_MS) return `Last seen ${Math.floor(ageMs / SECOND_MS)} s ago`;
  return `Last seen ${Math.floor(ageMs / MINUTE_MS)} min ago`;
}

/** Null while the position is recent. The caller re-renders only when the label changes. */
export function useStalePositionLabel(reportedAt: string | undefined): string | null {
  return useServerTimeSelector((now) =>
    reportedAt === undefined ? null : formatPositionAge(now.getTime() - Date.parse(reportedAt)),
  );
}

import type { ReactElement } from 'react';
import { convertToServerTime } from '../api/server-clock';
import { useIsStale, type PolledQuery } from '../api/use-is-stale';
import { ErrorAlert } from './error-alert';
import { formatTimestamp } from './format-timestamp';

/** A page's poll can fail while the shell's succeeds, so the connection banner does not replace this. */
export function StaleNotice({ query }: { query: PolledQuery }): ReactElement | null {
  if (!useIsStale(query)) return null;
  return (
    <ErrorAlert message={`Not live. Last updated: ${formatTimestamp(convertToServerTime(query.dataUpdatedAt))}.`} />
  );
}

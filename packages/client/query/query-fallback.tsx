import { ErrorState } from '@campus-ride/ui/components/states/error-state';
import { OfflineState } from '@campus-ride/ui/components/states/offline-state';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../errors/get-error-message';

interface QueryFallbackProps {
  query: { isPaused: boolean; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
  return skeleton;
}

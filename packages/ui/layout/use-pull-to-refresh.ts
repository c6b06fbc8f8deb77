import { useEffect, useState } from 'react';

// A refetch that starts offline stays pending until the connection returns.
const INDICATOR_TIMEOUT_MS = 4000;

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or `RefreshControl`. The indicator follows the gesture only, never a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!isRefreshing) return;
    const timeoutId = setTimeout(() => setIsRefreshing(false), INDICATOR_TIMEOUT_MS);
    return (): void => clearTimeout(timeoutId);
  }, [isRefreshing]);

  function handleRefresh(): void {
    if (!refresh) return;
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}

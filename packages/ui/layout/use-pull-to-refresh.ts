import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or `RefreshControl`. The indicator follows the gesture only, never a background refetch. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    if (!refresh) return;
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}

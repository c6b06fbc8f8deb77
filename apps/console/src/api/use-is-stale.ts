import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect, useState } from 'react';

const MAX_DATA_AGE_MS = 10 * SECOND_MS;

export interface PolledQuery {
  isError: boolean;
  dataUpdatedAt: number;
}

/** Data also ages without an error: while a request is pending, and while a hidden tab pauses its polling. */
export function useIsStale({ isError, dataUpdatedAt }: PolledQuery): boolean {
  const [staleDataUpdatedAt, setStaleDataUpdatedAt] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setStaleDataUpdatedAt(dataUpdatedAt), dataUpdatedAt + MAX_DATA_AGE_MS - Date.now());
    return (): void => clearTimeout(timer);
  }, [dataUpdatedAt]);

  return isError || staleDataUpdatedAt === dataUpdatedAt;
}

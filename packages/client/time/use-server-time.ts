import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect, useState } from 'react';
import { useAppRuntime } from '../runtime/app-runtime-context';

/** The server's current time, whatever the device's clock says. Re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs = SECOND_MS): Date {
  const { serverClock } = useAppRuntime();
  const [now, setNow] = useState(() => serverClock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(serverClock.now());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = serverClock.watchOffset(updateNow);
    return (): void => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [serverClock, intervalMs]);

  return now;
}

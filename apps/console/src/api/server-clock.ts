import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

let offsetMs = 0;

export function synchronizeClock(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

export function getServerTime(): Date {
  return new Date(Date.now() + offsetMs);
}

/** The server's time, which renders the component again every second. */
export function useServerTime(): Date {
  const [now, setNow] = useState(getServerTime);
  useInterval(() => setNow(getServerTime()), SECOND_MS, { autoInvoke: true });
  return now;
}

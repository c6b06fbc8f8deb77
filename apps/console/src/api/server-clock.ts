import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

let offsetMs = 0;

export function synchronizeClock(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
}

export function convertToServerTime(deviceTimeMs: number): Date {
  return new Date(deviceTimeMs + offsetMs);
}

export function getServerTime(): Date {
  return convertToServerTime(Date.now());
}

/** The server's time, which renders the component again every second. */
export function useServerTime(): Date {
  const [now, setNow] = useState(getServerTime);
  useInterval(() => setNow(getServerTime()), SECOND_MS, { autoInvoke: true });
  return now;
}

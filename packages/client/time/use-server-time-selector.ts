import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device-types/device-services';
import { useAppRuntime } from '../runtime/app-runtime-context';

const TICK_INTERVAL_MS = 250;

function watchTicks(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Derives a value from the server's current time. Re-renders the caller only when that value changes. */
export function useServerTimeSelector<Value extends string | number | null>(selectValue: (now: Date) => Value): Value {
  const { serverClock } = useAppRuntime();
  return useSyncExternalStore(watchTicks, () => selectValue(serverClock.now()));
}

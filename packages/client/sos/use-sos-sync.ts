import { useEffect } from 'react';
import type { Unsubscribe } from '../device-types/device-services';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { startSosMonitor } from './sos-monitor';

let stopCurrentMonitor: Unsubscribe | undefined;

function replaceSosMonitor(runtime: AppRuntime): void {
  stopCurrentMonitor?.();
  stopCurrentMonitor = startSosMonitor(runtime);
}

/** Mount it once. The monitor outlives the component, because Android unmounts React when the app is swiped away. */
export function useSosSync(): void {
  const runtime = useAppRuntime();
  useEffect(() => replaceSosMonitor(runtime), [runtime]);
}

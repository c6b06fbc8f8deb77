import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { createContext, use } from 'react';
import type { DriverServices } from '../device/driver-services';
import { ActionQueue } from './action-queue';
import { OfferMonitor } from './offer-monitor';
import { PositionReporter } from './position-reporter';

/** The driver app's addition to `AppRuntime`. It also works outside React, which Android can unmount. */
interface DriverRuntime {
  actionQueue: ActionQueue;
  positionReporter: PositionReporter;
  offerMonitor: OfferMonitor;
}

export function createDriverRuntime(
  appRuntime: AppRuntime,
  { locationTracker, offerAlert }: DriverServices,
): DriverRuntime {
  const actionQueue = new ActionQueue(appRuntime);
  const positionReporter = new PositionReporter(appRuntime, locationTracker, actionQueue);
  const offerMonitor = new OfferMonitor(appRuntime, offerAlert);
  // Android suspends timers in the background, so each reading also checks whether the offer has expired.
  positionReporter.store.subscribe(() => offerMonitor.updateAlert());
  appRuntime.outboxes.add(async () => {
    await actionQueue.flushActions();
    return actionQueue.isEmpty();
  });
  return { actionQueue, positionReporter, offerMonitor };
}

export const DriverRuntimeContext = createContext<DriverRuntime | null>(null);

export function useDriverRuntime(): DriverRuntime {
  const runtime = use(DriverRuntimeContext);
  if (!runtime) throw new Error('useDriverRuntime must be called inside DriverRuntimeContext');
  return runtime;
}

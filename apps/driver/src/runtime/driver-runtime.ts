import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { createContext, use } from 'react';
import type { DriverServices, OfferAlert } from '../device/driver-services';
import { ActionQueue } from './action-queue';
import { PositionReporter } from './position-reporter';

/** The driver app's addition to `AppRuntime`. It also works outside React, in the background location task. */
interface DriverRuntime {
  actionQueue: ActionQueue;
  positionReporter: PositionReporter;
  offerAlert: OfferAlert;
}

export function createDriverRuntime(
  appRuntime: AppRuntime,
  { locationTracker, offerAlert }: DriverServices,
): DriverRuntime {
  const actionQueue = new ActionQueue(appRuntime);
  return { actionQueue, positionReporter: new PositionReporter(appRuntime, locationTracker, actionQueue), offerAlert };
}

export const DriverRuntimeContext = createContext<DriverRuntime | null>(null);

export function useDriverRuntime(): DriverRuntime {
  const runtime = use(DriverRuntimeContext);
  if (!runtime) throw new Error('useDriverRuntime must be called inside DriverRuntimeContext');
  return runtime;
}

import { StartCallContext } from '@campus-ride/client/calls/use-start-call';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { DriverStateContext } from '@campus-ride/driver/src/features/driver-state/use-driver-state';
import { createDriverRuntime, DriverRuntimeContext } from '@campus-ride/driver/src/runtime/driver-runtime';
import { createElement, useState, type ReactElement, type ReactNode } from 'react';
import { IDLE_DRIVER_STATE } from '../driver-views.ts';
import { createFakeDriverDevice } from './fake-driver-device';
import { renderSignedIn, type SignedInOptions } from './render-signed-in';

function DriverProviders({ state, children }: { state: DriverState; children?: ReactNode }) {
  const appRuntime = useAppRuntime();
  const [driverRuntime] = useState(() => createDriverRuntime(appRuntime, createFakeDriverDevice()));

  return createElement(
    DriverRuntimeContext,
    { value: driverRuntime },
    createElement(
      DriverStateContext,
      { value: state },
      createElement(StartCallContext, { value: jest.fn() }, children),
    ),
  );
}

/** `renderSignedIn` for a component of the driver app. Without `changes`, the driver is on duty and idle. */
export function renderWithDriverState(
  element: ReactElement,
  changes?: Partial<DriverState>,
  options?: SignedInOptions,
) {
  return renderSignedIn(
    createElement(DriverProviders, { state: { ...IDLE_DRIVER_STATE, ...changes } }, element),
    options,
  );
}

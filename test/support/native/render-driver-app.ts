import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { createDriverRuntime, DriverRuntimeContext } from '@campus-ride/driver/src/runtime/driver-runtime';
import { startDriverSocket } from '@campus-ride/driver/src/runtime/start-driver-socket';
import { fireEvent, screen } from '@testing-library/react-native';
import { createElement, useEffect, useState, type ReactNode } from 'react';
import type { TestApp } from '../create-test-app';
import { waitUntilAppIdle } from './app-activity';
import { addExitHandler } from './app-process';
import { createFakeDriverDevice } from './fake-driver-device';
import { renderApp, type RenderAppOptions } from './render-app';

/** Returns the fake device, with the driver's location tracker and offer alert. */
export async function renderDriverApp(app: TestApp, options: RenderAppOptions = {}) {
  const device = createFakeDriverDevice(options.device);

  function Providers({ children }: { children: ReactNode }) {
    const appRuntime = useAppRuntime();
    const [driverRuntime] = useState(() => createDriverRuntime(appRuntime, device));
    useEffect(
      () => addExitHandler(startDriverSocket(appRuntime, driverRuntime.positionReporter)),
      [appRuntime, driverRuntime],
    );
    return createElement(DriverRuntimeContext, { value: driverRuntime }, children);
  }

  await renderApp({ routeDirectory: 'apps/driver/src/app', Providers }, app, { ...options, device });
  return device;
}

/** Confirms a slide control through its screen-reader action. */
export async function confirmSlider(name: string) {
  await fireEvent(await screen.findByRole('button', { name, busy: false }), 'accessibilityAction');
  await waitUntilAppIdle();
}

import { AppProviders } from '@campus-ride/client/runtime/app-providers';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { LocationTracker } from '../device/driver-services';
import { createOfferAlert } from '../device/offer-alert';
import { createDriverRuntime, DriverRuntimeContext } from './driver-runtime';
import { startDriverSocket } from './start-driver-socket';

/** An entry point calls this as it loads, so that the background location task is defined before React mounts. */
export function startApp(appRuntime: AppRuntime, locationTracker: LocationTracker): void {
  const offerAlert = createOfferAlert(appRuntime.services);
  const driverRuntime = createDriverRuntime(appRuntime, { locationTracker, offerAlert });
  startDriverSocket(appRuntime, driverRuntime.positionReporter);
  const routeContext = require.context('../app');

  function DriverApp(): ReactElement {
    return (
      <AppProviders runtime={appRuntime}>
        <DriverRuntimeContext value={driverRuntime}>
          <ExpoRoot context={routeContext} />
        </DriverRuntimeContext>
      </AppProviders>
    );
  }

  registerRootComponent(DriverApp);
}

import { RootNavigator } from '@campus-ride/client/navigation/root-navigator';
import { AppProviders } from '@campus-ride/client/runtime/app-providers';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Fragment, Profiler, type ComponentType, type ReactNode } from 'react';
import type { TestApp } from '../create-test-app.ts';
import { recordAppActivity, waitUntilAppIdle } from './app-activity';
import { endAppProcess } from './app-process';
import { createFakeDevice, type FakeDevice } from './fake-device';

export interface RenderAppOptions {
  /** The signed-in user. Without one, the app starts with the token that `device` already holds, if any. */
  user?: { sessionToken: string };
  path?: string;
  device?: FakeDevice;
}

interface AppDefinition {
  routeDirectory: string;
  /** Providers that the app's entry point mounts inside `AppProviders`. */
  Providers?: ComponentType<{ children: ReactNode }>;
}

/** Renders an app's real routes, with the root layout's device services replaced by fakes, until it is idle. */
export async function renderApp(
  { routeDirectory, Providers = Fragment }: AppDefinition,
  app: Pick<TestApp, 'url'>,
  { user, path = '/', device = createFakeDevice() }: RenderAppOptions = {},
) {
  await endAppProcess();
  if (user) device.tokenStorage.writeToken(user.sessionToken);
  const runtime = createAppRuntime({ apiUrl: app.url, services: device });
  const routeContext = getMockContext({ appDir: routeDirectory, overrides: { _layout: RootNavigator } });

  // expo-router's `renderRouter` would replace the fake timers with ones that never advance.
  await render(
    <AppProviders runtime={runtime}>
      <Providers>
        <Profiler id="app" onRender={recordAppActivity}>
          <ExpoRoot context={routeContext} location={path} />
        </Profiler>
      </Providers>
    </AppProviders>,
  );
  await waitUntilAppIdle();
  return device;
}

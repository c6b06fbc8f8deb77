import { CampusContext } from '@campus-ride/client/campuses/use-campus';
import { ProfileContext, type NamedProfile } from '@campus-ride/client/profile/use-profile';
import { UserSocketProvider } from '@campus-ride/client/realtime/user-socket';
import { AppProviders } from '@campus-ride/client/runtime/app-providers';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { ToastProvider } from '@campus-ride/ui/components/states/toast';
import { render } from '@testing-library/react-native';
import { createElement, type ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { VIEW_CAMPUS, VIEW_TIME } from '../booking-views.ts';
import { createFakeDevice } from './fake-device';

const PROFILE: NamedProfile = {
  id: 'user',
  name: 'Ama Owusu',
  email: 'ama@example.edu.gh',
  phone: '+233241234567',
  campusId: VIEW_CAMPUS.id,
  trustedContact: null,
};

export interface SignedInOptions {
  profile?: Partial<NamedProfile>;
  /** Any other query stays pending. */
  cachedQuery?: { queryKey: unknown[]; data: unknown };
}

/** Renders a component of a signed-in screen at `VIEW_TIME`, without a server or a router. Returns the fake device. */
export async function renderSignedIn(element: ReactElement, { profile, cachedQuery }: SignedInOptions = {}) {
  const device = createFakeDevice();
  device.network.setMode('unresponsive');
  const runtime = createAppRuntime({ apiUrl: 'http://localhost', services: device });
  runtime.serverClock.synchronize(VIEW_TIME.getTime());
  if (cachedQuery) runtime.queryClient.setQueryData(cachedQuery.queryKey, cachedQuery.data);

  const providers = [
    [AppProviders, { runtime }],
    [SafeAreaInsetsContext, { value: { top: 0, right: 0, bottom: 0, left: 0 } }],
    [ToastProvider, {}],
    [UserSocketProvider, {}],
    [ProfileContext, { value: { ...PROFILE, ...profile } }],
    [CampusContext, { value: VIEW_CAMPUS }],
  ];
  await render(providers.reduceRight((child, [Provider, props]) => createElement(Provider, props, child), element));
  return device;
}

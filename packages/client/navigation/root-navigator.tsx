import { UiProvider } from '@campus-ride/ui/layout/ui-provider';
import { useAppFonts } from '@campus-ride/ui/theme/use-app-fonts';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { UnreadableSosSheet } from '../app-update/unreadable-sos-sheet';
import { UpdateGate } from '../app-update/update-gate';
import { useServiceWorker } from '../app-update/use-service-worker';
import { useDeploymentQuery } from '../deployment/queries';
import { useRequestResolution } from '../idempotency/use-request-resolution';
import { useUnobservedFailureToast } from '../query/use-unobserved-failure-toast';
import { useStoredValue } from '../runtime/use-stored-value';
import { usePushUnregistration } from '../session/use-push-unregistration';
import { useSessionRevocation } from '../session/use-session-revocation';
import { useSessionToken } from '../session/use-session-token';
import { getCurrentStep, SIGN_IN_PROGRESS } from '../sign-in/sign-in-progress';
import { useSosSync } from '../sos/use-sos-sync';

// Expo requires this call at module scope. In a component it can come after the splash screen has hidden.
void SplashScreen.preventAutoHideAsync();

/** The root of both apps. It expects the routes `(signed-in)` and `sign-in/[step]`. */
export function RootNavigator(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isSignedIn = useSessionToken() !== null;
  const [signInProgress] = useStoredValue(SIGN_IN_PROGRESS);

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <UiProvider>
      <BackgroundSync />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === '(signed-in)' ? children : <UpdateGate>{children}</UpdateGate>
        }
      >
        <Stack.Protected
          guard={isSignedIn}
          redirectTo={{ name: 'sign-in/[step]', params: { step: getCurrentStep(signInProgress) } }}
        >
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn} redirectTo="(signed-in)">
          <Stack.Screen name="sign-in/[step]" dangerouslySingular />
        </Stack.Protected>
      </Stack>
      <UnreadableSosSheet />
    </UiProvider>
  );
}

/** Runs whichever screen is open, even a loading or error screen. As a component, it does not re-render the stack. */
function BackgroundSync(): null {
  useSosSync();
  // Loaded at launch, so that it is stored before a screen needs it offline.
  useDeploymentQuery();
  useServiceWorker();
  usePushUnregistration();
  useSessionRevocation();
  useRequestResolution();
  useUnobservedFailureToast();
  return null;
}

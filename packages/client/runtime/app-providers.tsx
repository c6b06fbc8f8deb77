import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { AppRuntime } from './app-runtime';
import { AppRuntimeContext } from './app-runtime-context';

/** Does not depend on the router, so an entry point may mount it inside the root layout or around `ExpoRoot`. */
export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }): ReactElement {
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </AppRuntimeContext>
  );
}

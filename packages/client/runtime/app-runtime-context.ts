import { createContext, use } from 'react';
import type { AppRuntime } from './app-runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime must be called inside AppProviders');
  return runtime;
}

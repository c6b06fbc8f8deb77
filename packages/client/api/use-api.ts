import { useAppRuntime } from '../runtime/app-runtime-context';
import type { ApiClient } from './api-client';

export function useApi(): ApiClient {
  return useAppRuntime().api;
}

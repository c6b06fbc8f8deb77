import type { ApiClient } from '../api/api-client';
import { useAppRuntime } from './app-runtime-context';

export function useApi(): ApiClient {
  return useAppRuntime().api;
}

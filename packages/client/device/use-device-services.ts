import { useAppRuntime } from '../runtime/app-runtime-context';
import type { DeviceServices } from './device-services';

export function useDeviceServices(): DeviceServices {
  return useAppRuntime().services;
}

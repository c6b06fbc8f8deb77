import type { DeviceServices } from '../device-types/device-services';
import { useAppRuntime } from '../runtime/app-runtime-context';

export function useDeviceServices(): DeviceServices {
  return useAppRuntime().services;
}

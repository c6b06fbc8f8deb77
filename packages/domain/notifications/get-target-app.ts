const DRIVER_TARGET_TYPES = ['drive', 'driverBalance', 'driverMessages', 'driverReport'];

export function getTargetApp({ type }: { type: string }): 'rider' | 'driver' {
  return DRIVER_TARGET_TYPES.includes(type) ? 'driver' : 'rider';
}

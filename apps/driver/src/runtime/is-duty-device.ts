import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';

/** True if this device reports the car's position and receives the driver's offers. */
export function isDutyDevice({ isOnDuty, isOnAnotherDevice }: DriverState): boolean {
  return isOnDuty && !isOnAnotherDevice;
}

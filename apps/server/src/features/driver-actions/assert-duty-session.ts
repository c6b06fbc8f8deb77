import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { isOnAnotherDevice } from '../drivers/duty-session.ts';

export function assertDutySession(driver: DriverRow, sessionId: string): void {
  if (isOnAnotherDevice(driver, sessionId)) {
    throw new ApiError('DUTY_ON_ANOTHER_DEVICE', `driver ${driver.userId} is on duty through another session`);
  }
}

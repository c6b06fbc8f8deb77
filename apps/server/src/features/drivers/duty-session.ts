import type { DriverRow } from '../../database/tables/drivers.ts';
import type { AuthenticatedUser } from '../auth/sessions.ts';

/** A driver on one of their devices. */
export type DriverSession = Pick<AuthenticatedUser, 'id' | 'sessionId'>;

/** True if the driver is on duty through a session other than `sessionId`. */
export function isOnAnotherDevice(
  { onDutySince, dutySessionId }: Pick<DriverRow, 'onDutySince' | 'dutySessionId'>,
  sessionId: string,
): boolean {
  return onDutySince !== null && dutySessionId !== null && dutySessionId !== sessionId;
}

import type { DRIVER_ERROR_STATUSES } from '@campus-ride/domain/drivers/error-codes';
import type { ErrorMessages } from './error-messages';
import { formatRetryDelay } from './format-retry-delay';

export const DRIVER_ERROR_MESSAGES: ErrorMessages<typeof DRIVER_ERROR_STATUSES> = {
  DRIVER_HAS_ACTIVE_RIDE: 'Finish your trips before going off duty.',
  OFFER_UNAVAILABLE: 'That ride is no longer available.',
  WAYPOINT_NOT_NEXT: 'You have another stop before this one.',
  PICKUP_CODE_INCORRECT: 'That code isn’t right. Ask the rider to read it again.',
  PICKUP_CODE_LOCKED: (details) => `Too many wrong codes. Try again in ${formatRetryDelay(details)}.`,
};

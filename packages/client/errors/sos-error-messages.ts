import type { SOS_ERROR_STATUSES } from '@campus-ride/domain/sos/error-codes';
import type { ErrorMessages } from './error-messages';

export const SOS_ERROR_MESSAGES: ErrorMessages<typeof SOS_ERROR_STATUSES> = {
  RIDE_NOT_SHAREABLE: 'This ride has ended, so there’s nothing to share.',
};

import type { GENERAL_ERROR_STATUSES } from '@campus-ride/domain/api/error-codes';
import type { ErrorMessages } from './error-messages';
import { formatRetryDelay } from './format-retry-delay';

export const GENERAL_ERROR_MESSAGES: ErrorMessages<typeof GENERAL_ERROR_STATUSES> = {
  INVALID_REQUEST: 'Something you entered isn’t right. Check it and try again.',
  NOT_FOUND: 'We couldn’t find that. It may have been removed.',
  ID_CONFLICT: 'That didn’t go through. Go back and try again.',
  PAYLOAD_TOO_LARGE: 'That’s too long to send. Shorten it and try again.',
  RATE_LIMITED: (details) => `Too many tries. Try again in ${formatRetryDelay(details)}.`,
  INTERNAL_ERROR: 'Something went wrong on our side. Try again.',
  SERVICE_UNAVAILABLE: 'Campus Ride is unavailable right now. Try again in a moment.',
};

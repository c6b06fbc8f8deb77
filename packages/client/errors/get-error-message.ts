import { ApiError } from '@campus-ride/domain/api/api-error';
import type { HTTP_STATUS_BY_ERROR_CODE } from '@campus-ride/domain/api/error-codes';
import { NetworkError } from '../api/network-error';
import { AUTH_ERROR_MESSAGES } from './auth-error-messages';
import { BOOKING_ERROR_MESSAGES } from './booking-error-messages';
import { CALL_ERROR_MESSAGES } from './call-error-messages';
import { CAMPUS_ERROR_MESSAGES } from './campus-error-messages';
import { DRIVER_ERROR_MESSAGES } from './driver-error-messages';
import type { ErrorMessages } from './error-messages';
import { GENERAL_ERROR_MESSAGES } from './general-error-messages';
import { SOS_ERROR_MESSAGES } from './sos-error-messages';
import { WALLET_ERROR_MESSAGES } from './wallet-error-messages';

const ERROR_MESSAGES: ErrorMessages<typeof HTTP_STATUS_BY_ERROR_CODE> = {
  ...GENERAL_ERROR_MESSAGES,
  ...AUTH_ERROR_MESSAGES,
  ...BOOKING_ERROR_MESSAGES,
  ...CALL_ERROR_MESSAGES,
  ...CAMPUS_ERROR_MESSAGES,
  ...DRIVER_ERROR_MESSAGES,
  ...SOS_ERROR_MESSAGES,
  ...WALLET_ERROR_MESSAGES,
};

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return 'We couldn’t reach Campus Ride. Check your connection and try again.';
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';

  const message = ERROR_MESSAGES[error.code];
  return typeof message === 'function' ? message(error.details) : message;
}

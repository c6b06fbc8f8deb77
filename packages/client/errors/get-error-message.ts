import { ApiError } from '@campus-ride/domain/api/api-error';
import { NetworkError } from '../api/network-error';
import { UnknownOutcomeError } from '../api/unknown-outcome-error';
import { MESSAGE_BY_ERROR_CODE } from './error-messages';

/** Returns the text that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UnknownOutcomeError)
    return 'This may have gone through. We’ll tell you as soon as we can reach Campus Ride.';
  if (error instanceof NetworkError) return 'We couldn’t reach Campus Ride. Check your connection and try again.';
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';

  const message = MESSAGE_BY_ERROR_CODE[error.code];
  return typeof message === 'function' ? message(error.details) : message;
}

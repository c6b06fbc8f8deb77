import { hasErrorCode, isTransientError } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';

export function formatSignInError(error: Error): string {
  const isUnavailable = isTransientError(error) && !hasErrorCode(error, 'CODE_DELIVERY_FAILED');
  return isUnavailable ? 'Sign-in unavailable, retry' : getErrorMessage(error);
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@campus-ride/domain/api/error-codes';
import { NetworkError } from '../api/network-error';

const MIN_SERVER_ERROR_STATUS = 500;

export function hasErrorCode<Code extends ErrorCode>(error: unknown, code: Code): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}

/** True when the server refused a request or did not respond. Any other error is a defect in the app. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof NetworkError;
}

/** True when the same request may succeed if it is sent again. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return HTTP_STATUS_BY_ERROR_CODE[error.code] >= MIN_SERVER_ERROR_STATUS;
  return error instanceof NetworkError;
}

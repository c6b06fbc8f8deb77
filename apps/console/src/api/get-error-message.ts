import { NetworkError } from '@campus-ride/client/api/network-error';
import { getErrorMessage as getAppErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';

/** Replaces the apps' texts that address the rider or the driver. */
const STAFF_MESSAGES: Partial<Record<ErrorCode, string>> = {
  REQUEST_REFUSED: 'That can’t be done right now. Reload the console to see why.',
  NOT_FOUND: 'We couldn’t find that on your campuses.',
  ID_CONFLICT: 'An earlier try with different values went through. Close this and check the record.',
  ACCOUNT_SUSPENDED: 'This account is suspended.',
  ACCOUNT_HAS_ACTIVE_RIDE: 'They have a ride in progress. Complete or cancel it first.',
  MOBILE_MONEY_UNAVAILABLE: 'Paystack isn’t set up on this server. Pay by hand, then record it here.',
  PHONE_UNCHANGED: 'That’s already their number.',
};

/** Returns the text that staff see for a failed read. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && STAFF_MESSAGES[error.code]) || getAppErrorMessage(error);
}

/** Returns the text that staff see for a failed change. */
export function getChangeErrorMessage(error: unknown): string {
  if (!(error instanceof NetworkError)) return getErrorMessage(error);
  return 'We got no answer, so this may have gone through. Check your connection, then try again from here.';
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import { getChangeErrorMessage } from '../../api/get-error-message';

/** Replaces the rider app's texts that address the rider. */
const BOOKING_MESSAGES: Partial<Record<ErrorCode, string>> = {
  ID_CONFLICT: 'Your earlier try went through with different details. Find it in Rides before you book again.',
  RIDE_IN_PROGRESS: 'They already have a ride in progress.',
  PICKUP_TIME_CONFLICT: 'They have another pickup within 15 minutes of this one.',
  DEBT_LIMIT_REACHED: 'They have unpaid amounts. An admin can settle those from their record.',
};

export function getBookingErrorMessage(error: unknown): string {
  return (error instanceof ApiError && BOOKING_MESSAGES[error.code]) || getChangeErrorMessage(error);
}

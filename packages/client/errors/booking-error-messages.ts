import type { BOOKING_ERROR_STATUSES } from '@campus-ride/domain/bookings/error-codes';
import type { ErrorMessages } from './error-messages';

export const BOOKING_ERROR_MESSAGES: ErrorMessages<typeof BOOKING_ERROR_STATUSES> = {};

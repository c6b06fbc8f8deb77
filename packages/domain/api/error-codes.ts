import { AUTH_ERROR_STATUSES } from '../auth/error-codes.ts';
import { BOOKING_ERROR_STATUSES } from '../bookings/error-codes.ts';
import { CALL_ERROR_STATUSES } from '../calls/error-codes.ts';
import { CAMPUS_ERROR_STATUSES } from '../campuses/error-codes.ts';
import { DRIVER_ERROR_STATUSES } from '../drivers/error-codes.ts';
import { SOS_ERROR_STATUSES } from '../sos/error-codes.ts';
import { WALLET_ERROR_STATUSES } from '../wallet/error-codes.ts';

export const GENERAL_ERROR_STATUSES = {
  INVALID_REQUEST: 400,
  NOT_FOUND: 404,
  ID_CONFLICT: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export const HTTP_STATUS_BY_ERROR_CODE = {
  ...GENERAL_ERROR_STATUSES,
  ...AUTH_ERROR_STATUSES,
  ...BOOKING_ERROR_STATUSES,
  ...CALL_ERROR_STATUSES,
  ...CAMPUS_ERROR_STATUSES,
  ...DRIVER_ERROR_STATUSES,
  ...SOS_ERROR_STATUSES,
  ...WALLET_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

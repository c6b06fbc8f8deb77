import type { CALL_ERROR_STATUSES } from '@campus-ride/domain/calls/error-codes';
import type { ErrorMessages } from './error-messages';

export const CALL_ERROR_MESSAGES: ErrorMessages<typeof CALL_ERROR_STATUSES> = {
  CALL_NOT_ALLOWED: 'You can only call during a ride.',
  CALL_PEER_BUSY: 'They’re on another call. Try again in a moment.',
  CALL_NOT_RINGING: 'This call has already ended.',
};

import type { CALL_ERROR_STATUSES } from '@campus-ride/domain/calls/error-codes';
import type { ErrorMessages } from './error-messages';

export const CALL_ERROR_MESSAGES: ErrorMessages<typeof CALL_ERROR_STATUSES> = {};

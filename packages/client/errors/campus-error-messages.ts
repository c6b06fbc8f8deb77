import type { CAMPUS_ERROR_STATUSES } from '@campus-ride/domain/campuses/error-codes';
import type { ErrorMessages } from './error-messages';

export const CAMPUS_ERROR_MESSAGES: ErrorMessages<typeof CAMPUS_ERROR_STATUSES> = {};

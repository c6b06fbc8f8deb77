import type { DRIVER_ERROR_STATUSES } from '@campus-ride/domain/drivers/error-codes';
import type { ErrorMessages } from './error-messages';

export const DRIVER_ERROR_MESSAGES: ErrorMessages<typeof DRIVER_ERROR_STATUSES> = {};

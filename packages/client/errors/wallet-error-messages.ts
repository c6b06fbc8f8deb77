import type { WALLET_ERROR_STATUSES } from '@campus-ride/domain/wallet/error-codes';
import type { ErrorMessages } from './error-messages';

export const WALLET_ERROR_MESSAGES: ErrorMessages<typeof WALLET_ERROR_STATUSES> = {};

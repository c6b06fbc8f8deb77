import type { WALLET_ERROR_STATUSES } from '@campus-ride/domain/wallet/error-codes';
import type { ErrorMessages } from './error-messages';

export const WALLET_ERROR_MESSAGES: ErrorMessages<typeof WALLET_ERROR_STATUSES> = {
  INSUFFICIENT_BALANCE: 'There isn’t enough in your wallet. Top up, or pay another way.',
  PASS_UNAVAILABLE: 'You have no pass for this ride. Choose another way to pay.',
  PASS_PRICE_CHANGED: 'The price has changed, so nothing was charged. Check it and try again.',
};

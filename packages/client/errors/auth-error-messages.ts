import type { AUTH_ERROR_STATUSES } from '@campus-ride/domain/auth/error-codes';
import type { ErrorMessages } from './error-messages';
import { formatRetryDelay } from './format-retry-delay';

export const AUTH_ERROR_MESSAGES: ErrorMessages<typeof AUTH_ERROR_STATUSES> = {
  UNAUTHENTICATED: 'You’ve been signed out. Sign in again.',
  ACCOUNT_SUSPENDED: 'This account is suspended. Contact your campus operator.',
  DRIVER_NOT_REGISTERED: 'This account isn’t registered to drive. Contact your campus operator.',
  SIGN_IN_EXPIRED: 'Your sign-in timed out. Start again with your email.',
  CODE_INCORRECT: ({ remainingAttemptCount = 0 }) =>
    `That code isn’t right. ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`,
  CODE_EXPIRED: 'That code has expired. Ask for a new one.',
  CODE_LOCKED: (details) => `Too many wrong codes. Try again in ${formatRetryDelay(details)}.`,
  CODE_RESEND_TOO_SOON: (details) => `We’ve just sent a code. You can ask for another in ${formatRetryDelay(details)}.`,
  CODE_DELIVERY_FAILED: 'We couldn’t send the code. Check what you typed and try again.',
  PHONE_MISMATCH: 'That isn’t the number on this account.',
  PHONE_IN_USE: 'That number belongs to another account.',
  PROFILE_INCOMPLETE: 'Add your name and campus first.',
  ACCOUNT_HAS_ACTIVE_RIDE: 'You have a ride in progress. Finish or cancel it first.',
  ACCOUNT_HAS_PENDING_PAYMENT: 'A payment is still pending. Try again once it has finished.',
  ACCOUNT_BALANCE_CHANGED: 'Your balance has just changed. Check the new amount and try again.',
};

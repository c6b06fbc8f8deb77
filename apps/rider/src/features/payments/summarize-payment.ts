import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { Payment } from '@campus-ride/domain/payments/schemas';

/** The short form of a pending or declined payment, for a row or a banner. */
export function summarizePayment({ passTerms, declineReason, isAwaitingCode }: Payment): {
  title: string;
  message: string;
} {
  const itemName = passTerms ? formatPassName(passTerms) : 'Top-up';
  if (declineReason !== null) return { title: `${itemName} failed`, message: declineReason };
  return {
    title: `${itemName} pending`,
    message: isAwaitingCode ? 'Enter your code to finish' : 'Approve it on your phone',
  };
}

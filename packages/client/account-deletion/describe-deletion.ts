import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { DeletionPreview } from '@campus-ride/domain/profile/schemas';
import { formatPassLoss } from './format-pass-loss';

export function formatRefundPlan({ walletBalancePesewas, refundPesewas }: DeletionPreview): string {
  const deductionText = 'Credit that we gave you, and anything you owe, isn’t paid out.';
  if (refundPesewas === 0) return deductionText;

  const methodText = 'by mobile money, and keep the number only until it’s paid.';
  if (refundPesewas === walletBalancePesewas) return `We’ll refund it ${methodText}`;
  return `${deductionText} We’ll refund ${formatCedis(refundPesewas)} ${methodText}`;
}

/** Returns null if neither the driver nor the operator owes anything. */
export function describeDriverBalance({
  driverBalancePesewas,
}: DeletionPreview): { title: string; message: string } | null {
  if (!driverBalancePesewas) return null;

  const amount = formatCedis(Math.abs(driverBalancePesewas));
  if (driverBalancePesewas < 0) {
    return {
      title: `You owe the operator ${amount}`,
      message: 'Deleting your account doesn’t cancel this. Settle it with them first.',
    };
  }
  return {
    title: `You’re owed ${amount} for driving`,
    message: 'The operator will still pay it, but you won’t be able to follow it in the app.',
  };
}

function formatWalletOutcome(preview: DeletionPreview, phoneText: string): string | null {
  if (preview.refundPesewas > 0) return `We’ll send ${formatCedis(preview.refundPesewas)} to ${phoneText}`;
  // To a driver, "nothing to refund" would read as losing their earnings.
  if (preview.driverBalancePesewas !== null) return null;
  return preview.walletBalancePesewas > 0
    ? 'There’s nothing to refund'
    : 'Your wallet is empty, so there’s nothing to refund';
}

function formatDriverOutcome({ driverBalancePesewas }: DeletionPreview, phoneText: string): string | null {
  if (driverBalancePesewas === null) return null;

  const amount = formatCedis(Math.abs(driverBalancePesewas));
  if (driverBalancePesewas > 0) return `The operator will pay your ${amount} for driving to ${phoneText}`;
  return driverBalancePesewas < 0 ? `You’ll still owe the operator ${amount}` : `Your driver balance is ${amount}`;
}

export function formatDeletionSummary(preview: DeletionPreview, payoutPhone: string): string {
  const phoneText = formatPhoneNumber(payoutPhone);
  const sentences = [
    formatPassLoss(preview.passes),
    formatWalletOutcome(preview, phoneText),
    formatDriverOutcome(preview, phoneText),
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

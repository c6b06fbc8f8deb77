import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

type RefundedCharge = Pick<Booking['charge'], 'amountDuePesewas' | 'refundedPesewas' | 'isBundleRideRestored'>;

/** Returns null if nothing was refunded. */
export function formatRefund({
  amountDuePesewas,
  refundedPesewas,
  isBundleRideRestored,
}: RefundedCharge): string | null {
  if (refundedPesewas === 0) return isBundleRideRestored ? 'This ride is back in your bundle.' : null;

  const amountText = `${formatCedis(refundedPesewas)} was refunded to your wallet`;
  if (isBundleRideRestored) return `${amountText}, and the ride is back in your bundle.`;
  return refundedPesewas < amountDuePesewas ? `${amountText}.` : 'This ride was refunded to your wallet.';
}

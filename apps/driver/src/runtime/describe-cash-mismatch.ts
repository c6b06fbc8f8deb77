import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { DriverAction } from './queued-actions';

/**
 * Offline, the driver collects the expected amount, but a wallet's balance can change before the server settles the
 * drop-off. Returns a message for the driver if a queued confirmation differs from the cash due in `settledState`.
 */
export function describeCashMismatch(
  bookingId: string,
  actions: DriverAction[],
  settledState: DriverState,
): string | null {
  const confirmation = actions
    .filter((action) => action.type === 'confirmCash')
    .find((action) => action.bookingId === bookingId);
  const collection = settledState.cashCollections.find((candidate) => candidate.bookingId === bookingId);
  const excessPesewas = confirmation ? confirmation.amountPesewas - (collection?.cashDuePesewas ?? 0) : 0;

  if (excessPesewas === 0) return null;
  return excessPesewas > 0
    ? `${formatCedis(excessPesewas)} of the cash you took was no longer due. Give it back, or text the operator.`
    : `The cash due went up. Collect only the other ${formatCedis(-excessPesewas)}, then confirm the full amount.`;
}

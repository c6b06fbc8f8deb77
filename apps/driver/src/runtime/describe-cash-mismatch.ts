import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { findConfirmedCash, type DriverAction } from './queued-actions';

/**
 * Returns a message for the driver if a queued confirmation differs from the cash due in `settledState`. More is due if
 * a wallet's balance fell meanwhile. Less is due if the booking was settled earlier, as when a response was lost.
 */
export function describeCashMismatch(
  bookingId: string,
  actions: DriverAction[],
  settledState: DriverState,
): string | null {
  const confirmedPesewas = findConfirmedCash(actions, bookingId);
  if (confirmedPesewas === undefined) return null;

  const collection = settledState.cashCollections.find((candidate) => candidate.bookingId === bookingId);
  const excessPesewas = confirmedPesewas - (collection?.cashDuePesewas ?? 0);

  if (excessPesewas === 0) return null;
  return excessPesewas > 0
    ? `${formatCedis(excessPesewas)} of the cash you took was no longer due. Give it back, or text the operator.`
    : `The cash due went up. Collect only the other ${formatCedis(-excessPesewas)}, then confirm the full amount.`;
}

import { formatCedis } from '../money/format-cedis.ts';
import type { RoutinePayment } from './schemas.ts';

/** Returns null if the ride is paid as its routine specifies. */
export function describePaymentWarning(
  { warning, paymentMethod, amountDuePesewas }: RoutinePayment,
  { canTopUp }: { canTopUp: boolean },
): string | null {
  if (warning === null) return null;

  const cashInstruction = `pay ${formatCedis(amountDuePesewas)} in cash`;
  if (warning === 'noPass') return `No pass covers this ride, so ${cashInstruction}.`;
  if (paymentMethod === 'cash' || !canTopUp) return `Your wallet balance is too low, so ${cashInstruction}.`;
  return `Your wallet balance is too low. Top up before drop-off, or ${cashInstruction}.`;
}

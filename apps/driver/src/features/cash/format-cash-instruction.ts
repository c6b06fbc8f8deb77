import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPayerName } from '../driver-state/format-payer-name';

export function formatCashInstruction(collection: CashCollection): string {
  return `Collect ${formatCedis(collection.cashDuePesewas)} from ${formatPayerName(collection)}`;
}

import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

export function formatCashInstruction({ cashDuePesewas, passengerName }: CashCollection): string {
  return `Collect ${formatCedis(cashDuePesewas)} from ${passengerName}`;
}

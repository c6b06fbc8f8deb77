import { formatCedis } from '@campus-ride/domain/money/format-cedis';

export function formatUnpaidCashEffect(amountPesewas: number): string {
  return `We’ll ask the rider for ${formatCedis(amountPesewas)}. They can dispute it with the operator.`;
}

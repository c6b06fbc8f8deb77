import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';

/** `limitName` says what `maxPesewas` is, for example `the driver's balance`. */
export function assertAmountInRange(amountPesewas: number, maxPesewas: number, limitName: string): void {
  if (Number.isInteger(amountPesewas) && amountPesewas > 0 && amountPesewas <= maxPesewas) return;

  const range = `above 0 and at most ${limitName}, ${formatCedis(maxPesewas)}`;
  throw new ApiError('AMOUNT_OUT_OF_RANGE', `amount must be ${range}; received ${formatCedis(amountPesewas)}`, {
    maxPesewas,
  });
}

import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** A dash stands for a share of nothing. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

/** The text of a `CedisInput`. */
export function formatAmountInput(amountPesewas: number): string {
  return (amountPesewas / PESEWAS_PER_CEDI).toFixed(2);
}

import type { EarningsAmounts } from './schemas.ts';

export function sumEarnings(items: readonly EarningsAmounts[]): EarningsAmounts {
  const sumField = (field: keyof EarningsAmounts): number => items.reduce((sum, item) => sum + item[field], 0);
  return {
    cashPesewas: sumField('cashPesewas'),
    walletPesewas: sumField('walletPesewas'),
    passPesewas: sumField('passPesewas'),
    commissionPesewas: sumField('commissionPesewas'),
    refundedPesewas: sumField('refundedPesewas'),
    unconfirmedCashPesewas: sumField('unconfirmedCashPesewas'),
    unpaidCashPesewas: sumField('unpaidCashPesewas'),
  };
}

/** The fares that were paid, less commission and refunds. */
export function calculateEarnedPesewas(amounts: EarningsAmounts): number {
  const { cashPesewas, walletPesewas, passPesewas, commissionPesewas, refundedPesewas } = amounts;
  return cashPesewas + walletPesewas + passPesewas - commissionPesewas - refundedPesewas;
}

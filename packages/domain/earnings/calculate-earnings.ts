export const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_WHOLE = 10_000;

export interface EarningsTerms {
  commissionBasisPoints: number;
  /** The most that the driver earns for a pass seat. Null if they earn all that the pass covers. */
  passSeatEarningsPesewas: number | null;
}

interface ChargeAmounts {
  amountDuePesewas: number;
  passCoverPesewas: number;
}

interface ChargeEarnings {
  /** What the operator pays for the pass seat. */
  passPesewas: number;
  grossPesewas: number;
  commissionPesewas: number;
}

/** Commission is rounded down for each payer's charge. */
export function calculateChargeEarnings(terms: EarningsTerms, charge: ChargeAmounts): ChargeEarnings {
  const passPesewas = Math.min(charge.passCoverPesewas, terms.passSeatEarningsPesewas ?? Infinity);
  const grossPesewas = charge.amountDuePesewas + passPesewas;
  const commissionPesewas = Math.floor((grossPesewas * terms.commissionBasisPoints) / BASIS_POINTS_PER_WHOLE);
  return { passPesewas, grossPesewas, commissionPesewas };
}

/** What the driver earns from a booking's `charges` after commission, in pesewas. */
export function calculateNetEarnings(terms: EarningsTerms, charges: ChargeAmounts[]): number {
  return charges
    .map((charge) => calculateChargeEarnings(terms, charge))
    .reduce((sum, { grossPesewas, commissionPesewas }) => sum + grossPesewas - commissionPesewas, 0);
}

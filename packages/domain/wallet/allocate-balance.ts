import type { OpenWalletCharge } from './schemas.ts';

export type AllocatableCharge = Pick<
  OpenWalletCharge,
  'amountDuePesewas' | 'pickupAt' | 'isReserved' | 'isCashExpected'
>;

interface BalanceAllocation<Charge> {
  /** Each is due in cash in full. */
  unfundedCharges: Charge[];
  remainingPesewas: number;
}

// A charge that is already expected in cash goes last, so that a top-up or a cancellation never unfunds another.
function comparePriority(first: AllocatableCharge, second: AllocatableCharge): number {
  return (
    Number(second.isReserved) - Number(first.isReserved) ||
    Number(first.isCashExpected) - Number(second.isCashExpected) ||
    Date.parse(first.pickupAt) - Date.parse(second.pickupAt)
  );
}

/**
 * Decides which of one wallet's open charges its balance pays: reserved fares first, then the earliest pickup. The
 * result does not depend on the order of the drop-offs, so the rider, guest and driver can all be told it in advance.
 */
export function allocateBalance<Charge extends AllocatableCharge>(
  balancePesewas: number,
  charges: readonly Charge[],
): BalanceAllocation<Charge> {
  const unfundedCharges = [];
  let remainingPesewas = balancePesewas;

  for (const charge of [...charges].sort(comparePriority)) {
    if (charge.amountDuePesewas > remainingPesewas) unfundedCharges.push(charge);
    else remainingPesewas -= charge.amountDuePesewas;
  }
  return { unfundedCharges, remainingPesewas };
}

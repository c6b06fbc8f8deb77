import { allocateBalance, type AllocatableCharge } from '@campus-ride/domain/wallet/allocate-balance';
import type { OpenWalletCharge, Wallet } from '@campus-ride/domain/wallet/schemas';

export interface WalletChargePreview {
  /** How far the usable balance is below the new charge. */
  shortfallPesewas: number;
  /** The open charges that the new one would turn into cash. */
  displacedCharges: OpenWalletCharge[];
}

/** The charges that `wallet` funds now, and that are among `unfundedCharges`. */
function listDisplacedCharges(wallet: Wallet, unfundedCharges: AllocatableCharge[]): OpenWalletCharge[] {
  const currentAllocation = allocateBalance(wallet.balancePesewas, wallet.openCharges);
  return wallet.openCharges.filter(
    (charge) => unfundedCharges.includes(charge) && !currentAllocation.unfundedCharges.includes(charge),
  );
}

/** The open charges that a purchase of `pricePesewas` from the wallet would turn into cash. */
export function previewWalletPurchase(wallet: Wallet, pricePesewas: number): OpenWalletCharge[] {
  const { unfundedCharges } = allocateBalance(wallet.balancePesewas - pricePesewas, wallet.openCharges);
  return listDisplacedCharges(wallet, unfundedCharges);
}

/** What a new wallet charge would do. `wallet` is null until it has loaded. */
export function previewWalletCharge(
  { wallet, pickupAt }: { wallet: Wallet | null; pickupAt: string },
  { amountDuePesewas, isReserved }: Pick<AllocatableCharge, 'amountDuePesewas' | 'isReserved'>,
): WalletChargePreview {
  if (!wallet) return { shortfallPesewas: 0, displacedCharges: [] };
  if (isReserved && amountDuePesewas > wallet.availablePesewas) {
    return { shortfallPesewas: amountDuePesewas - wallet.availablePesewas, displacedCharges: [] };
  }

  const newCharge: AllocatableCharge = { amountDuePesewas, isReserved, pickupAt, isCashExpected: false };
  const { unfundedCharges, remainingPesewas } = allocateBalance(wallet.balancePesewas, [
    ...wallet.openCharges,
    newCharge,
  ]);
  return {
    shortfallPesewas: unfundedCharges.includes(newCharge) ? amountDuePesewas - remainingPesewas : 0,
    displacedCharges: listDisplacedCharges(wallet, unfundedCharges),
  };
}

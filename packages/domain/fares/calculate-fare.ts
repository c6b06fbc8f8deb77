import { MINUTE_MS } from '../time/durations.ts';
import { MAX_SEAT_COUNT, type DiscountKind, type PaymentMethod, type Tariff } from './schemas.ts';

export interface FareOptions {
  seatCount: number;
  isShared: boolean;
  paymentMethod: PaymentMethod;
  /** Time from booking to the scheduled pickup, or 0 for a ride now. */
  leadTimeMs: number;
}

export interface Fare {
  /** False when the trip is priced as an own car, which is never pooled. */
  isShared: boolean;
  /** The fare before any discount. */
  baseFarePesewas: number;
  farePesewas: number;
  discountKind: DiscountKind | null;
}

// The advance discount takes precedence because it does not depend on the wallet balance.
function selectDiscountKind(tariff: Tariff, options: FareOptions): DiscountKind | null {
  if (tariff.discountedPesewas >= tariff.sharedSoloPesewas) return null;
  if (options.leadTimeMs > 0 && options.leadTimeMs >= tariff.advanceDiscountMinutes * MINUTE_MS) return 'advance';
  return options.paymentMethod === 'wallet' ? 'wallet' : null;
}

export function calculateFare(tariff: Tariff, options: FareOptions): Fare {
  const { sharedSoloPesewas, sharedPartyPesewas, ownCarPesewas, discountedPesewas } = tariff;

  if (!options.isShared || options.seatCount === MAX_SEAT_COUNT) {
    return { isShared: false, baseFarePesewas: ownCarPesewas, farePesewas: ownCarPesewas, discountKind: null };
  }
  if (options.seatCount > 1) {
    return { isShared: true, baseFarePesewas: sharedPartyPesewas, farePesewas: sharedPartyPesewas, discountKind: null };
  }

  const discountKind = selectDiscountKind(tariff, options);
  return {
    isShared: true,
    baseFarePesewas: sharedSoloPesewas,
    farePesewas: discountKind ? discountedPesewas : sharedSoloPesewas,
    discountKind,
  };
}

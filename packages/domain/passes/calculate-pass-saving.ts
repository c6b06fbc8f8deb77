import type { PassProduct } from './schemas.ts';

/** The usage that the saving of an unlimited pass assumes: one round trip a day. */
export const ASSUMED_RIDES_PER_DAY = 2;

/** The saving in pesewas against paying `farePesewas` for each ride, or 0 if there is none. */
export function calculatePassSaving(product: PassProduct, farePesewas: number): number {
  const rideCount = product.kind === 'bundle' ? product.rideCount : product.dayCount * ASSUMED_RIDES_PER_DAY;
  return Math.max(0, rideCount * farePesewas - product.pricePesewas);
}

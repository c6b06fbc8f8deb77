import { calculateFare, type Fare, type FareOptions } from './calculate-fare.ts';
import type { Tariff } from './schemas.ts';

const MIN_GROUP_SIZE = 2;

export interface GroupShares {
  organiserSharePesewas: number;
  memberSharePesewas: number;
}

/** Divides `farePesewas` evenly among `riderCount` riders. The organiser pays the remainder. */
export function calculateGroupShares(farePesewas: number, riderCount: number): GroupShares {
  const memberSharePesewas = Math.floor(farePesewas / riderCount);
  return { organiserSharePesewas: farePesewas - memberSharePesewas * (riderCount - 1), memberSharePesewas };
}

/** The fare after seats are dropped. The group keeps `currentFare` if fewer seats would cost more. */
export function calculateRequotedFare(tariff: Tariff, currentFare: Fare, options: FareOptions): Fare {
  const requotedFare = calculateFare(tariff, options);
  return requotedFare.farePesewas > currentFare.farePesewas ? currentFare : requotedFare;
}

/** The largest share that an invited member can have after any of the other members drop out. */
export function calculateMaxMemberShare(
  tariff: Tariff,
  currentFare: Fare,
  group: Pick<FareOptions, 'seatCount' | 'isShared'>,
): number {
  let maxSharePesewas = calculateGroupShares(currentFare.farePesewas, group.seatCount).memberSharePesewas;

  for (let seatCount = MIN_GROUP_SIZE; seatCount < group.seatCount; seatCount += 1) {
    // No discount applies to two or more seats, so paymentMethod and leadTimeMs have no effect.
    const options = { seatCount, isShared: group.isShared, paymentMethod: 'cash', leadTimeMs: 0 } as const;
    const { farePesewas } = calculateRequotedFare(tariff, currentFare, options);
    maxSharePesewas = Math.max(maxSharePesewas, calculateGroupShares(farePesewas, seatCount).memberSharePesewas);
  }
  return maxSharePesewas;
}

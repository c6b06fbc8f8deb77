import type { Campus } from '../campuses/schemas.ts';
import type { ServerTariff } from './schemas.ts';

/** `distanceMeters` is the driving distance in whole metres. A trip of exactly `shortMaxMeters` is short. */
export function selectTariff(
  campus: Pick<Campus, 'fareTable' | 'shortMaxMeters' | 'advanceDiscountMinutes'>,
  distanceMeters: number,
): ServerTariff {
  const { fareTable, shortMaxMeters, advanceDiscountMinutes } = campus;
  const band = distanceMeters <= shortMaxMeters ? 'short' : 'long';
  return { band, ...fareTable[band], shortMaxMeters, advanceDiscountMinutes };
}

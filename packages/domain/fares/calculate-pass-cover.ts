import type { Tariff } from './schemas.ts';

/** The pesewas that a pass takes off its holder's `sharePesewas`: one shared seat at most. */
export function calculatePassCover(tariff: Tariff, sharePesewas: number): number {
  return Math.min(sharePesewas, tariff.sharedSoloPesewas);
}

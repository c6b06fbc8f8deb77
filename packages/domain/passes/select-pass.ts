import type { Instant } from '../time/campus-time.ts';
import type { Pass } from './schemas.ts';

function isUsableAt(pass: Pass, pickupAt: Instant): boolean {
  if (pass.kind === 'bundle') return pass.ridesLeft > pass.reservedRideCount;
  return new Date(pickupAt) < new Date(pass.expiresAt);
}

/** Selects an unlimited pass before a bundle, and the oldest bundle first. `passes` is ordered oldest first. */
export function selectPass(passes: readonly Pass[], trip: { campusId: string; pickupAt: Instant }): Pass | null {
  const usablePasses = passes.filter((pass) => pass.campusId === trip.campusId && isUsableAt(pass, trip.pickupAt));
  return usablePasses.find((pass) => pass.kind === 'pass') ?? usablePasses[0] ?? null;
}

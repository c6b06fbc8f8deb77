export const METERS_PER_KILOMETER = 1000;
const DISPLAY_STEP_METERS = 100;

/**
 * Formats 2,140 m as `2.1 km`. A distance above `shortMaxMeters` that would round down to it is rounded up, so a long
 * trip never displays as a short one.
 */
export function formatDistance(distanceMeters: number, shortMaxMeters = Infinity): string {
  let stepCount = Math.max(1, Math.round(distanceMeters / DISPLAY_STEP_METERS));
  if (distanceMeters > shortMaxMeters && stepCount * DISPLAY_STEP_METERS <= shortMaxMeters) stepCount += 1;
  return `${((stepCount * DISPLAY_STEP_METERS) / METERS_PER_KILOMETER).toFixed(1)} km`;
}

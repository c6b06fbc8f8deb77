import type { GpsFix } from './schemas.ts';

const MAX_ACCURATE_FIX_METERS = 50;

/** An inaccurate fix never replaces an accurate one. */
export function isAccurateFix({ accuracyMeters }: Pick<GpsFix, 'accuracyMeters'>): boolean {
  return (accuracyMeters ?? 0) <= MAX_ACCURATE_FIX_METERS;
}

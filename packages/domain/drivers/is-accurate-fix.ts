import type { GpsFix } from './schemas.ts';

const MAX_ACCURATE_FIX_METERS = 50;

/** An accurate fix takes precedence over an inaccurate one of about the same age. */
export function isAccurateFix({ accuracyMeters }: Pick<GpsFix, 'accuracyMeters'>): boolean {
  return (accuracyMeters ?? 0) <= MAX_ACCURATE_FIX_METERS;
}

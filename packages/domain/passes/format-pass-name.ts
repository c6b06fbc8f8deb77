import type { PassTerms } from './schemas.ts';

/** For example `10-ride bundle` or `7-day pass`. */
export function formatPassName(terms: PassTerms): string {
  return terms.kind === 'bundle' ? `${terms.rideCount}-ride bundle` : `${terms.dayCount}-day pass`;
}

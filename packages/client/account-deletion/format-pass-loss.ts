import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { Pass } from '@campus-ride/domain/passes/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';

/** For example `You’ll lose 3 bundle rides and your 7-day pass`. Returns null if `passes` is empty. */
export function formatPassLoss(passes: Pass[]): string | null {
  if (passes.length === 0) return null;

  const rideCount = passes.reduce((sum, pass) => sum + (pass.kind === 'bundle' ? pass.ridesLeft : 0), 0);
  const items = passes.filter((pass) => pass.kind === 'pass').map((pass) => `your ${formatPassName(pass)}`);
  if (rideCount > 0) items.unshift(formatCount(rideCount, 'bundle ride'));
  return `You’ll lose ${items.join(' and ')}`;
}

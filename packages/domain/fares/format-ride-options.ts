import { formatCount } from '../text/format-count.ts';

export function formatRideType(isShared: boolean): string {
  return isShared ? 'Shared' : 'Own car';
}

/** For example `Shared · 2 seats`. */
export function formatRideOptions({ isShared, seatCount }: { isShared: boolean; seatCount: number }): string {
  return `${formatRideType(isShared)} · ${formatCount(seatCount, 'seat')}`;
}

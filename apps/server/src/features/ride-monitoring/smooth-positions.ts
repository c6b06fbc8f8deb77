import type { RidePosition } from '../../database/tables/rides.ts';

/** A smaller distance between smoothed positions can be GPS drift. */
export const MIN_MOVEMENT_METERS = 50;

const WINDOW_SIZE = 3;

function calculateMedianOfThree(values: number[]): number {
  return values.reduce((sum, value) => sum + value) - Math.min(...values) - Math.max(...values);
}

/** A median filter, which removes any single GPS outlier. It returns nothing for fewer than three positions. */
export function smoothPositions(positions: readonly RidePosition[]): RidePosition[] {
  if (positions.length < WINDOW_SIZE) return [];

  return positions.map((position, index) => {
    const startIndex = Math.min(Math.max(index - 1, 0), positions.length - WINDOW_SIZE);
    const window = positions.slice(startIndex, startIndex + WINDOW_SIZE);
    return {
      ...position,
      lat: calculateMedianOfThree(window.map(({ lat }) => lat)),
      lng: calculateMedianOfThree(window.map(({ lng }) => lng)),
    };
  });
}

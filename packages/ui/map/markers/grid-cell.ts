// About 11 m. The car's image covers that much of its route, so the route need not be redrawn on every frame.
const TRIM_STEP_DEGREES = 0.0001;

export function formatGridCell(lat: number, lng: number): string {
  'worklet';
  return `${Math.round(lat / TRIM_STEP_DEGREES)},${Math.round(lng / TRIM_STEP_DEGREES)}`;
}

/** The car can move before the first reaction, which has no `previousGridCell`. */
export function hasChangedGridCell(gridCell: string, previousGridCell: string | null, drawnGridCell: string): boolean {
  'worklet';
  return gridCell !== (previousGridCell ?? drawnGridCell);
}

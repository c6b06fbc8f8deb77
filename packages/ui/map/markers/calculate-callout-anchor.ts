import type { ScreenPoint } from '../camera/projection';

const MIN_ANCHOR_X = 0.1;
const SAMPLE_SPACING = 10;

/** A typical callout, and the distances of its near and far edges from its marker. */
export const CALLOUT_BOX = { width: 150, nearOffset: 16, farOffset: 54 };

function samplePath(path: readonly ScreenPoint[]): ScreenPoint[] {
  return path.flatMap((start, index) => {
    const end = path[index + 1] ?? start;
    const sampleCount = Math.max(1, Math.round(Math.hypot(end.x - start.x, end.y - start.y) / SAMPLE_SPACING));
    return Array.from({ length: sampleCount }, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / sampleCount,
      y: start.y + ((end.y - start.y) * step) / sampleCount,
    }));
  });
}

function isWithinCalloutHeight(offset: number): boolean {
  return offset > CALLOUT_BOX.nearOffset && offset < CALLOUT_BOX.farOffset;
}

/**
 * Positions a callout so that it stays on screen and covers as little of `obstaclePaths` as possible.
 * All points are offsets from the centre of the visible area.
 */
export function calculateCalloutAnchor(
  point: ScreenPoint,
  obstaclePaths: readonly ScreenPoint[][],
  visibleWidth: number,
): ScreenPoint {
  // A callout anchored at the same fraction of its width as the point is of the screen's cannot overflow either edge.
  const anchorX = Math.min(Math.max(0.5 + point.x / visibleWidth, MIN_ANCHOR_X), 1 - MIN_ANCHOR_X);
  const left = point.x - anchorX * CALLOUT_BOX.width;

  const verticalOffsets = obstaclePaths
    .flatMap(samplePath)
    .filter(({ x }) => x > left && x < left + CALLOUT_BOX.width)
    .map(({ y }) => y - point.y);
  const coveredAboveCount = verticalOffsets.filter((offset) => isWithinCalloutHeight(-offset)).length;
  const coveredBelowCount = verticalOffsets.filter(isWithinCalloutHeight).length;
  return { x: anchorX, y: coveredBelowCount < coveredAboveCount ? 0 : 1 };
}

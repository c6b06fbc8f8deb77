import type { ScreenPoint } from '../camera/projection';

const MARKER_RADIUS = 12;
const MIN_ANCHOR_X = 0.1;

/** Negative above `point` and positive below it, and larger for a nearer obstacle. */
function weighObstacle(point: ScreenPoint, obstacle: ScreenPoint): number {
  const offsetY = obstacle.y - point.y;
  const distance = Math.hypot(obstacle.x - point.x, offsetY);
  return distance < MARKER_RADIUS ? 0 : offsetY / distance ** 2;
}

/**
 * Positions a callout so that it stays on screen and covers as few `obstacles` as possible.
 * All points are offsets from the centre of the visible area.
 */
export function calculateCalloutAnchor(
  point: ScreenPoint,
  obstacles: readonly ScreenPoint[],
  visibleWidth: number,
): ScreenPoint {
  const isBelowPoint = obstacles.reduce((sum, obstacle) => sum + weighObstacle(point, obstacle), 0) < 0;

  // A callout anchored at the same fraction of its width as the point is of the screen's cannot overflow either edge.
  const fractionX = 0.5 + point.x / visibleWidth;
  return { x: Math.min(Math.max(fractionX, MIN_ANCHOR_X), 1 - MIN_ANCHOR_X), y: isBelowPoint ? 0 : 1 };
}

import type { ScreenPoint } from '../camera/projection';

const OBSTACLE_RADIUS = 90;
const MIN_ANCHOR_X = 0.1;

/**
 * Positions a callout so that it stays on screen and covers as few `obstacles` as possible.
 * All points are offsets from the centre of the visible area.
 */
export function calculateCalloutAnchor(
  point: ScreenPoint,
  obstacles: readonly ScreenPoint[],
  visibleWidth: number,
): ScreenPoint {
  const obstacleOffsetY = obstacles
    .filter(({ x, y }) => Math.hypot(x - point.x, y - point.y) < OBSTACLE_RADIUS)
    .reduce((sum, { y }) => sum + y - point.y, 0);
  const isBelowPoint = obstacleOffsetY < 0;

  // A callout anchored at the same fraction of its width as the point is of the screen's cannot overflow either edge.
  const fractionX = 0.5 + point.x / visibleWidth;
  return { x: Math.min(Math.max(fractionX, MIN_ANCHOR_X), 1 - MIN_ANCHOR_X), y: isBelowPoint ? 0 : 1 };
}

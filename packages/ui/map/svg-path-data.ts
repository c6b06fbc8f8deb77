import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { projectPath, type Camera, type ScreenPoint, type Size } from './camera/projection';

export function formatPoint({ x, y }: ScreenPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function formatPathData(points: readonly ScreenPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** True only if all of `points` are beyond one edge, since a shape can cross the area with no point inside it. */
function isOutsideArea(points: readonly ScreenPoint[], { width, height }: Size): boolean {
  return (
    points.every(({ y }) => y < -height / 2) ||
    points.every(({ y }) => y > height / 2) ||
    points.every(({ x }) => x < -width / 2) ||
    points.every(({ x }) => x > width / 2)
  );
}

/** The path data of those `polylines` that `camera` shows in an area of `visibleSize`. */
export function formatVisibleShapes(polylines: readonly string[], camera: Camera, visibleSize: Size): string {
  return polylines
    .map((polyline) => projectPath(camera, decodePolyline(polyline)))
    .filter((points) => !isOutsideArea(points, visibleSize))
    .map(formatPathData)
    .join('');
}

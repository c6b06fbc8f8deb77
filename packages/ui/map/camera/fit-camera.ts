import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { projectPosition, type Camera, type Size } from './projection';

const MAX_FIT_ZOOM = 16;

// Leaves room for a marker and its callout at the edge of the fitted area.
const MARGIN = { horizontal: 48, vertical: 62 };
const MAX_MARGIN_FRACTION = 0.3;

function subtractMargins(length: number, margin: number): number {
  return length - 2 * Math.min(margin, length * MAX_MARGIN_FRACTION);
}

/** The closest camera that shows all of `points`, which must not be empty, in an area of `visibleSize`. */
export function fitCamera(points: readonly Coordinates[], visibleSize: Size, singlePointZoom: number): Camera {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const southEast = { lat: Math.min(...latitudes), lng: Math.max(...longitudes) };
  const center = {
    lat: (Math.max(...latitudes) + southEast.lat) / 2,
    lng: (Math.min(...longitudes) + southEast.lng) / 2,
  };

  const halfExtent = projectPosition({ center, zoom: 0 }, southEast);
  const scale = Math.min(
    subtractMargins(visibleSize.width, MARGIN.horizontal) / (2 * halfExtent.x),
    subtractMargins(visibleSize.height, MARGIN.vertical) / (2 * halfExtent.y),
  );
  return { center, zoom: Number.isFinite(scale) ? Math.min(Math.log2(scale), MAX_FIT_ZOOM) : singlePointZoom };
}

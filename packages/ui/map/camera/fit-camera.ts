import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { projectPosition, type Camera, type Size } from './projection';

const MAX_FIT_ZOOM = 16;

// Each margin leaves room at the edge of the fitted area.
const MARKER_MARGIN = { horizontal: 16, vertical: 16 };
const CALLOUT_MARGIN = { horizontal: 48, vertical: 62 };
const MIN_SIZE_FOR_CALLOUTS = 190;

// In a large area, the fixed margins alone would leave the points close to the edge.
const MAX_FILL_FRACTION = 0.74;

export function hasRoomForCallouts({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_SIZE_FOR_CALLOUTS;
}

function calculateFitLength(visibleLength: number, margin: number): number {
  return Math.min(visibleLength - 2 * margin, visibleLength * MAX_FILL_FRACTION);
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

  const margin = hasRoomForCallouts(visibleSize) ? CALLOUT_MARGIN : MARKER_MARGIN;
  const halfExtent = projectPosition({ center, zoom: 0 }, southEast);
  const scale = Math.min(
    calculateFitLength(visibleSize.width, margin.horizontal) / (2 * halfExtent.x),
    calculateFitLength(visibleSize.height, margin.vertical) / (2 * halfExtent.y),
  );
  return { center, zoom: Number.isFinite(scale) ? Math.min(Math.log2(scale), MAX_FIT_ZOOM) : singlePointZoom };
}

import type { MapRoad } from '@campus-ride/domain/campuses/schemas';

export const MIN_STOP_LABEL_ZOOM = 12;

export const ROUTE_WIDTH = 4.5;
export const BOUNDARY_WIDTH = 2;

/** The factor by which a road widens with each zoom level. */
export const ROAD_WIDTH_BASE = 1.7;

const REFERENCE_ZOOM = 15;
const ROAD_WIDTHS_AT_REFERENCE_ZOOM: Record<MapRoad['kind'], number> = { major: 11, minor: 7, service: 4 };

export function calculateRoadWidth(kind: MapRoad['kind'], zoom: number): number {
  return ROAD_WIDTHS_AT_REFERENCE_ZOOM[kind] * ROAD_WIDTH_BASE ** (zoom - REFERENCE_ZOOM);
}

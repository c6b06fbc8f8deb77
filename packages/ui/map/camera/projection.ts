import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

const WORLD_WIDTH_AT_ZOOM_0 = 512;

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** `zoom` follows MapLibre's scale on every platform. */
export interface Camera {
  center: Coordinates;
  zoom: number;
}

/** The latitude and longitude that one density-independent pixel spans. */
export function calculateDegreesPerPixel({ center, zoom }: Camera): Coordinates {
  const lng = 360 / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  return { lat: lng * Math.cos((center.lat * Math.PI) / 180), lng };
}

export function calculateZoom(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (WORLD_WIDTH_AT_ZOOM_0 * longitudeSpan));
}

function calculateOffset(center: Coordinates, position: Coordinates, degreesPerPixel: Coordinates): ScreenPoint {
  return { x: (position.lng - center.lng) / degreesPerPixel.lng, y: (center.lat - position.lat) / degreesPerPixel.lat };
}

/** The offset of `position` from the camera's centre, with y increasing downwards. */
export function projectPosition(camera: Camera, position: Coordinates): ScreenPoint {
  return calculateOffset(camera.center, position, calculateDegreesPerPixel(camera));
}

export function projectPath(camera: Camera, path: readonly Coordinates[]): ScreenPoint[] {
  const degreesPerPixel = calculateDegreesPerPixel(camera);
  return path.map((position) => calculateOffset(camera.center, position, degreesPerPixel));
}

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

/** The offset of `position` from the camera's centre, with y increasing downwards. */
export function projectPosition(camera: Camera, position: Coordinates): ScreenPoint {
  const degreesPerPixel = calculateDegreesPerPixel(camera);
  return {
    x: (position.lng - camera.center.lng) / degreesPerPixel.lng,
    y: (camera.center.lat - position.lat) / degreesPerPixel.lat,
  };
}

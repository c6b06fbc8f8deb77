import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

// An "approximate" permission or a cell tower gives a fix that is kilometres off, which would name the wrong stop.
const MAX_ERROR_METERS = 200;

/** The part that expo-location's and the browser's positions have in common. */
interface DevicePosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

/** Returns null for a fix that is too inaccurate to use. */
export function convertToCoordinates({ coords }: DevicePosition): Coordinates | null {
  return (coords.accuracy ?? 0) > MAX_ERROR_METERS ? null : { lat: coords.latitude, lng: coords.longitude };
}

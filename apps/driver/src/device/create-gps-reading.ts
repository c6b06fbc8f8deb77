import type { GpsReading } from './driver-services';

/** Below this speed a device's heading is noise, or 0 on Android. */
const MIN_HEADING_METERS_PER_SECOND = 1;

/** The part that expo-location's and the browser's positions have in common. */
interface DevicePosition {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    heading: number | null;
    speed: number | null;
  };
}

/** iOS reports an unknown value as -1, and browsers as null or NaN. */
function parseMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function createGpsReading({ coords, timestamp }: DevicePosition): GpsReading {
  const isMoving = (coords.speed ?? 0) >= MIN_HEADING_METERS_PER_SECOND;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    headingDegrees: isMoving ? parseMeasurement(coords.heading) : null,
    accuracyMeters: parseMeasurement(coords.accuracy),
    timestampMs: timestamp,
  };
}

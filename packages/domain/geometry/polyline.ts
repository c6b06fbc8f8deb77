import polylineCodec from '@mapbox/polyline';
import type { Coordinates } from './coordinates.ts';

export function encodePolyline(path: readonly Coordinates[]): string {
  return polylineCodec.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

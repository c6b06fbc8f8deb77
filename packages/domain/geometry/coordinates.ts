import { z } from 'zod';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

function calculateOffsetMeters(from: Coordinates, to: Coordinates): { east: number; north: number } {
  const meanLatitudeRadians = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    east: (to.lng - from.lng) * RADIANS_PER_DEGREE * EARTH_RADIUS_METERS * Math.cos(meanLatitudeRadians),
    north: (to.lat - from.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_METERS,
  };
}

/** Straight-line distance by equirectangular projection, which is accurate at the scale of a city. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const { east, north } = calculateOffsetMeters(from, to);
  return Math.hypot(east, north);
}

/** Clockwise from north, in [0, 360). */
export function calculateBearingDegrees(from: Coordinates, to: Coordinates): number {
  const { east, north } = calculateOffsetMeters(from, to);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { getRouteProgress } from '@campus-ride/domain/rides/route-progress';
import type { MapCar, MapContentProps } from './campus-map-props';

function listCarRoutePoints(car: MapCar): Coordinates[] {
  if (!car.route) return [];
  return [car, ...getRouteProgress(decodePolyline(car.route.polyline), car).remainingPath];
}

/** The points of every drawn route. The part of a car's route that lies behind the car is omitted. */
export function listRoutePoints({ routes = [], cars = [] }: MapContentProps): Coordinates[] {
  return [...routes.flatMap(({ polyline }) => decodePolyline(polyline)), ...cars.flatMap(listCarRoutePoints)];
}

import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { calculateRouteProgress } from '@campus-ride/domain/rides/route-progress';
import type { MapCar, MapContentProps } from './campus-map-props';

function getCarPath(car: MapCar): Coordinates[] {
  if (!car.route) return [];
  return [car, ...calculateRouteProgress(decodePolyline(car.route.polyline), car).remainingPath];
}

/** The path of every drawn route. The part of a car's route that lies behind the car is omitted. */
export function listRoutePaths({ routes = [], cars = [] }: MapContentProps): Coordinates[][] {
  return [...routes.map(({ polyline }) => decodePolyline(polyline)), ...cars.map(getCarPath)];
}

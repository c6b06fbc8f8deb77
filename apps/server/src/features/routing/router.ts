import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { ArcPosition } from './road-graph.ts';

export interface Route {
  /** The shortest legal driving distance, in whole metres. */
  distanceMeters: number;
  durationSeconds: number;
  /** From the snapped origin to the snapped destination. The points are shared between routes. */
  geometry: Readonly<Coordinates>[];
  /** An end is beyond the mapped roads. That part is a straight line, and its duration is an estimate. */
  hasUnmappedPart?: true;
}

/** A point on a road. `lat` and `lng` are the snapped coordinates, unless `mapExit` is set. */
export interface RoadPosition extends Coordinates {
  /** The distance from the original point to the road. */
  snapDistanceMeters: number;
  /** One for each direction in which a car can pass the point; none if the point is far outside the map. */
  arcPositions: ArcPosition[];
  /** Set for an off-campus point that no mapped road reaches: where a car leaves those roads for it. */
  mapExit?: Coordinates;
}

export interface Router {
  /** Snaps both points, and returns null if either is far outside the map or no route joins them. */
  route(from: Coordinates, to: Coordinates): Route | null;
  /** Returns where a car serves `point`. The result is valid for this router only. */
  snapToRoad(point: Coordinates): RoadPosition;
  /** The `durationSeconds` of the same route, without snapping or geometry. Infinity if there is no route. */
  getDurationSeconds(from: RoadPosition, to: RoadPosition): number;
  /** True if road closures keep cars from `point`. The other methods then use the nearest open road. */
  isCutOff(point: Coordinates): boolean;
}

export interface CampusVersion {
  id: string;
  version: number;
}

export interface RouterProvider {
  /** The router avoids the road closures in force at `time`. Null ignores all closures. */
  getRouter(campus: CampusVersion, time: Date | null): Promise<Router>;
}

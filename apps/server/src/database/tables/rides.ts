import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { Generated, Selectable } from 'kysely';

/** A ride lasts from an idle driver's acceptance until the car has no waypoints left. */
interface RidesTable {
  id: Generated<string>;
  driverId: string;
  campusId: string;
  vehicleModel: string;
  vehicleColor: string;
  plate: string;
  version: Generated<number>;
  startedAt: Date;
  endedAt: Date | null;
  /** When the operator was last told that the driver had stopped reporting positions during a trip. */
  operatorAlertedAt: Date | null;
}
export type RideRow = Selectable<RidesTable>;

/** Holds the remaining waypoints only. A waypoint's location is that of its booking. */
interface WaypointsTable {
  bookingId: string;
  kind: WaypointKind;
  rideId: string;
  sequenceNumber: number;
  addedDelaySeconds: number;
}

export interface RideTables {
  rides: RidesTable;
  waypoints: WaypointsTable;
}

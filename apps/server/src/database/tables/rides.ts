import type { RemovalCause } from '@campus-ride/domain/dispatch/booking-removal';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import type { WaypointKind } from '@campus-ride/domain/rides/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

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
  /** When the next waypoint last changed. */
  legStartedAt: Date | null;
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

interface RidePositionsTable {
  rideId: string;
  recordedAt: Date;
  lat: number;
  lng: number;
  accuracyMeters: number | null;
}
export type RidePosition = Omit<RidePositionsTable, 'rideId'>;

interface RideChecksTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  bookingId: string;
  reason: RideCheckReason;
  createdAt: Date;
  /** When a passenger said that they are OK. */
  answeredAt: Date | null;
  incidentId: string | null;
  /** A guest, who has no SOS, asked for help on the tracking page. */
  isHelpRequested: Generated<boolean>;
  isGuestSmsQueued: Generated<boolean>;
}
export type RideCheckRow = Selectable<RideChecksTable>;

interface BookingRemovalsTable {
  id: Generated<string>;
  driverId: string;
  bookingId: string;
  cause: RemovalCause;
  createdAt: Date;
}

interface BreakdownReportsTable {
  driverId: string;
  /** The booking that the report named. */
  bookingId: string;
  createdAt: Date;
}

export interface RideTables {
  rides: RidesTable;
  waypoints: WaypointsTable;
  ridePositions: RidePositionsTable;
  rideChecks: RideChecksTable;
  bookingRemovals: BookingRemovalsTable;
  breakdownReports: BreakdownReportsTable;
}

import type { Generated, Selectable } from 'kysely';

interface DriversTable {
  userId: string;
  campusId: string;
  vehicleModel: string;
  vehicleColor: string;
  plate: string;
  seatCapacity: Generated<number>;
  /** The last day of validity, as `YYYY-MM-DD`. Null if the operator has not recorded it. */
  licenseExpiresOn: string | null;
  insuranceExpiresOn: string | null;
  /** Consecutive offers that expired while the driver was idle. An answer or a new duty period resets it. */
  missedOfferCount: Generated<number>;
  ratingSum: Generated<number>;
  ratingCount: Generated<number>;
  stateVersion: Generated<number>;
  onDutySince: Date | null;
  /** The session that last went on duty. While it is null, the next session that reports a position takes its role. */
  dutySessionId: string | null;
  /** Where the driver is advised to wait while idle. */
  suggestedStopId: string | null;
  suspendedAt: Date | null;
  /** Set from account deletion until the operator has paid the driver's last statement. */
  payoutPhone: string | null;
  createdAt: Date;
}

export type DriverRow = Selectable<DriversTable>;

/** The latest position of each driver. */
interface DriverPositionsTable {
  driverId: string;
  markerId: Generated<string>;
  lat: number;
  lng: number;
  headingDegrees: number | null;
  isAccurate: boolean;
  /** The time of the GPS fix that gave `lat` and `lng`. */
  recordedAt: Date;
  /** When the server last received a report, whether or not the report moved the car. */
  reportedAt: Date;
}

export type DriverPositionRow = Selectable<DriverPositionsTable>;

interface DriverPhotosTable {
  driverId: string;
  /** New for each upload, so a URL that contains it can be cached without limit. */
  id: string;
  /** A WebP image. */
  content: Buffer;
}

export interface DriverTables {
  drivers: DriversTable;
  driverPositions: DriverPositionsTable;
  driverPhotos: DriverPhotosTable;
}

import type { BandFares, Boundary, FareBand, MapRoad, StopCategory } from '@campus-ride/domain/campuses/schemas';
import type { ServicePeriod } from '@campus-ride/domain/service-calendar/schemas';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { RoadNetwork } from '../../features/routing/road-network.ts';

interface CampusesTable {
  id: Generated<string>;
  slug: string;
  name: string;
  version: Generated<number>;
  isLive: boolean;
  boundary: JSONColumnType<Boundary>;
  shortMaxMeters: number;
  maxDetourSeconds: number;
  advanceDiscountMinutes: number;
  serviceHours: JSONColumnType<ServicePeriod[], string | undefined>;
  /** Scheduled pickups for each slot. Null selects the default, which follows the number of drivers. */
  pickupCapacity: number | null;
  operatorSmsNumber: string;
  offCampusSeatPricePesewas: number;
  offCampusMinSeatCount: number;
  commissionBasisPoints: Generated<number>;
  /** The most that a driver earns for a pass seat. Null stands for the band's `sharedSoloPesewas`. */
  shortPassSeatEarningsPesewas: number | null;
  longPassSeatEarningsPesewas: number | null;
  /** Empty if a new rider may have any email address. */
  allowedEmailDomains: Generated<string[]>;
  /** The campus.json keys that staff have edited since an import last set them. */
  editedKeys: Generated<string[]>;
}

interface FareTablesTable extends BandFares {
  campusId: string;
  band: FareBand;
}

interface StopsTable {
  id: Generated<string>;
  campusId: string;
  /** The name without case, accents or punctuation. It identifies the stop across imports. */
  nameKey: string;
  name: string;
  category: StopCategory;
  aliases: Generated<string[]>;
  roadName: string | null;
  lat: number;
  lng: number;
  isActive: boolean;
  /** Staff added, changed or removed the stop after the last import. */
  isEdited: Generated<boolean>;
}

export type StoredStop = Selectable<StopsTable>;

interface PassProductsTable {
  id: Generated<string>;
  campusId: string;
  slug: string;
  kind: 'bundle' | 'pass';
  rideCount: number | null;
  dayCount: number | null;
  pricePesewas: number;
  isActive: boolean;
}

interface RoadNetworksTable {
  campusId: string;
  network: JSONColumnType<RoadNetwork>;
}

interface CampusMapsTable {
  campusId: string;
  roads: JSONColumnType<MapRoad[]>;
  parks: string[];
  water: string[];
  buildings: string[];
}

export interface CampusTables {
  campuses: CampusesTable;
  fareTables: FareTablesTable;
  stops: StopsTable;
  passProducts: PassProductsTable;
  roadNetworks: RoadNetworksTable;
  campusMaps: CampusMapsTable;
}

import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface RoadClosuresTable {
  id: Generated<string>;
  campusId: string;
  /** The closed stretch, in both directions. Coordinates stay valid after a map import, unlike edge indexes. */
  path: JSONColumnType<Coordinates[]>;
  message: string;
  startsAt: Date;
  /** Exclusive. Equal to `startsAt` for a closure that was ended before it began. */
  endsAt: Date;
}
export type RoadClosureRow = Selectable<RoadClosuresTable>;

export interface RoadClosureTables {
  roadClosures: RoadClosuresTable;
}

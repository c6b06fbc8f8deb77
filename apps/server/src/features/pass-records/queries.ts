import { passProductSchema, passSchema, type Pass, type PassProduct } from '@campus-ride/domain/passes/schemas';
import { selectPass } from '@campus-ride/domain/passes/select-pass';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** The products on sale at the user's campus: bundles first, cheapest first. */
export async function listPassProducts(database: Database, userId: string): Promise<PassProduct[]> {
  const rows = await database
    .selectFrom('passProducts')
    .innerJoin('users', 'users.campusId', 'passProducts.campusId')
    .innerJoin('campuses', 'campuses.id', 'passProducts.campusId')
    .selectAll('passProducts')
    .where('users.id', '=', userId)
    .where('passProducts.isActive', '=', true)
    .where('campuses.isLive', '=', true)
    .orderBy('kind')
    .orderBy('pricePesewas')
    .execute();
  return rows.map((row) => passProductSchema.parse(row));
}

/** Oldest first. */
export async function listActivePasses(database: Database, userId: string, activeAt: Date): Promise<Pass[]> {
  const rows = await database
    .selectFrom('passes')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('passReservations')
        .select(sql<number>`count(*)::integer`.as('count'))
        .whereRef('passId', '=', 'passes.id')
        .where('consumedAt', 'is', null)
        .as('reservedRideCount'),
    )
    .where('userId', '=', userId)
    .where((builder) => builder('ridesLeft', '>', 0).or('expiresAt', '>', activeAt))
    .orderBy('sequenceNumber')
    .execute();
  return rows.map((row) => passSchema.parse({ ...row, expiresAt: row.expiresAt?.toISOString() }));
}

export interface PassTrip {
  userId: string;
  campusId: string;
  /** The booked pickup time. A pass that is valid then is honoured however late the driver is. */
  pickupAt: Date;
}

export async function findUsablePass(database: Database, trip: PassTrip): Promise<Pass | null> {
  return selectPass(await listActivePasses(database, trip.userId, trip.pickupAt), trip);
}

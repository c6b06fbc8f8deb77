import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { InsertObject } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { listOpenBookings } from '../booking-records/queries.ts';
import { findUsablePass, listActivePasses } from '../pass-records/queries.ts';

/** Each open booking that an unlimited pass now covers stops holding a bundle's ride. */
async function releaseCoveredBundleRides(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;

  for (const booking of await listOpenBookings(database, userId)) {
    const pass = await findUsablePass(database, {
      userId,
      campusId: booking.campusId,
      pickupAt: getPickupTime(booking),
    });
    if (pass?.kind !== 'pass') continue;

    await database
      .updateTable('passReservations')
      .set({ passId: pass.id })
      .where((builder) => builder.and({ bookingId: booking.id, userId }))
      .execute();
  }
}

async function insertPass(database: Database, values: InsertObject<Tables, 'passes'>): Promise<string> {
  const { id } = await database.insertInto('passes').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

/** Adds a bundle, starts a pass, or extends the campus's active pass. Returns its id. The caller holds `lockWallet`. */
export async function grantPass(
  transaction: TransactionContext,
  userId: string,
  product: PassProduct,
): Promise<string> {
  const { database, now } = transaction;
  const passValues = { userId, campusId: product.campusId, productId: product.id, kind: product.kind, createdAt: now };
  publishResourceChange(transaction, userId, 'passes');

  if (product.kind === 'bundle') {
    const { rideCount } = product;
    return insertPass(database, { ...passValues, rideCount, ridesLeft: rideCount });
  }

  const activePass = (await listActivePasses(database, userId, now))
    .filter((pass) => pass.kind === 'pass')
    .find((pass) => pass.campusId === product.campusId);
  const validity = {
    dayCount: (activePass?.dayCount ?? 0) + product.dayCount,
    expiresAt: addMilliseconds(new Date(activePass?.expiresAt ?? now), product.dayCount * DAY_MS),
  };

  if (activePass) await database.updateTable('passes').set(validity).where('id', '=', activePass.id).execute();
  const passId = activePass?.id ?? (await insertPass(database, { ...passValues, ...validity }));

  await releaseCoveredBundleRides(transaction, userId);
  return passId;
}

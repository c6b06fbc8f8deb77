import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { addMilliseconds, DAY_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { listActivePasses } from './queries.ts';

/** Adds a bundle, starts a pass, or extends the campus's active pass. The caller holds `lockWallet`. */
export async function grantPass(transaction: TransactionContext, userId: string, product: PassProduct): Promise<void> {
  const { database, now } = transaction;
  const passValues = { userId, campusId: product.campusId, productId: product.id, kind: product.kind, createdAt: now };
  publishResourceChange(transaction, userId, 'passes');

  if (product.kind === 'bundle') {
    const { rideCount } = product;
    await database
      .insertInto('passes')
      .values({ ...passValues, rideCount, ridesLeft: rideCount })
      .execute();
    return;
  }

  const activePass = (await listActivePasses(database, userId, now))
    .filter((pass) => pass.kind === 'pass')
    .find((pass) => pass.campusId === product.campusId);
  const validity = {
    dayCount: (activePass?.dayCount ?? 0) + product.dayCount,
    expiresAt: addMilliseconds(new Date(activePass?.expiresAt ?? now), product.dayCount * DAY_MS),
  };

  if (activePass) {
    await database.updateTable('passes').set(validity).where('id', '=', activePass.id).execute();
  } else {
    await database
      .insertInto('passes')
      .values({ ...passValues, ...validity })
      .execute();
  }
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import { MAX_PIN_COUNT, type Pin } from '@campus-ride/domain/pins/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { lockUser } from '../auth/queries.ts';
import { getLiveCampus } from '../campuses/get-campus.ts';
import { listPins, PIN_COLUMNS } from './queries.ts';
import { assertValidPinPosition } from './resolve-location.ts';

export function createPin(context: CoreContext, ownerId: string, pin: Pin): Promise<Pin> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await claimRequestId(transaction, pin.id);
    await lockUser(transaction, ownerId);

    const ownedPins = await listPins(database, ownerId);
    const existingPin = ownedPins.find(({ id }) => id === pin.id);
    if (existingPin) return existingPin;
    if (ownedPins.length >= MAX_PIN_COUNT) {
      throw new ApiError('PIN_LIMIT_REACHED', `user ${ownerId} already has ${MAX_PIN_COUNT} pins`);
    }

    const campus = await getLiveCampus(database, pin.campusId);
    assertValidPinPosition(campus, await transaction.routerProvider.getRouter(campus, null), pin);

    return database
      .insertInto('pins')
      .values({ ...pin, ownerId, createdAt: transaction.now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(PIN_COLUMNS)
      .executeTakeFirstOrThrow(() => new ApiError('ID_CONFLICT', `pin id ${pin.id} is in use`));
  });
}

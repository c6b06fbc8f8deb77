import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { findUserByEmail, findUserByPhone } from '../auth/queries.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';

export interface DriverRegistration {
  name: string;
  email: string;
  phone: string;
  campusId: string;
  vehicleModel: string;
  vehicleColor: string;
  plate: string;
}

async function assertSignInPossible(database: Database, { email, phone }: DriverRegistration): Promise<void> {
  const phoneOwnerEmail = (await findUserByPhone(database, phone))?.email;
  if (phoneOwnerEmail && phoneOwnerEmail !== email) {
    const message = `the phone number belongs to the account of ${phoneOwnerEmail}; "user reset-email" corrects its email`;
    throw new ApiError('PHONE_IN_USE', message);
  }

  const emailOwner = await findUserByEmail(database, email);
  if (emailOwner && emailOwner.phone !== phone) {
    const message = `the account of ${email} has a different phone number; "user reset-phone" corrects it`;
    throw new ApiError('PHONE_MISMATCH', message);
  }
  if (emailOwner?.suspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `the account of ${email} is suspended; run "user reinstate" first`);
  }
}

async function saveAccount({ database, now }: TransactionContext, registration: DriverRegistration): Promise<string> {
  const { name, email, phone, campusId } = registration;
  const user = await database
    .insertInto('users')
    .values({ name, email, phone, campusId, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ name, campusId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

/**
 * Creates the account if `email` has none. For an existing driver it replaces the details and lifts any suspension.
 * Returns the driver id, which is the account's user id.
 */
export function registerDriver(context: CoreContext, registration: DriverRegistration): Promise<string> {
  return runInTransaction(context, async (transaction) => {
    await assertSignInPossible(transaction.database, registration);
    const userId = await saveAccount(transaction, registration);
    const { campusId, vehicleModel, vehicleColor, plate } = registration;
    const details = { campusId, vehicleModel, vehicleColor, plate, suspendedAt: null };

    const driver = await transaction.database
      .insertInto('drivers')
      .values({ ...details, userId, createdAt: transaction.now })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(details).where('drivers.onDutySince', 'is', null))
      .returning('userId')
      .executeTakeFirst();
    if (!driver) {
      throw new ApiError(
        'DRIVER_HAS_ACTIVE_RIDE',
        `driver ${registration.email} must go off duty before their details change`,
      );
    }

    await markDriverChanged(transaction, userId);
    return userId;
  });
}

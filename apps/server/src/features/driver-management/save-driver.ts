import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DriverDetails } from '@campus-ride/domain/console/drivers';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { rethrowPhoneConflict } from '../auth/rethrow-phone-conflict.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { lockDriverInScope } from './lock-driver.ts';
import {
  formatDriverFields,
  planDriverChange,
  planRegistration,
  type DriverChange,
  type DriverRegistration,
} from './plan-registration.ts';

interface SavedDriver extends DriverChange {
  /** Also the account's user id. */
  driverId: string;
}

/** A driver can ride on another campus, so the account's campus changes only with the one that they drive on. */
export async function saveAccountValues(
  transaction: TransactionContext,
  userId: string,
  { action, values, changedFields }: DriverChange,
): Promise<void> {
  const isCampusChanged = action === 'add' || changedFields.includes('campusId');
  const columns = { name: values.name, campusId: isCampusChanged ? values.campusId : undefined };
  await transaction.database.updateTable('users').set(columns).where('id', '=', userId).execute();
  publishResourceChange(transaction, userId, 'profile');
}

async function saveDriverChange(transaction: TransactionContext, userId: string, change: DriverChange): Promise<void> {
  const { database, now } = transaction;
  const { campusId, vehicleModel, vehicleColor, plate, seatCapacity, licenseExpiresOn, insuranceExpiresOn } =
    change.values;
  const columns = { campusId, vehicleModel, vehicleColor, plate, seatCapacity, licenseExpiresOn, insuranceExpiresOn };

  await saveAccountValues(transaction, userId, change);
  await database
    .insertInto('drivers')
    .values({ ...columns, userId, createdAt: now })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  await markDriverChanged(transaction, userId);
}

/** Returns the id of the account of `email`, if any. The driver's row lock keeps a duty period from starting. */
async function lockAccountAndDriver({ database }: TransactionContext, email: string): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (user) {
    await database.selectFrom('drivers').select('userId').where('userId', '=', user.id).forNoKeyUpdate().execute();
  }
  return user?.id;
}

async function createAccount(
  { database, now }: TransactionContext,
  { email, phone }: DriverRegistration,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, phone, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('EMAIL_IN_USE', 'a concurrent request created an account with this email'),
    )
    .catch(rethrowPhoneConflict);
  return id;
}

/** Creates the account if `email` has none, and replaces the details of an existing driver. A suspension stays. */
export async function saveRegistration(
  transaction: TransactionContext,
  registration: DriverRegistration,
  scope: CampusScope,
): Promise<SavedDriver> {
  const userId = await lockAccountAndDriver(transaction, registration.email);
  const change = await planRegistration(transaction.database, registration, scope);
  const driverId = userId ?? (await createAccount(transaction, registration));
  if (change.action !== 'none') await saveDriverChange(transaction, driverId, change);
  return { ...change, driverId };
}

export async function recordDriverChange(
  transaction: TransactionContext,
  driver: SavedDriver,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { action, driverId, values, changedFields } = driver;
  if (action === 'none') return;
  await recordAuditEntry(transaction, actor, {
    action: action === 'add' ? 'driver.add' : 'driver.edit',
    campusId: values.campusId,
    subject: { type: 'driver', id: driverId },
    reason,
    details: action === 'add' ? {} : { changed: formatDriverFields(changedFields) },
  });
}

export async function addOrUpdateDriver(
  transaction: TransactionContext,
  registration: DriverRegistration,
  request: OperatorRequest,
): Promise<SavedDriver> {
  const driver = await saveRegistration(transaction, registration, request.actor);
  await recordDriverChange(transaction, driver, request);
  return driver;
}

/** Returns the driver's id. Throws, which rolls the transaction back, if it would change an existing driver. */
export async function addDriver(
  transaction: TransactionContext,
  registration: DriverRegistration,
  request: OperatorRequest,
): Promise<string> {
  const { action, driverId } = await addOrUpdateDriver(transaction, registration, request);
  if (action === 'update') {
    throw new ApiError('DRIVER_ALREADY_REGISTERED', `user ${driverId} is a driver with other details`);
  }
  return driverId;
}

export async function editDriver(
  transaction: TransactionContext,
  { id: driverId, ...details }: DriverDetails & { id: string },
  request: OperatorRequest,
): Promise<void> {
  const driver = await lockDriverInScope(transaction.database, driverId, request.actor);
  const change = planDriverChange(driver, { ...details, campusId: driver.campusId });
  if (change.action === 'none') return;

  await saveDriverChange(transaction, driverId, change);
  await recordDriverChange(transaction, { ...change, driverId }, request);
}

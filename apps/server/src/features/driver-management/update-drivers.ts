import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { markDriversChanged } from '../drivers/mark-driver-changed.ts';
import { planDriverChange, planRegistration, type DriverRegistration, type DriverValues } from './plan-registration.ts';
import { recordDriverChange, saveAccountValues } from './save-driver.ts';

/** Runs three statements for any number of drivers. */
async function saveDriverRows(
  transaction: TransactionContext,
  valuesByDriverId: Map<string, DriverValues>,
): Promise<void> {
  const { database } = transaction;
  const isUpdated = sql<boolean>`user_id = any(${[...valuesByDriverId.keys()]})`;
  const storedDrivers = await database.selectFrom('drivers').selectAll().where(isUpdated).forNoKeyUpdate().execute();

  const rows = storedDrivers.map((driver) => {
    const values = valuesByDriverId.get(driver.userId);
    if (!values) throw new Error(`valuesByDriverId has no entry for driver ${driver.userId}`);
    // This throws if the driver has gone on duty since the change was first planned.
    const { plate } = planDriverChange({ ...driver, name: values.name }, values).values;

    const {
      campusId,
      vehicleModel,
      vehicleColor,
      seatCapacity = driver.seatCapacity,
      licenseExpiresOn = driver.licenseExpiresOn,
      insuranceExpiresOn = driver.insuranceExpiresOn,
    } = values;
    const { userId, createdAt } = driver;
    return {
      userId,
      createdAt,
      campusId,
      vehicleModel,
      vehicleColor,
      plate,
      seatCapacity,
      licenseExpiresOn,
      insuranceExpiresOn,
    };
  });

  await database
    .insertInto('drivers')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((builder) => ({
        campusId: builder.ref('excluded.campusId'),
        vehicleModel: builder.ref('excluded.vehicleModel'),
        vehicleColor: builder.ref('excluded.vehicleColor'),
        plate: builder.ref('excluded.plate'),
        seatCapacity: builder.ref('excluded.seatCapacity'),
        licenseExpiresOn: builder.ref('excluded.licenseExpiresOn'),
        insuranceExpiresOn: builder.ref('excluded.insuranceExpiresOn'),
      })),
    )
    .execute();
  await markDriversChanged(transaction, isUpdated, {});
}

/** Updates existing drivers. Bookings wait for the campus lock, so the statements for each driver run before it. */
export async function updateDrivers(
  transaction: TransactionContext,
  { campusId, drivers }: { campusId: string; drivers: Omit<DriverRegistration, 'campusId'>[] },
  request: OperatorRequest,
): Promise<void> {
  const { database } = transaction;
  const users = await database
    .selectFrom('users')
    .select(['id', 'email'])
    .where(
      'email',
      'in',
      drivers.map(({ email }) => email),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const valuesByDriverId = new Map<string, DriverValues>();

  for (const driver of drivers) {
    const driverId = users.find(({ email }) => email === driver.email)?.id;
    const change = await planRegistration(database, { ...driver, campusId }, request.actor);
    if (!driverId || change.action === 'add') throw new ApiError('NOT_FOUND', 'a driver was deleted after the preview');

    await saveAccountValues(transaction, driverId, change);
    await recordDriverChange(transaction, { ...change, driverId }, request);
    valuesByDriverId.set(driverId, change.values);
  }

  // Dispatch also updates several drivers' rows, in another order. The campus lock prevents a deadlock with it.
  await lockCampus(database, campusId);
  await saveDriverRows(transaction, valuesByDriverId);
}

import { ApiError } from '@campus-ride/domain/api/api-error';
import { driverDetailsSchema, type NewDriver } from '@campus-ride/domain/console/drivers';
import { parsePlate } from '@campus-ride/domain/drivers/plate';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { findUserByEmail, findUserByPhone } from '../auth/queries.ts';
import { isInScope, type CampusScope } from '../campuses/campus-scope.ts';

export interface DriverRegistration extends NewDriver {
  campusId: string;
}

export type DriverValues = Omit<DriverRegistration, 'email' | 'phone'>;
type DriverField = keyof DriverValues;
type StoredDriver = DriverRow & Pick<UserRow, 'name'>;

export interface DriverChange {
  action: 'add' | 'update' | 'none';
  /** With the plate normalised. */
  values: DriverValues;
  /** Empty for a new driver. */
  changedFields: DriverField[];
}

const DRIVER_FIELDS: DriverField[] = [...driverDetailsSchema.keyof().options, 'campusId'];
/** Dispatch and riders rely on these during a duty period. */
const OFF_DUTY_FIELDS: DriverField[] = ['campusId', 'vehicleModel', 'vehicleColor', 'plate', 'seatCapacity'];

const FIELD_LABELS: Record<DriverField, string> = {
  name: 'name',
  campusId: 'campus',
  vehicleModel: 'vehicle',
  vehicleColor: 'colour',
  plate: 'plate',
  seatCapacity: 'seats',
  licenseExpiresOn: 'licence expiry',
  insuranceExpiresOn: 'insurance expiry',
};

export function formatDriverFields(fields: DriverField[]): string {
  return fields.map((field) => FIELD_LABELS[field]).join(', ');
}

/** A stored plate may predate validation, and stays acceptable until it is edited. */
function normalizePlate(text: string, storedPlate: string | undefined): string {
  const plate = text === storedPlate ? text : parsePlate(text);
  if (plate) return plate;
  throw new ApiError('PLATE_INVALID', `plate must be a Ghanaian number plate such as GR 1937-25, received "${text}"`);
}

export function planDriverChange(storedDriver: StoredDriver | undefined, requestedValues: DriverValues): DriverChange {
  const values = { ...requestedValues, plate: normalizePlate(requestedValues.plate, storedDriver?.plate) };
  if (!storedDriver) return { action: 'add', values, changedFields: [] };

  const changedFields = DRIVER_FIELDS.filter(
    (field) => values[field] !== undefined && values[field] !== storedDriver[field],
  );
  if (storedDriver.onDutySince && changedFields.some((field) => OFF_DUTY_FIELDS.includes(field))) {
    throw new ApiError('DRIVER_ON_DUTY', 'the driver must go off duty before their car or campus changes');
  }
  return { action: changedFields.length > 0 ? 'update' : 'none', values, changedFields };
}

async function assertPhoneAvailable(
  database: Database,
  { email, phone }: NewDriver,
  scope: CampusScope,
): Promise<void> {
  const owner = await findUserByPhone(database, phone);
  if (!owner?.email || owner.email === email) return;

  const message = isInScope(scope, owner.campusId)
    ? `the phone number belongs to the account of ${owner.email}; reset that account's email if it is wrong`
    : 'the phone number belongs to an account of another campus';
  throw new ApiError('PHONE_IN_USE', message);
}

function assertAccountUsable(user: UserRow, { email, phone }: NewDriver): void {
  if (user.phone !== phone) {
    throw new ApiError(
      'PHONE_MISMATCH',
      `the account of ${email} has a different phone number; reset it if it is wrong`,
    );
  }
  if (user.suspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `the account of ${email} is suspended; reinstate it first`);
  }
}

/** Throws if the registration cannot be saved, and stores nothing. */
export async function planRegistration(
  database: Database,
  registration: DriverRegistration,
  scope: CampusScope,
): Promise<DriverChange> {
  await assertPhoneAvailable(database, registration, scope);
  const user = await findUserByEmail(database, registration.email);
  if (!user) return planDriverChange(undefined, registration);

  const driver = await database.selectFrom('drivers').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const currentCampusId = driver?.campusId ?? user.campusId;
  if (currentCampusId && !isInScope(scope, currentCampusId)) {
    throw new ApiError('EMAIL_IN_USE', 'the email belongs to an account of another campus');
  }
  assertAccountUsable(user, registration);
  return planDriverChange(driver && { ...driver, name: user.name }, registration);
}

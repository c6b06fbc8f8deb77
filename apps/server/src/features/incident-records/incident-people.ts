import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { Database } from '../../database/schema.ts';
import type { IncidentPersonRow } from '../../database/tables/incidents.ts';
import type { RideRow } from '../../database/tables/rides.ts';
import { getUser } from '../auth/queries.ts';

type NewIncidentPerson = Pick<IncidentPersonRow, 'role' | 'name' | 'phone'> &
  Partial<Pick<IncidentPersonRow, 'userId' | 'vehicle' | 'plate'>>;

/** Keeps the first copy of a person who is added twice. */
export async function addIncidentPerson(
  database: Database,
  incidentId: string,
  person: NewIncidentPerson,
): Promise<void> {
  await database
    .insertInto('incidentPeople')
    .values({ ...person, incidentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Does nothing for a deleted account. */
export async function addIncidentRider(database: Database, incidentId: string, userId: string): Promise<void> {
  const { name, phone } = await getUser(database, userId);
  if (phone !== null) await addIncidentPerson(database, incidentId, { role: 'rider', userId, name, phone });
}

/** Does nothing for a deleted account. */
export async function addIncidentDriver(
  database: Database,
  incidentId: string,
  userId: string,
  { vehicleColor, vehicleModel, plate }: Pick<RideRow, 'vehicleColor' | 'vehicleModel' | 'plate'>,
): Promise<void> {
  const { name, phone } = await getUser(database, userId);
  if (phone === null) return;

  const vehicle = formatVehicle({ color: vehicleColor, model: vehicleModel });
  await addIncidentPerson(database, incidentId, { role: 'driver', userId, name, phone, vehicle, plate });
}

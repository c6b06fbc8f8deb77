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
export async function addIncidentUser(
  database: Database,
  incidentId: string,
  person: Omit<NewIncidentPerson, 'name' | 'phone'> & { userId: string },
): Promise<void> {
  const { name, phone } = await getUser(database, person.userId);
  if (phone !== null) await addIncidentPerson(database, incidentId, { ...person, name, phone });
}

export function addIncidentDriver(
  database: Database,
  incidentId: string,
  userId: string,
  { vehicleColor, vehicleModel, plate }: Pick<RideRow, 'vehicleColor' | 'vehicleModel' | 'plate'>,
): Promise<void> {
  const vehicle = formatVehicle({ color: vehicleColor, model: vehicleModel });
  return addIncidentUser(database, incidentId, { role: 'driver', userId, vehicle, plate });
}

import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';

export interface CarDetails {
  driverName: string;
  vehicle: string;
  plate: string;
}

export async function findBookingCar(database: Database, { rideId }: BookingRow): Promise<CarDetails | null> {
  if (rideId === null) return null;

  const ride = await database
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'rides.driverId')
    .select(['name', 'vehicleColor as color', 'vehicleModel as model', 'plate'])
    .where('rides.id', '=', rideId)
    .executeTakeFirstOrThrow();
  return { driverName: ride.name ?? 'Driver', vehicle: formatVehicle(ride), plate: ride.plate };
}

export function findBookingDriverPhoto(
  database: Database,
  { driverId }: BookingRow,
): Promise<{ id: string; content: Buffer } | undefined> {
  return database
    .selectFrom('driverPhotos')
    .select(['id', 'content'])
    .where('driverId', '=', driverId)
    .executeTakeFirst();
}

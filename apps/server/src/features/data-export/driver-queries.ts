import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildDriverQueries(database: Database, userId: string): ExportQueries {
  const rideIds = database.selectFrom('rides').select('id').where('driverId', '=', userId);

  return {
    drivers: database
      .selectFrom('drivers')
      .select([
        'vehicleModel',
        'vehicleColor',
        'plate',
        'seatCapacity',
        'licenseExpiresOn',
        'insuranceExpiresOn',
        'ratingSum',
        'ratingCount',
        'suspendedAt',
        'createdAt',
      ])
      .where('userId', '=', userId),
    driverPhotos: database
      .selectFrom('driverPhotos')
      .select(sql`encode(content, 'base64')`.as('base64Webp'))
      .where('driverId', '=', userId),
    driverPositions: database
      .selectFrom('driverPositions')
      .select(['lat', 'lng', 'recordedAt'])
      .where('driverId', '=', userId),
    rides: database
      .selectFrom('rides')
      .select(['id', 'plate', 'startedAt', 'endedAt'])
      .where('driverId', '=', userId)
      .orderBy('startedAt'),
    ridePositions: database
      .selectFrom('ridePositions')
      .select(['lat', 'lng', 'recordedAt'])
      .where('rideId', 'in', rideIds)
      .orderBy('recordedAt'),
    offers: database.selectFrom('offers').select(['bookingId', 'status', 'createdAt']).where('driverId', '=', userId),
    bookingRemovals: database
      .selectFrom('bookingRemovals')
      .select(['bookingId', 'cause', 'createdAt'])
      .where('driverId', '=', userId),
    breakdownReports: database
      .selectFrom('breakdownReports')
      .select(['bookingId', 'createdAt'])
      .where('driverId', '=', userId),
  };
}

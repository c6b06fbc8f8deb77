import { findPaintColor } from '@campus-ride/domain/drivers/find-paint-color';
import { listCarShapes, type CarShape } from '@campus-ride/domain/drivers/list-car-shapes';
import type { Database } from '../../database/schema.ts';
import type { TrackedBooking } from './find-tracked-booking.ts';

interface CarAppearance {
  photoPath?: string;
  /** Undefined for a colour that `findPaintColor` does not know. */
  carShapes?: CarShape[];
}

export async function findCarAppearance(
  database: Database,
  { link, booking }: Pick<TrackedBooking, 'link' | 'booking'>,
): Promise<CarAppearance | undefined> {
  const ride = await database
    .selectFrom('rides')
    .leftJoin('driverPhotos', 'driverPhotos.driverId', 'rides.driverId')
    .select(['vehicleColor', 'driverPhotos.id as photoId'])
    .where('rides.id', '=', booking.rideId)
    .executeTakeFirst();
  if (!ride) return undefined;

  const paintColor = findPaintColor(ride.vehicleColor);
  return {
    // The query changes the URL for a new driver or photo, so a browser can cache the response.
    photoPath: ride.photoId === null ? undefined : `/t/${link.token}/driver-photo?photoId=${ride.photoId}`,
    carShapes: paintColor === undefined ? undefined : listCarShapes(paintColor),
  };
}

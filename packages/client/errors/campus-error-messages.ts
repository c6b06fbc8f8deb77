import type { CAMPUS_ERROR_STATUSES } from '@campus-ride/domain/campuses/error-codes';
import { MAX_ROAD_DISTANCE_METERS } from '@campus-ride/domain/campuses/trip-location';
import { MAX_PIN_COUNT } from '@campus-ride/domain/pins/schemas';
import type { ErrorMessages } from './error-messages';

export const CAMPUS_ERROR_MESSAGES: ErrorMessages<typeof CAMPUS_ERROR_STATUSES> = {
  CAMPUS_NOT_LIVE: 'Rides aren’t running on this campus right now.',
  STOP_UNAVAILABLE: 'That stop is no longer served. Choose another.',
  PIN_OFF_CAMPUS: 'Pins must be on campus',
  PIN_FAR_FROM_ROAD: `A car can’t get there. Move the pin to within ${MAX_ROAD_DISTANCE_METERS} m of a road.`,
  PIN_LIMIT_REACHED: `You can save up to ${MAX_PIN_COUNT} pins. Delete one first.`,
};

import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { buildOwnerLocations, type LocationPair } from '../booking-records/location-views.ts';
import { quoteTrip, type QuoteContext } from './quote-trip.ts';

/**
 * The current names and prices of a saved trip or a routine. One that cannot be quoted keeps its stored names and has
 * a null `tariff`, so that its owner can still see and delete it.
 */
export async function quoteStoredTrip(
  context: QuoteContext,
  owner: { campus: Campus; userId: string },
  { pickup, dropOff }: LocationPair,
): Promise<LocationPair & { tariff: Tariff | null }> {
  try {
    const trip = await quoteTrip(context, owner, { pickup, dropOff, pickupAt: null });
    return { ...buildOwnerLocations(trip), tariff: trip.tariff };
  } catch (error) {
    if (error instanceof ApiError) return { pickup, dropOff, tariff: null };
    throw error;
  }
}

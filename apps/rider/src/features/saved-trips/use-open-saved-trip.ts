import type { SavedTrip } from '@campus-ride/domain/saved-trips/schemas';
import { router } from 'expo-router';
import { useCreateTripParams } from '../trip-plan/use-create-trip-params';

/** Returns a function that opens Trip options, where the rider can change the trip before booking it. */
export function useOpenSavedTrip(trip: SavedTrip): () => void {
  const createTripParams = useCreateTripParams();
  return () => router.navigate({ pathname: '/options', params: createTripParams(trip) });
}

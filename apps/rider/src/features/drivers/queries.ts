import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { SAVE_DATA_SETTING } from '@campus-ride/client/settings/save-data-setting';
import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import { estimatePickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { PickupEstimate, PickupEstimateRequest } from '@campus-ride/domain/dispatch/schemas';
import { listNearbyCarsEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { NearbyCar } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { keepPreviousData, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

const NEARBY_CARS_POLLING_INTERVAL_MS = 5 * SECOND_MS;
const ESTIMATE_POLLING_INTERVAL_MS = 15 * SECOND_MS;
const SAVE_DATA_POLLING_INTERVAL_MS = MINUTE_MS;

/**
 * Polls while the calling screen is focused and `fetchData` is set. Undefined while loading, disconnected or failing,
 * when old data would mislead.
 */
function usePolledData<Data extends object>(
  queryKey: QueryKey,
  fetchData: (() => Promise<Data>) | null,
  intervalMs: number,
): Data | undefined {
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const [isSavingData] = useStoredValue(SAVE_DATA_SETTING);

  const { data, isError } = useQuery({
    queryKey,
    queryFn: fetchData ?? skipToken,
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: isSavingData ? SAVE_DATA_POLLING_INTERVAL_MS : intervalMs,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
  return fetchData && isConnected && !isError ? data : undefined;
}

/** The server receives the nearest stop, never `position`. */
export function useNearbyCars(position: Coordinates | null, { isEnabled = true } = {}): NearbyCar[] | undefined {
  const api = useApi();
  const { id, stops } = useCampus();
  const stopId = position ? findNearestStop(stops, position)?.id : undefined;

  async function fetchCars(): Promise<NearbyCar[]> {
    return (await api.request(listNearbyCarsEndpoint, { params: { id }, querystring: { stopId } })).cars;
  }

  return usePolledData(['nearbyCars', id, stopId], isEnabled ? fetchCars : null, NEARBY_CARS_POLLING_INTERVAL_MS);
}

export function usePickupEstimate(request: PickupEstimateRequest | null): PickupEstimate | undefined {
  const api = useApi();
  const fetchEstimate =
    request && ((): Promise<PickupEstimate> => api.request(estimatePickupEndpoint, { body: request }));
  return usePolledData(['pickupEstimates', request], fetchEstimate, ESTIMATE_POLLING_INTERVAL_MS);
}

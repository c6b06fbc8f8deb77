import { useApi } from '@campus-ride/client/api/use-api';
import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useIsOnline } from '@campus-ride/client/query/use-is-online';
import { SAVE_DATA_SETTING } from '@campus-ride/client/settings/save-data-setting';
import { useStoredValue } from '@campus-ride/client/storage/use-stored-value';
import { findNearestStop } from '@campus-ride/domain/campuses/find-nearest-stop';
import { listNearbyCarsEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { NearbyCar } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

const POLLING_INTERVAL_MS = 5 * SECOND_MS;
const SAVE_DATA_POLLING_INTERVAL_MS = MINUTE_MS;

/**
 * Polls while the calling screen is focused. Undefined while loading, offline or failing, when old positions would
 * mislead. The server receives the nearest stop, never `position`.
 */
export function useNearbyCars(position: Coordinates | null, { isEnabled = true } = {}): NearbyCar[] | undefined {
  const api = useApi();
  const campus = useCampus();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isSavingData] = useStoredValue(SAVE_DATA_SETTING);
  const stopId = position ? findNearestStop(campus.stops, position)?.id : undefined;

  const { data, isError } = useQuery({
    queryKey: ['nearbyCars', campus.id, stopId],
    queryFn: () => api.request(listNearbyCarsEndpoint, { params: { id: campus.id }, querystring: { stopId } }),
    enabled: isEnabled && isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: isSavingData ? SAVE_DATA_POLLING_INTERVAL_MS : POLLING_INTERVAL_MS,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
  return isEnabled && isOnline && !isError ? data?.cars : undefined;
}

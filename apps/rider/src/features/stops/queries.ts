import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { locationReferenceSchema, type TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { listDistancesEndpoint, type DistancesById } from '@campus-ride/domain/pins/distance-endpoints';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

export function useDistancesQuery(originLocation: TripLocation | null): UseQueryResult<DistancesById> {
  const api = useApi();
  const campusId = useCampus().id;
  const origin = originLocation && locationReferenceSchema.parse(originLocation);
  return useQuery({
    queryKey: ['distances', campusId, origin],
    queryFn: origin
      ? (): Promise<DistancesById> => api.request(listDistancesEndpoint, { body: { campusId, origin } })
      : skipToken,
    meta: { isPersisted: false },
  });
}

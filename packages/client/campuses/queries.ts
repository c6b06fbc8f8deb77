import { getCampusEndpoint, getCampusMapEndpoint, listCampusesEndpoint } from '@campus-ride/domain/campuses/endpoints';
import type { Campus, CampusMapData, CampusSummary } from '@campus-ride/domain/campuses/schemas';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryExecuteOptions,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { ApiClient } from '../api/api-client';
import { PROFILE_QUERY_KEY } from '../profile/queries';
import { useApi } from '../runtime/use-api';
import { useStoredValue } from '../runtime/use-stored-value';
import { SAVE_DATA_SETTING } from '../settings/save-data-setting';

// On a phone, the platform's tiles already show buildings.
const BUILDINGS_OPTION = Platform.OS === 'web' ? 'include' : 'omit';

const CAMPUS_INDEPENDENT_RESOURCES = new Set<unknown>(['profile', 'campuses', 'permissions']);

export function useCampusesQuery(): UseQueryResult<CampusSummary[]> {
  const api = useApi();
  return useQuery({ queryKey: ['campuses', 'list'], queryFn: () => api.request(listCampusesEndpoint, {}) });
}

function getCampusQueryOptions(api: ApiClient, campusId: string): QueryExecuteOptions<Campus> {
  return {
    queryKey: ['campuses', campusId],
    queryFn: () => api.request(getCampusEndpoint, { params: { id: campusId } }),
  };
}

export function useCampusQuery(campusId: string): UseQueryResult<Campus> {
  return useQuery(getCampusQueryOptions(useApi(), campusId));
}

function isValidOnCampus([resource, id]: QueryKey, campusId: string): boolean {
  return CAMPUS_INDEPENDENT_RESOURCES.has(resource) || (resource === 'campusMaps' && id === campusId);
}

export function useSelectCampusMutation(): UseMutationResult<Profile, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(campusId) {
      // Fetched first, so that the open screens are not replaced by a loading state.
      await queryClient.query({ ...getCampusQueryOptions(api, campusId), networkMode: 'always' });
      return api.request(updateProfileEndpoint, { body: { campusId } });
    },
    onSuccess(profile, campusId) {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      // Pins, saved trips, passes and prices belong to the previous campus.
      void queryClient.resetQueries({ predicate: ({ queryKey }) => !isValidOnCampus(queryKey, campusId) });
    },
  });
}

/** Downloads each version of the map once, and not at all while Save data is on. */
export function useCampusMapQuery({ id, version }: Campus): UseQueryResult<CampusMapData> {
  const api = useApi();
  const [isSavingData] = useStoredValue(SAVE_DATA_SETTING);
  return useQuery({
    queryKey: ['campusMaps', id, version],
    queryFn: () =>
      api.request(getCampusMapEndpoint, { params: { id }, querystring: { version, buildings: BUILDINGS_OPTION } }),
    staleTime: 'static',
    enabled: !isSavingData,
  });
}

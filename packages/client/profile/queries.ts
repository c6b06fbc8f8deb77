import { getProfileEndpoint, updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import type { Profile, ProfileUpdate } from '@campus-ride/domain/profile/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../runtime/use-api';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfileQuery(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => api.request(getProfileEndpoint, {}) });
}

export function useUpdateProfileMutation(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update) => api.request(updateProfileEndpoint, { body: update }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}

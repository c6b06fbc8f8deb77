import type { Endpoint, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { requestApi, type ApiInput } from './request-api';

/** Refetches every query on screen afterwards, also after a failure: a request without a response may have succeeded. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<EndpointResponse<E>, Error, ApiInput<E>> {
  return useMutation({
    mutationFn: (input: ApiInput<E>) => requestApi(endpoint, input),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

import type { ApiClient } from '@campus-ride/client/api/api-client';
import { NetworkError } from '@campus-ride/client/api/network-error';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import {
  cacheDriverState,
  DRIVER_STATE_QUERY_KEY,
  fetchDriverState,
  refetchDriverState,
} from '../../runtime/driver-state-cache';

export type DriverMutation<Variables = void> = UseMutationResult<DriverState, Error, Variables>;

export function useDriverStateQuery(refetchInterval: number | false = false): UseQueryResult<DriverState> {
  const runtime = useAppRuntime();
  return useQuery({ queryKey: DRIVER_STATE_QUERY_KEY, queryFn: () => fetchDriverState(runtime), refetchInterval });
}

/** A request that needs the server's response. Queued actions are sent first, to keep the order of actions. */
export function useDriverMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<DriverState>,
  onError?: (error: Error) => void,
): DriverMutation<Variables> {
  const runtime = useAppRuntime();
  const { actionQueue } = useDriverRuntime();

  return useMutation({
    async mutationFn(variables) {
      if (!(await actionQueue.flushActions())) throw new NetworkError('queued driver actions could not be sent');
      return sendRequest(runtime.api, variables);
    },
    onSuccess: (state) => cacheDriverState(runtime, state),
    onError(error) {
      // The request may have succeeded with its response lost, or failed because the cached state is outdated.
      refetchDriverState(runtime);
      onError?.(error);
    },
  });
}

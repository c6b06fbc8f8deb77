import type { ApiClient } from '@campus-ride/client/api/api-client';
import { NetworkError } from '@campus-ride/client/api/network-error';
import { recoverLostResponse } from '@campus-ride/client/idempotency/recover-lost-response';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { getDriverStateEndpoint } from '@campus-ride/domain/dispatch/endpoints';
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

interface DriverMutationOptions<Variables> {
  sendRequest: (api: ApiClient, variables: Variables) => Promise<DriverState>;
  /** Whether `state` shows that a request without a response was applied. */
  isApplied: (state: DriverState, variables: Variables) => boolean;
  onError?: (error: Error) => void;
}

/** A request that needs the server's response. Queued actions are sent first, to keep the order of actions. */
export function useDriverMutation<Variables = void>({
  sendRequest,
  isApplied,
  onError,
}: DriverMutationOptions<Variables>): DriverMutation<Variables> {
  const runtime = useAppRuntime();
  const { actionQueue } = useDriverRuntime();

  return useMutation({
    async mutationFn(variables) {
      if (!(await actionQueue.flushActions())) throw new NetworkError('queued driver actions could not be sent');
      return recoverLostResponse(sendRequest(runtime.api, variables), {
        fetchRecord: (options) => runtime.api.request(getDriverStateEndpoint, {}, options),
        isApplied: (state) => isApplied(state, variables),
      });
    },
    onSuccess: (state) => cacheDriverState(runtime, state),
    onError(error) {
      // The request may have succeeded with its response lost, or failed because the cached state is outdated.
      refetchDriverState(runtime);
      onError?.(error);
    },
  });
}

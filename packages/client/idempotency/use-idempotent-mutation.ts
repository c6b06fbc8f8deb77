import { useToast } from '@campus-ride/ui/components/states/toast';
import { hashKey, useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { UnknownOutcomeError } from '../api/unknown-outcome-error';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { formatRequestOutcome } from './format-request-outcome';
import type { UnresolvedRequest } from './unresolved-requests';

interface IdempotentMutationOptions<Result, Variables>
  extends
    Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError' | 'onSettled' | 'scope'>,
    Pick<UnresolvedRequest, 'operation' | 'subject'> {
  endsSession?: boolean;
  /** Whatever else the request depends on, such as a booking's id, must be part of `operation`. */
  sendRequest: (variables: Variables, requestId: string) => Promise<Result>;
  /** Replaces `sendRequest` for a request that is known to have been applied, if the server cannot replay it. */
  replayRequest?: (variables: Variables, requestId: string) => Promise<Result>;
}

/**
 * A mutation that is applied at most once although its response is lost. The server must call `claimRequestId`.
 *
 * If the server cannot be asked for the outcome, the mutation fails with an `UnknownOutcomeError`, and later succeeds
 * or resets by itself. If its screen has closed by then, `useRequestResolution` shows the outcome.
 */
export function useIdempotentMutation<Result, Variables = void>({
  operation,
  subject,
  endsSession = false,
  sendRequest,
  replayRequest = sendRequest,
  ...mutationOptions
}: IdempotentMutationOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const { requestTracker } = useAppRuntime();
  const showToast = useToast();
  const repeatMutationRef = useRef<() => void>(null);
  const isMountedRef = useRef(false);
  const mutation = useMutation({
    ...mutationOptions,
    async mutationFn(variables: Variables) {
      const result = await requestTracker.sendRequest(
        { operation, subject, endsSession, inputHash: hashKey([variables]) },
        { send: (id) => sendRequest(variables, id), replay: (id) => replayRequest(variables, id) },
      );
      // A user who left while the request was pending may believe that leaving stopped it.
      if (!isMountedRef.current && subject !== null) showToast(formatRequestOutcome(subject, true));
      return result;
    },
  });

  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
    };
  }, []);

  const unresolvedId = mutation.error instanceof UnknownOutcomeError ? mutation.error.requestId : null;
  const handleOutcome = useEffectEvent((isApplied: boolean) => {
    if (isApplied) repeatMutationRef.current?.();
    else mutation.reset();
  });

  useEffect(() => {
    if (unresolvedId === null) return undefined;
    return requestTracker.watchOutcome(unresolvedId, (isApplied) => handleOutcome(isApplied));
  }, [requestTracker, unresolvedId]);

  function mutate(...parameters: Parameters<typeof mutation.mutate>): void {
    repeatMutationRef.current = (): void => mutation.mutate(...parameters);
    mutation.mutate(...parameters);
  }

  return { ...mutation, mutate };
}

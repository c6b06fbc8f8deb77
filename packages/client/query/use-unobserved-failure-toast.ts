import { useToast } from '@campus-ride/ui/components/states/toast';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { UnknownOutcomeError } from '../api/unknown-outcome-error';
import { isRequestError, isTransientError } from '../errors/classify-error';
import { getErrorMessage } from '../errors/get-error-message';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `isSave` to false for a mutation whose failure does not matter once its screen has closed. */
    mutationMeta: { isSave?: boolean };
  }
}

function formatSaveFailure(error: unknown): string {
  if (error instanceof UnknownOutcomeError) return 'We’re checking whether your last change went through.';
  const outcome = isTransientError(error) ? 'may not be saved' : 'wasn’t saved';
  return `Your last change ${outcome}. ${getErrorMessage(error)}`;
}

/** Shows the failure of a mutation whose screen closed while it was pending. Mount it once. */
export function useUnobservedFailureToast(): void {
  const queryClient = useQueryClient();
  const showToast = useToast();

  useEffect(() => {
    const unobservedMutations = new WeakSet();

    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'observerRemoved') unobservedMutations.add(event.mutation);
      if (event.type === 'observerAdded') unobservedMutations.delete(event.mutation);
      if (event.type !== 'updated' || event.action.type !== 'error') return;

      const error: unknown = event.action.error;
      const isUnobservedSave = unobservedMutations.has(event.mutation) && event.mutation.meta?.isSave !== false;
      if (isUnobservedSave && isRequestError(error)) showToast(formatSaveFailure(error));
    });
  }, [queryClient, showToast]);
}

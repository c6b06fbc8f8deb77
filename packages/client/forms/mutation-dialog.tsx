import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { getErrorMessage } from '../errors/get-error-message';

interface MutationDialogProps extends Omit<ComponentProps<typeof ConfirmDialog>, 'isLoading' | 'error'> {
  mutation: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

/** A `ConfirmDialog` that shows the progress and the error of `mutation`. Cancelling clears the error. */
export function MutationDialog({ mutation, onCancel, ...dialogProps }: MutationDialogProps): ReactElement {
  function handleCancel(): void {
    if (mutation.error) mutation.reset();
    onCancel();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onCancel={handleCancel}
    />
  );
}

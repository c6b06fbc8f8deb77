import type { DeletionPreview } from '@campus-ride/domain/profile/schemas';
import type { ReactElement } from 'react';
import { MutationDialog } from '../forms/mutation-dialog';
import { formatDeletionSummary } from './describe-deletion';
import { useDeleteAccountMutation } from './queries';

interface DeleteAccountDialogProps {
  preview: DeletionPreview;
  payoutPhone: string;
  onCancel: () => void;
}

export function DeleteAccountDialog({ preview, payoutPhone, onCancel }: DeleteAccountDialogProps): ReactElement {
  const deleteMutation = useDeleteAccountMutation();

  return (
    <MutationDialog
      title="Delete your account for good?"
      message={formatDeletionSummary(preview, payoutPhone)}
      confirmLabel="Yes, delete it"
      cancelLabel="Keep my account"
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate({ expectedBalancePesewas: preview.walletBalancePesewas, payoutPhone })}
      onCancel={onCancel}
    />
  );
}

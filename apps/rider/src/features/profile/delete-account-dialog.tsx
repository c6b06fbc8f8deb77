import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { ReactElement } from 'react';
import { useDeleteAccountMutation } from './queries';

interface DeleteAccountDialogProps {
  balancePesewas: number;
  refundPesewas: number;
  passLossText: string | null;
  payoutPhone: string;
  onCancel: () => void;
}

export function DeleteAccountDialog({
  balancePesewas,
  refundPesewas,
  passLossText,
  payoutPhone,
  onCancel,
}: DeleteAccountDialogProps): ReactElement {
  const deleteMutation = useDeleteAccountMutation();
  const refundMessage = `We’ll send ${formatCedis(refundPesewas)} to ${formatPhoneNumber(payoutPhone)}.`;
  const noRefundMessage =
    balancePesewas > 0 ? 'There’s nothing to refund.' : 'Your wallet is empty, so there’s nothing to refund.';
  const walletMessage = refundPesewas > 0 ? refundMessage : noRefundMessage;

  return (
    <MutationDialog
      title="Delete your account for good?"
      message={passLossText === null ? walletMessage : `${passLossText}. ${walletMessage}`}
      confirmLabel="Yes, delete it"
      cancelLabel="Keep my account"
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate({ expectedBalancePesewas: balancePesewas, payoutPhone })}
      onCancel={onCancel}
    />
  );
}

import { confirmFareCashEndpoint, reverseFareDebitEndpoint } from '@campus-ride/domain/console/bookings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import type { ChargeDialogProps } from './refund-dialog';

export function ConfirmCashDialog({ booking: { id }, onClose }: ChargeDialogProps): ReactElement {
  const confirmCash = useApiMutation(confirmFareCashEndpoint);

  return (
    <ActionDialog
      title="Record the cash as paid?"
      description="All the cash still due for this ride, from every payer, is recorded as kept by the driver."
      confirmLabel="Record as paid"
      successMessage="The cash is recorded as paid."
      onConfirm={(body) => confirmCash.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    />
  );
}

export function ReverseDebitDialog({ booking: { id }, charge, onClose }: ChargeDialogProps): ReactElement {
  const reverseDebit = useApiMutation(reverseFareDebitEndpoint);
  const amount = formatCedis(charge.amountDuePesewas);

  return (
    <ActionDialog
      title={`Did ${charge.payerName} also pay in cash?`}
      description={`${amount} goes back to their wallet, and is recorded as cash that the driver kept.`}
      confirmLabel={`Return ${amount}`}
      successMessage={`Returned ${amount} to ${charge.payerName}.`}
      onConfirm={(request) =>
        reverseDebit.mutateAsync({ params: { id }, body: { ...request, payerId: charge.userId } })
      }
      onClose={onClose}
    />
  );
}

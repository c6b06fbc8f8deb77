import { creditPaymentEndpoint, type PaymentListing } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { CedisInput } from '../../components/cedis-input';
import { formatAmountInput } from '../../components/format-numbers';
import { useAmountField } from '../../components/use-amount-field';
import { getCreditablePesewas } from './payment-outcome';

interface PaymentCreditDialogProps {
  payment: PaymentListing;
  onClose: () => void;
}

export function PaymentCreditDialog({ payment, onClose }: PaymentCreditDialogProps): ReactElement {
  const creditPayment = useApiMutation(creditPaymentEndpoint);
  const maxPesewas = getCreditablePesewas(payment);
  const { inputProps, amountPesewas, validateAmount } = useAmountField(maxPesewas, formatAmountInput(maxPesewas));

  return (
    <ActionDialog
      title={`Credit payment ${payment.supportReference}`}
      description={`We asked for ${formatCedis(payment.amountPesewas)}, and Paystack holds ${formatCedis(maxPesewas)}. The credit goes to their wallet, even if they were buying a pass.`}
      confirmLabel={`Credit ${formatCedis(amountPesewas)}`}
      successMessage={`Credited ${formatCedis(amountPesewas)}.`}
      validateFields={validateAmount}
      onConfirm={(request) =>
        creditPayment.mutateAsync({ params: { id: payment.id }, body: { ...request, amountPesewas } })
      }
      onClose={onClose}
    >
      <CedisInput label="Amount" data-autofocus {...inputProps} />
    </ActionDialog>
  );
}

import {
  creditRiderEndpoint,
  refundPassEndpoint,
  resolveDebtEndpoint,
  type DebtResolution,
  type RiderDetails,
} from '@campus-ride/domain/console/riders';
import { MAX_GOODWILL_PESEWAS } from '@campus-ride/domain/corrections/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Radio, Stack } from '@mantine/core';
import { useField } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { CedisInput } from '../../components/cedis-input';
import { formatAmountInput } from '../../components/format-numbers';
import { useAmountField } from '../../components/use-amount-field';
import type { AccountDialogProps } from './account-dialogs';

export type PassPurchase = RiderDetails['passPurchases'][number];
export type Debt = RiderDetails['debts'][number];

export function GoodwillDialog({ id, name, onClose }: AccountDialogProps): ReactElement {
  const creditRider = useApiMutation(creditRiderEndpoint);
  const { inputProps, amountPesewas, validateAmount } = useAmountField(MAX_GOODWILL_PESEWAS);

  return (
    <ActionDialog
      title={`Give ${name} credit`}
      description="Goodwill credit pays for rides and passes, and is never paid out. To refund a fare, open its ride instead."
      confirmLabel="Give credit"
      successMessage={`Credited ${formatCedis(amountPesewas)} to ${name}.`}
      validateFields={validateAmount}
      onConfirm={(request) => creditRider.mutateAsync({ params: { id }, body: { ...request, amountPesewas } })}
      onClose={onClose}
    >
      <CedisInput label="Amount" data-autofocus {...inputProps} />
    </ActionDialog>
  );
}

export function PassRefundDialog({ purchase, onClose }: { purchase: PassPurchase; onClose: () => void }): ReactElement {
  const refundPass = useApiMutation(refundPassEndpoint);
  const unusedCedis = formatAmountInput(purchase.unusedPesewas);
  const { inputProps, amountPesewas, validateAmount } = useAmountField(purchase.amountPesewas, unusedCedis);

  return (
    <ActionDialog
      title={`Refund this ${purchase.name}`}
      description={`The pass is withdrawn, and the money goes to their wallet. Its unused part is worth ${formatCedis(purchase.unusedPesewas)}.`}
      confirmLabel="Refund pass"
      successMessage={`Refunded ${formatCedis(amountPesewas)}.`}
      validateFields={validateAmount}
      onConfirm={(request) =>
        refundPass.mutateAsync({ params: { id: purchase.id }, body: { ...request, amountPesewas } })
      }
      onClose={onClose}
    >
      <CedisInput label="Amount" data-autofocus {...inputProps} />
    </ActionDialog>
  );
}

export function DebtDialog({ debt, onClose }: { debt: Debt; onClose: () => void }): ReactElement {
  const resolveDebt = useApiMutation(resolveDebtEndpoint);
  const field = useField<DebtResolution>({ initialValue: 'paidToOperator' });

  return (
    <ActionDialog
      title={`Resolve a debt of ${formatCedis(debt.amountPesewas)}`}
      description={debt.disputeReason && `The rider says: “${debt.disputeReason}”`}
      confirmLabel="Resolve"
      successMessage="Your decision is recorded, and the rider is told."
      onConfirm={(request) =>
        resolveDebt.mutateAsync({ params: { id: debt.id }, body: { ...request, resolution: field.getValue() } })
      }
      onClose={onClose}
    >
      <Radio.Group label="Outcome" {...field.getInputProps()}>
        <Stack gap="xs">
          <Radio value="paidToOperator" label="They paid us" />
          {debt.bookingId && <Radio value="paidToDriver" label="They paid the driver" />}
          <Radio value="waived" label="Waive it" description={debt.bookingId && 'The driver isn’t paid.'} />
          {debt.isDisputed && <Radio value="upheld" label="Reject the dispute" description="They still owe it." />}
        </Stack>
      </Radio.Group>
    </ActionDialog>
  );
}

import {
  markRefundPaidEndpoint,
  sendRefundDueEndpoint,
  type RefundDueListing,
} from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MOBILE_MONEY_NAMES, mobileMoneyNetworkSchema } from '@campus-ride/domain/wallet/mobile-money-network';
import { Radio, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { validateWith } from '../../components/field-rules';

interface RefundDialogProps {
  refund: RefundDueListing;
  onClose: () => void;
}

export function SendRefundDialog({ refund, onClose }: RefundDialogProps): ReactElement {
  const sendRefund = useApiMutation(sendRefundDueEndpoint);
  const form = useForm({
    initialValues: { network: '' },
    validate: { network: validateWith(mobileMoneyNetworkSchema, 'Choose the number’s network.') },
  });

  return (
    <ActionDialog
      title={`Send ${formatCedis(refund.payablePesewas)} to ${formatPhoneNumber(refund.payoutPhone ?? '')}`}
      description="This is the number that the account signed in with. The money can’t be called back."
      confirmLabel="Send"
      successMessage="The refund is on its way."
      validateFields={() => !form.validate().hasErrors}
      onConfirm={(request) =>
        sendRefund.mutateAsync({
          params: { id: refund.id },
          body: { ...request, network: mobileMoneyNetworkSchema.parse(form.values.network) },
        })
      }
      onClose={onClose}
    >
      <Radio.Group label="Network" {...form.getInputProps('network')}>
        <Stack gap="xs" mb={4}>
          {mobileMoneyNetworkSchema.options.map((network) => (
            <Radio key={network} value={network} label={MOBILE_MONEY_NAMES[network]} />
          ))}
        </Stack>
      </Radio.Group>
    </ActionDialog>
  );
}

export function ManualRefundDialog({ refund, onClose }: RefundDialogProps): ReactElement {
  const markPaid = useApiMutation(markRefundPaidEndpoint);

  return (
    <ActionDialog
      title={`Record ${formatCedis(refund.payablePesewas)} as paid?`}
      description="This sends nothing, and erases their number. Pay them first."
      confirmLabel="Record as paid"
      successMessage="Recorded the refund."
      onConfirm={(body) => markPaid.mutateAsync({ params: { id: refund.id }, body })}
      onClose={onClose}
    />
  );
}

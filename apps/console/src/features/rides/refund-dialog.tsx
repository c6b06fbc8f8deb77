import { refundFareEndpoint, type PayerCharge } from '@campus-ride/domain/console/bookings';
import type { BookingSummary } from '@campus-ride/domain/console/records';
import type { RefundBearer } from '@campus-ride/domain/corrections/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Radio, SegmentedControl, Stack } from '@mantine/core';
import { useField } from '@mantine/form';
import { useState, type ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionDialog } from '../../components/action-dialog';
import { CedisInput } from '../../components/cedis-input';
import { useAmountField } from '../../components/use-amount-field';

export interface ChargeDialogProps {
  booking: BookingSummary;
  charge: PayerCharge;
  onClose: () => void;
}

export function RefundDialog({ booking, charge, onClose }: ChargeDialogProps): ReactElement {
  const refundablePesewas = charge.amountDuePesewas - charge.refundedPesewas;
  const refundFare = useApiMutation(refundFareEndpoint);
  const [extent, setExtent] = useState('full');
  const amountField = useAmountField(refundablePesewas);
  const bearerField = useField<RefundBearer>({ initialValue: 'operator' });
  const isPartial = extent === 'partial';
  const amountPesewas = isPartial ? amountField.amountPesewas : undefined;
  const shownPesewas = amountPesewas ?? refundablePesewas;
  const destinationText = charge.hasAccount
    ? 'The money goes to their wallet.'
    : 'They have no account, so an admin pays it from Refunds due.';
  const bundleText = charge.passCoverPesewas > 0 ? ' A full refund also returns a ride that a bundle covered.' : '';
  const extentOptions = [
    { value: 'full', label: `In full, ${formatCedis(refundablePesewas)}` },
    { value: 'partial', label: 'Part of it', disabled: refundablePesewas === 0 },
  ];

  return (
    <ActionDialog
      title={`Refund ${charge.payerName}`}
      description={`For ride ${booking.supportReference}. ${destinationText}${bundleText}`}
      confirmLabel={shownPesewas > 0 ? `Refund ${formatCedis(shownPesewas)}` : 'Refund'}
      successMessage={`Refunded ${charge.payerName}.`}
      validateFields={() => !isPartial || amountField.validateAmount()}
      onConfirm={(request) =>
        refundFare.mutateAsync({
          params: { id: booking.id },
          body: { ...request, payerId: charge.userId, amountPesewas, borneBy: bearerField.getValue() },
        })
      }
      onClose={onClose}
    >
      <SegmentedControl aria-label="How much" fullWidth data={extentOptions} value={extent} onChange={setExtent} />
      {isPartial && <CedisInput label="Amount" {...amountField.inputProps} />}
      <Radio.Group label="Who pays for it" {...bearerField.getInputProps()}>
        <Stack gap="xs">
          <Radio value="operator" label="Campus Ride" />
          <Radio value="driver" label="The driver" description="It comes out of their balance, and they’re told." />
        </Stack>
      </Radio.Group>
    </ActionDialog>
  );
}

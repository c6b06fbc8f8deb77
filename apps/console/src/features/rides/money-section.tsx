import type { BookingDetails, PayerCharge } from '@campus-ride/domain/console/bookings';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button, Divider, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { CorrectionList } from '../../components/correction-list';
import { FactList } from '../../components/fact-list';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';
import { useIsAdmin } from '../../session/session-context';
import { ConfirmCashDialog, ReverseDebitDialog } from './cash-dialogs';
import { RefundDialog } from './refund-dialog';

const CHARGE_STATUSES: Record<PayerCharge['status'], Status> = {
  pending: { label: 'Due at drop-off' },
  cashDue: { label: 'Cash not confirmed', tone: 'warning' },
  paid: { label: 'Paid', tone: 'primary' },
  void: { label: 'Not charged' },
  unpaid: { label: 'Not paid', tone: 'danger' },
  waived: { label: 'Waived' },
};

const CHARGE_ACTIONS = {
  refund: { label: 'Refund', Dialog: RefundDialog },
  confirmCash: { label: 'Cash was paid', Dialog: ConfirmCashDialog },
  reverseDebit: { label: 'Also paid in cash', Dialog: ReverseDebitDialog },
};

type ChargeAction = (typeof CHARGE_ACTIONS)[keyof typeof CHARGE_ACTIONS];

function listChargeActions(
  { isRefundable, isWalletDebited, refundedPesewas, status }: PayerCharge,
  isAdmin: boolean,
): ChargeAction[] {
  const actions = isRefundable ? [CHARGE_ACTIONS.refund] : [];
  if (isAdmin && (status === 'cashDue' || status === 'unpaid')) actions.push(CHARGE_ACTIONS.confirmCash);
  if (isAdmin && isWalletDebited && refundedPesewas === 0) actions.push(CHARGE_ACTIONS.reverseDebit);
  return actions;
}

function ChargeSummary({
  charge,
  onSelect,
}: {
  charge: PayerCharge;
  onSelect: (action: ChargeAction) => void;
}): ReactElement {
  const { payerName, status, remainderMethod, passCoverPesewas, amountDuePesewas, refundedPesewas } = charge;
  const actions = listChargeActions(charge, useIsAdmin());
  const facts = [
    { label: 'Pass', value: passCoverPesewas > 0 && formatCedis(passCoverPesewas) },
    { label: remainderMethod === 'wallet' ? 'Wallet' : 'Cash', value: formatCedis(amountDuePesewas) },
    { label: 'Refunded', value: refundedPesewas > 0 && formatCedis(refundedPesewas) },
  ];

  return (
    <Stack gap="xs">
      <Divider />
      <Group justify="space-between" gap="xs">
        <Text fw={600}>{payerName}</Text>
        <StatusBadge {...CHARGE_STATUSES[status]} />
      </Group>
      <FactList facts={facts} />
      {actions.length > 0 && (
        <Group gap="xs">
          {actions.map((action) => (
            <Button key={action.label} variant="default" onClick={() => onSelect(action)}>
              {action.label}
            </Button>
          ))}
        </Group>
      )}
    </Stack>
  );
}

export function MoneySection({ booking, charges, earnings, corrections }: BookingDetails): ReactElement {
  const [selection, setSelection] = useState<(ChargeAction & { charge: PayerCharge }) | null>(null);
  const isCompleted = booking.status === 'completed';
  const facts = [
    { label: 'Fare', value: formatCedis(booking.farePesewas) },
    { label: 'Driver earned', value: isCompleted && formatCedis(earnings.grossPesewas - earnings.commissionPesewas) },
    { label: 'Commission', value: isCompleted && formatCedis(earnings.commissionPesewas) },
  ];

  return (
    <Section title="Money">
      <FactList facts={facts} />
      {charges.map((charge) => (
        <ChargeSummary key={charge.userId} charge={charge} onSelect={(action) => setSelection({ ...action, charge })} />
      ))}
      {corrections.length > 0 && <CorrectionList corrections={corrections} />}
      {selection && <selection.Dialog booking={booking} charge={selection.charge} onClose={() => setSelection(null)} />}
    </Section>
  );
}

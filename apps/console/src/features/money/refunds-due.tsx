import { listRefundsDueEndpoint, type RefundDueListing } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button, Group } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { LIVE_POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { formatTimestamp } from '../../components/format-timestamp';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';
import { useCampus } from '../../session/session-context';
import { ManualRefundDialog, SendRefundDialog } from './refund-due-dialogs';
import { useHasMobileMoney } from './use-has-mobile-money';

function describeRefund({ payoutId, isDisputed, isPhoneVerified }: RefundDueListing): Status {
  if (payoutId) return { label: 'Sending', tone: 'warning' };
  if (isDisputed) return { label: 'Disputed: don’t pay', tone: 'danger' };
  return { label: isPhoneVerified ? 'Ready' : 'Pay by hand' };
}

const COLUMNS: Column<RefundDueListing>[] = [
  { header: 'Pays to', renderCell: ({ payoutPhone }) => (payoutPhone ? formatPhoneNumber(payoutPhone) : 'No number') },
  { header: 'Due since', renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'Paystack reference', renderCell: ({ gatewayReference }) => gatewayReference },
  { header: 'Amount', isNumeric: true, renderCell: ({ payablePesewas }) => formatCedis(payablePesewas) },
  { header: 'Status', renderCell: (refund) => <StatusBadge {...describeRefund(refund)} /> },
];

const EMPTY_STATE = (
  <EmptyState
    icon={CircleCheck}
    title="No refunds are due"
    message="A rider who deletes an account with money in it appears here."
  />
);

export function RefundsDue(): ReactElement {
  const hasMobileMoney = useHasMobileMoney();
  const refundsQuery = useApiQuery(
    listRefundsDueEndpoint,
    { params: { campusId: useCampus().id } },
    { refetchInterval: ({ state }) => (state.data?.some(({ payoutId }) => payoutId) ? LIVE_POLL_INTERVAL_MS : false) },
  );
  const [dialog, setDialog] = useState<{ kind: 'send' | 'manual'; refund: RefundDueListing } | null>(null);
  const closeDialog = (): void => setDialog(null);

  function renderActions(refund: RefundDueListing): ReactNode {
    if (refund.payoutId || refund.isDisputed) return null;
    const canSend = hasMobileMoney && refund.isPhoneVerified;

    return (
      <Group gap="xs" justify="end" wrap="nowrap">
        <Button variant="default" onClick={() => setDialog({ kind: 'manual', refund })}>
          Record as paid
        </Button>
        {canSend && <Button onClick={() => setDialog({ kind: 'send', refund })}>Send</Button>}
      </Group>
    );
  }

  return (
    <Section
      title="Refunds due"
      description="Owed to people who deleted their account or never had one, less their debts and goodwill credit"
    >
      <QueryState query={refundsQuery}>
        {(refunds) => (
          <DataTable
            label="Refunds"
            columns={[...COLUMNS, { header: 'Actions', isHeaderHidden: true, renderCell: renderActions }]}
            rows={refunds}
            getRowKey={({ id }) => id}
            emptyState={EMPTY_STATE}
          />
        )}
      </QueryState>
      {dialog?.kind === 'send' && <SendRefundDialog refund={dialog.refund} onClose={closeDialog} />}
      {dialog?.kind === 'manual' && <ManualRefundDialog refund={dialog.refund} onClose={closeDialog} />}
    </Section>
  );
}

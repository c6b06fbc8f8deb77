import { listCampusPayoutsEndpoint, type PayoutListing } from '@campus-ride/domain/console/money';
import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Banknote } from 'lucide-react';
import type { ReactElement } from 'react';
import { requestApi } from '../../api/request-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { formatTimestamp } from '../../components/format-timestamp';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';
import { useCampus } from '../../session/session-context';

const METHOD_LABELS = { transfer: 'Mobile money', manualPayment: 'Paid by hand', manualReceipt: 'Received by hand' };

const STATUSES: Record<PayoutListing['status'], Status> = {
  pending: { label: 'Sending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'primary' },
  failed: { label: 'Failed', tone: 'danger' },
  reversed: { label: 'Reversed', tone: 'danger' },
};

const COLUMNS: Column<PayoutListing>[] = [
  {
    header: 'For',
    renderCell: ({ refundDueId, recipientName }) =>
      refundDueId ? 'A refund due' : (recipientName ?? DELETED_ACCOUNT_NAME),
  },
  { header: 'When', renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'How', renderCell: ({ method }) => METHOD_LABELS[method] },
  { header: 'Note', renderCell: ({ note }) => note },
  { header: 'Amount', isNumeric: true, renderCell: ({ amountPesewas }) => formatCedis(amountPesewas) },
  { header: 'Status', isNumeric: true, renderCell: ({ status }) => <StatusBadge {...STATUSES[status]} /> },
];

const EMPTY_STATE = <EmptyState icon={Banknote} title="No payouts yet" message="Pay drivers under Driver payouts." />;

export function PayoutHistory(): ReactElement {
  const params = { campusId: useCampus().id };
  const payoutsQuery = usePagedQuery(
    [listCampusPayoutsEndpoint.url, params],
    (cursor) => requestApi(listCampusPayoutsEndpoint, { params, querystring: { cursor } }),
    (payouts) => payouts.some(({ status }) => status === 'pending'),
  );

  return (
    <Section title="Payout history" description="A failed or reversed payout is owed again">
      <QueryState query={payoutsQuery}>
        {(payouts) => (
          <DataTable
            label="Payouts"
            columns={COLUMNS}
            rows={payouts}
            getRowKey={({ id }) => id}
            emptyState={EMPTY_STATE}
          />
        )}
      </QueryState>
      <LoadMoreButton query={payoutsQuery} />
    </Section>
  );
}

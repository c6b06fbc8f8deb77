import { listCampusPaymentsEndpoint, type PaymentListing } from '@campus-ride/domain/console/money';
import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import { Anchor, Button, NativeSelect } from '@mantine/core';
import { Smartphone } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { requestApi } from '../../api/request-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { formatTimestamp } from '../../components/format-timestamp';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StatusBadge } from '../../components/status-badge';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';
import { PaymentCreditDialog } from './payment-credit-dialog';
import { describePaymentStatus, getCreditablePesewas } from './payment-outcome';

const statusSchema = listCampusPaymentsEndpoint.schema.querystring.shape.status.catch(undefined);

const STATUS_OPTIONS = [
  { value: '', label: 'All payments' },
  { value: 'mismatched', label: 'Wrong amount' },
  { value: 'succeeded', label: 'Paid' },
  { value: 'declined', label: 'Declined' },
];

const COLUMNS: Column<PaymentListing>[] = [
  {
    header: 'Payer',
    renderCell: ({ userId, payerName }) => (
      <Anchor component={Link} to={`/riders/${userId}`}>
        {payerName ?? DELETED_ACCOUNT_NAME}
      </Anchor>
    ),
  },
  { header: 'When', renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'Reference', renderCell: ({ supportReference }) => supportReference },
  { header: 'For', renderCell: ({ passProduct }) => (passProduct ? formatPassName(passProduct) : 'Top-up') },
  { header: 'Network', renderCell: ({ network }) => MOBILE_MONEY_NAMES[network] },
  { header: 'Amount', isNumeric: true, renderCell: ({ amountPesewas }) => formatCedis(amountPesewas) },
  { header: 'Status', renderCell: (payment) => <StatusBadge {...describePaymentStatus(payment)} /> },
];

const EMPTY_STATE = (
  <EmptyState
    icon={Smartphone}
    title="No payments here"
    message="Riders’ mobile money payments appear as they are made."
  />
);

export function PaymentList(): ReactElement {
  const params = { campusId: useCampus().id };
  const [status, setStatus] = useUrlFilter('status', statusSchema);
  const [selectedPayment, setSelectedPayment] = useState<PaymentListing | null>(null);
  const paymentsQuery = usePagedQuery([listCampusPaymentsEndpoint.url, params, status], (cursor) =>
    requestApi(listCampusPaymentsEndpoint, { params, querystring: { status, cursor } }),
  );

  function renderAction(payment: PaymentListing): ReactNode {
    return (
      getCreditablePesewas(payment) > 0 && (
        <Button
          variant="default"
          aria-label={`Credit ${payment.supportReference}`}
          onClick={() => setSelectedPayment(payment)}
        >
          Credit
        </Button>
      )
    );
  }

  const columns = [...COLUMNS, { header: 'Actions', isHeaderHidden: true, isNumeric: true, renderCell: renderAction }];
  const filter = (
    <NativeSelect
      aria-label="Status"
      variant="filled"
      data={STATUS_OPTIONS}
      value={status ?? ''}
      onChange={(event) => setStatus(event.currentTarget.value)}
    />
  );

  return (
    <Section title="Mobile money payments" actions={filter}>
      <QueryState query={paymentsQuery}>
        {(payments) => (
          <DataTable
            label="Payments"
            columns={columns}
            rows={payments}
            getRowKey={({ id }) => id}
            emptyState={EMPTY_STATE}
          />
        )}
      </QueryState>
      <LoadMoreButton query={paymentsQuery} />
      {selectedPayment && <PaymentCreditDialog payment={selectedPayment} onClose={() => setSelectedPayment(null)} />}
    </Section>
  );
}

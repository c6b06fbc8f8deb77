import {
  creditPaymentEndpoint,
  listCampusPaymentsEndpoint,
  type PaymentListing,
} from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import { Anchor, Button, NativeSelect } from '@mantine/core';
import { Smartphone } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { requestApi } from '../../api/request-api';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePagedQuery } from '../../api/use-paged-query';
import { ActionDialog } from '../../components/action-dialog';
import { CedisInput } from '../../components/cedis-input';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { formatAmountInput } from '../../components/format-numbers';
import { formatTimestamp } from '../../components/format-timestamp';
import { LoadMoreButton } from '../../components/load-more-button';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';
import { useAmountField } from '../../components/use-amount-field';
import { useUrlFilter } from '../../components/use-url-filter';
import { useCampus } from '../../session/session-context';

const statusSchema = listCampusPaymentsEndpoint.schema.querystring.shape.status.catch(undefined);

const STATUS_OPTIONS = [
  { value: '', label: 'All payments' },
  { value: 'mismatched', label: 'Wrong amount' },
  { value: 'succeeded', label: 'Paid' },
  { value: 'declined', label: 'Declined' },
];

function describePayment({ status, isDisputed, paidPesewas, returnedPesewas }: PaymentListing): Status {
  if (isDisputed) return { label: 'Disputed', tone: 'danger' };
  if (returnedPesewas > 0) return { label: `${formatCedis(returnedPesewas)} returned`, tone: 'warning' };
  if (status === 'mismatched') {
    return {
      label:
        paidPesewas === null ? 'Other currency: refund at Paystack' : `${formatCedis(paidPesewas)} paid, not credited`,
      tone: 'danger',
    };
  }
  if (status === 'succeeded') return { label: 'Paid', tone: 'primary' };
  return status === 'declined' ? { label: 'Declined' } : { label: 'Pending', tone: 'warning' };
}

function getCreditablePesewas({ status, isDisputed, paidPesewas, returnedPesewas }: PaymentListing): number {
  return status === 'mismatched' && !isDisputed ? (paidPesewas ?? 0) - returnedPesewas : 0;
}

const COLUMNS: Column<PaymentListing>[] = [
  {
    header: 'Payer',
    renderCell: ({ userId, payerName }) => (
      <Anchor component={Link} to={`/riders/${userId}`}>
        {payerName ?? 'Deleted account'}
      </Anchor>
    ),
  },
  { header: 'When', renderCell: ({ createdAt }) => formatTimestamp(createdAt) },
  { header: 'Reference', renderCell: ({ supportReference }) => supportReference },
  { header: 'For', renderCell: ({ passProduct }) => (passProduct ? formatPassName(passProduct) : 'Top-up') },
  { header: 'Network', renderCell: ({ network }) => MOBILE_MONEY_NAMES[network] },
  { header: 'Amount', isNumeric: true, renderCell: ({ amountPesewas }) => formatCedis(amountPesewas) },
  { header: 'Status', renderCell: (payment) => <StatusBadge {...describePayment(payment)} /> },
];

const EMPTY_STATE = (
  <EmptyState
    icon={Smartphone}
    title="No payments here"
    message="Riders’ mobile money payments appear as they are made."
  />
);

function CreditDialog({ payment, onClose }: { payment: PaymentListing; onClose: () => void }): ReactElement {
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
      {selectedPayment && <CreditDialog payment={selectedPayment} onClose={() => setSelectedPayment(null)} />}
    </Section>
  );
}

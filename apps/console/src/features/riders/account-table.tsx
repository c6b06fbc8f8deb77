import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import type { AccountSummary } from '@campus-ride/domain/console/riders';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatDay } from '@campus-ride/domain/time/campus-time';
import type { ReactElement, ReactNode } from 'react';
import { getServerTime } from '../../api/server-clock';
import { DataTable, type Column } from '../../components/data-table';
import { StatusBadge, type Status } from '../../components/status-badge';

export function formatAccountName({ name, email }: AccountSummary): string {
  return name ?? email ?? DELETED_ACCOUNT_NAME;
}

function describeAccountStatus({ isSuspended, plate }: AccountSummary): Status {
  if (isSuspended) return { label: 'Suspended', tone: 'danger' };
  return plate ? { label: `Driver · ${plate}`, tone: 'primary' } : { label: 'Rider' };
}

const COLUMNS: Column<AccountSummary>[] = [
  { header: 'Name', renderCell: formatAccountName },
  { header: 'Phone', renderCell: ({ phone }) => (phone ? formatPhoneNumber(phone) : 'Released') },
  { header: 'Email', renderCell: ({ email }) => email },
  { header: 'Joined', renderCell: ({ createdAt }) => formatDay(createdAt, getServerTime()) },
  { header: 'Account', isNumeric: true, renderCell: (account) => <StatusBadge {...describeAccountStatus(account)} /> },
];

interface AccountTableProps {
  accounts: AccountSummary[];
  getRowPath: (account: AccountSummary) => string;
  emptyState?: ReactNode;
}

export function AccountTable({ accounts, ...props }: AccountTableProps): ReactElement {
  return <DataTable label="People" columns={COLUMNS} rows={accounts} getRowKey={({ id }) => id} {...props} />;
}

import type { DriverTotals } from '@campus-ride/domain/console/money';
import { DELETED_ACCOUNT_NAME } from '@campus-ride/domain/console/records';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getServerTime } from '../../api/server-clock';
import { formatTimestamp } from '../../components/format-timestamp';
import type { Status } from '../../components/status-badge';

export function sumDriverTotals(drivers: DriverTotals[], field: keyof DriverTotals & `${string}Pesewas`): number {
  return drivers.reduce((sum, driver) => sum + driver[field], 0);
}

export function getDriverName({ name }: DriverTotals): string {
  return name ?? DELETED_ACCOUNT_NAME;
}

export function hasUsablePayoutNumber({ usableAt }: DriverTotals): boolean {
  return usableAt !== null && new Date(usableAt) <= getServerTime();
}

export function describeBalanceStatus(driver: DriverTotals): Status {
  const { balancePesewas, lastPayout, usableAt } = driver;
  if (lastPayout?.status === 'pending')
    return { label: `Sending ${formatCedis(lastPayout.amountPesewas)}`, tone: 'warning' };
  if (balancePesewas < 0) return { label: 'Owes you' };
  if (balancePesewas === 0) {
    const isPaid = lastPayout?.status === 'paid' && lastPayout.method !== 'manualReceipt';
    return isPaid
      ? { label: `Paid ${formatCedis(lastPayout.amountPesewas)}`, tone: 'primary' }
      : { label: 'Nothing owed' };
  }
  if (usableAt === null) return { label: 'Pay by hand' };
  if (!hasUsablePayoutNumber(driver)) return { label: `New number: ${formatTimestamp(usableAt)}`, tone: 'warning' };
  return lastPayout && lastPayout.status !== 'paid'
    ? { label: 'Last payout failed', tone: 'danger' }
    : { label: 'Ready' };
}

import { exportDriverBalancesEndpoint, type DriverTotals } from '@campus-ride/domain/console/money';
import { PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import { Button, Checkbox, Text } from '@mantine/core';
import { Car, Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { requestApi } from '../../api/request-api';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { Section } from '../../components/section';
import { StatusBadge } from '../../components/status-badge';
import { useCsvDownload } from '../../components/use-csv-download';
import { useCampus } from '../../session/session-context';
import { describeBalanceStatus, getDriverName } from './driver-totals';
import { PayoutBar } from './payout-bar';

/** Without the currency and with two decimals, so that a column's digits align. */
function formatColumnAmount(amountPesewas: number): string {
  return (amountPesewas / PESEWAS_PER_CEDI).toLocaleString('en-GB', { minimumFractionDigits: 2 }).replace('-', '−');
}

function renderPayoutNumber({ network, phone }: DriverTotals): ReactElement {
  return (
    <Text c="dimmed">
      {network && phone ? `${MOBILE_MONEY_NAMES[network]} · ${formatPhoneNumber(phone)}` : 'No number set'}
    </Text>
  );
}

const FACT_COLUMNS: Column<DriverTotals>[] = [
  { header: 'Pays to', renderCell: renderPayoutNumber },
  { header: 'Rides', isNumeric: true, renderCell: ({ tripCount }) => tripCount },
  { header: 'Fares', isNumeric: true, renderCell: ({ grossPesewas }) => formatColumnAmount(grossPesewas) },
  { header: 'Cash kept', isNumeric: true, renderCell: ({ cashPesewas }) => formatColumnAmount(cashPesewas) },
  { header: 'Commission', isNumeric: true, renderCell: (driver) => formatColumnAmount(driver.commissionPesewas) },
  {
    header: 'Balance, GH₵',
    isNumeric: true,
    renderCell: (driver) => <b>{formatColumnAmount(driver.balancePesewas)}</b>,
  },
  { header: 'Status', renderCell: (driver) => <StatusBadge {...describeBalanceStatus(driver)} /> },
];

const EMPTY_STATE = <EmptyState icon={Car} title="No drivers yet" message="Add them under Drivers." />;

export function DriverBalances({ drivers }: { drivers: DriverTotals[] }): ReactElement {
  const params = { campusId: useCampus().id };
  const download = useCsvDownload();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDrivers = drivers.filter(
    (driver) => selectedIds.includes(driver.driverId) && driver.balancePesewas !== 0,
  );
  const owedIds = drivers.filter((driver) => driver.balancePesewas > 0).map((driver) => driver.driverId);

  function renderDriver(driver: DriverTotals): ReactElement {
    const otherIds = selectedIds.filter((id) => id !== driver.driverId);
    return (
      <Checkbox
        label={
          <Text span c="neutral" fw={600}>
            {getDriverName(driver)}
          </Text>
        }
        checked={selectedDrivers.includes(driver)}
        disabled={driver.balancePesewas === 0}
        onChange={(event) => setSelectedIds(event.currentTarget.checked ? [...otherIds, driver.driverId] : otherIds)}
      />
    );
  }

  const actions = (
    <>
      <Button
        variant="subtle"
        disabled={owedIds.length + selectedDrivers.length === 0}
        onClick={() => setSelectedIds(selectedDrivers.length > 0 ? [] : owedIds)}
      >
        {selectedDrivers.length > 0 ? 'Clear selection' : 'Select all owed'}
      </Button>
      <Button
        variant="default"
        leftSection={<Download size={16} />}
        loading={download.isPending}
        onClick={() =>
          download.mutate({
            fileName: 'driver-balances.csv',
            fetchCsv: () => requestApi(exportDriverBalancesEndpoint, { params }),
          })
        }
      >
        Download CSV
      </Button>
    </>
  );

  return (
    <>
      <Section title="Balances" description="Rides, fares, cash and commission are since Monday" actions={actions}>
        <DataTable
          label="Driver balances"
          columns={[{ header: 'Driver', renderCell: renderDriver }, ...FACT_COLUMNS]}
          rows={drivers}
          getRowKey={({ driverId }) => driverId}
          emptyState={EMPTY_STATE}
        />
      </Section>
      <PayoutBar drivers={selectedDrivers} onSuccess={() => setSelectedIds([])} />
    </>
  );
}

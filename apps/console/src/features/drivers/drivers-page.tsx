import { DRIVER_RATE_DAY_COUNT, listDriversEndpoint, type DriverRecord } from '@campus-ride/domain/console/drivers';
import { listDocumentWarnings } from '@campus-ride/domain/drivers/documents';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Car, Upload, UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { getServerTime } from '../../api/server-clock';
import { useApiQuery } from '../../api/use-api-query';
import { DataTable, type Column } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { Section } from '../../components/section';
import { useCampus, useIsAdmin } from '../../session/session-context';
import { DriverDialog } from './driver-dialog';
import { DriverAvatar, DriverBadges } from './driver-summary';
import { formatAcceptanceRate, formatDriverVehicle, formatRating, formatUnpaidCashRate } from './format-driver';

function renderDriver(driver: DriverRecord): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <DriverAvatar driver={driver} size={36} />
      <div>
        {driver.name}
        <Text c="dimmed" size="xs">
          {driver.phone && formatPhoneNumber(driver.phone)}
        </Text>
      </div>
    </Group>
  );
}

function renderVehicle(driver: DriverRecord): ReactElement {
  return (
    <>
      {driver.plate}
      <Text c="dimmed" size="xs">
        {formatDriverVehicle(driver)}
      </Text>
    </>
  );
}

const COLUMNS: Column<DriverRecord>[] = [
  { header: 'Driver', renderCell: renderDriver },
  { header: 'Car', renderCell: renderVehicle },
  { header: 'Seats', isNumeric: true, renderCell: ({ seatCapacity }) => seatCapacity },
  { header: 'Rating', isNumeric: true, renderCell: formatRating },
  { header: 'Rides', isNumeric: true, renderCell: ({ tripCount }) => tripCount },
  { header: 'Offers accepted', isNumeric: true, renderCell: formatAcceptanceRate },
  { header: 'Unpaid cash', isNumeric: true, renderCell: formatUnpaidCashRate },
  { header: 'Status', isNumeric: true, renderCell: (driver) => <DriverBadges driver={driver} /> },
];

const EMPTY_STATE = (
  <EmptyState icon={Car} title="No drivers yet" message="An admin can add them one by one, or import a spreadsheet." />
);

function sortWarningsFirst(drivers: DriverRecord[]): DriverRecord[] {
  const countWarnings = (driver: DriverRecord): number =>
    driver.status === 'suspended' ? 0 : listDocumentWarnings(driver, getServerTime()).length;
  return drivers.toSorted((first, second) => countWarnings(second) - countWarnings(first));
}

export function DriversPage(): ReactElement {
  const driversQuery = useApiQuery(listDriversEndpoint, { params: { campusId: useCampus().id } });
  const [isAdding, addDialog] = useDisclosure();

  const actions = useIsAdmin() && (
    <>
      <Button component={Link} to="/drivers/import" variant="default" leftSection={<Upload size={16} />}>
        Import CSV
      </Button>
      <Button leftSection={<UserPlus size={16} />} onClick={addDialog.open}>
        Add driver
      </Button>
    </>
  );

  return (
    <Page title="Drivers" subtitle={`Rides and rates cover the last ${DRIVER_RATE_DAY_COUNT} days`} actions={actions}>
      <Section>
        <QueryState query={driversQuery}>
          {(drivers) => (
            <DataTable
              label="Drivers"
              columns={COLUMNS}
              rows={sortWarningsFirst(drivers)}
              getRowKey={({ id }) => id}
              getRowPath={({ id }) => `/drivers/${id}`}
              emptyState={EMPTY_STATE}
            />
          )}
        </QueryState>
      </Section>
      {isAdding && <DriverDialog onClose={addDialog.close} />}
    </Page>
  );
}

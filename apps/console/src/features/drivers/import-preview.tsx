import { importDriversEndpoint, type DriverImport } from '@campus-ride/domain/console/drivers';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../api/use-api-mutation';
import { ActionBar } from '../../components/action-bar';
import { ActionDialog } from '../../components/action-dialog';
import { DataTable, type Column } from '../../components/data-table';
import { NoticeList } from '../../components/notice-list';
import { Section } from '../../components/section';
import { StatusBadge, type Status } from '../../components/status-badge';
import { useCampus } from '../../session/session-context';
import { formatDriverVehicle, formatOptionalDate } from './format-driver';

type ImportRow = DriverImport['rows'][number];

export interface PreviewedFile {
  file: { fileName: string; contentBase64: string };
  preview: DriverImport;
}

const STATUS_BY_ACTION: Record<ImportRow['action'], Status> = {
  add: { label: 'New', tone: 'primary' },
  update: { label: 'Update', tone: 'warning' },
  none: { label: 'No change' },
};

const COLUMNS: Column<ImportRow>[] = [
  {
    header: 'Driver',
    renderCell: ({ name, email }) => (
      <>
        {name}
        <Text c="dimmed" size="xs">
          {email}
        </Text>
      </>
    ),
  },
  { header: 'Phone', renderCell: ({ phone }) => formatPhoneNumber(phone) },
  { header: 'Car', renderCell: formatDriverVehicle },
  { header: 'Plate', renderCell: ({ plate }) => plate },
  { header: 'Seats', renderCell: ({ seatCapacity }) => seatCapacity },
  { header: 'Licence until', renderCell: ({ licenseExpiresOn }) => formatOptionalDate(licenseExpiresOn) },
  { header: 'Insurance until', renderCell: ({ insuranceExpiresOn }) => formatOptionalDate(insuranceExpiresOn) },
  {
    header: 'Change',
    isNumeric: true,
    renderCell: ({ action, changeSummary }) => (
      <>
        <StatusBadge {...STATUS_BY_ACTION[action]} />
        <Text c="dimmed" size="xs">
          {changeSummary}
        </Text>
      </>
    ),
  },
];

export function ImportPreview({ file, preview: { rows, problems, warnings } }: PreviewedFile): ReactElement {
  const campusId = useCampus().id;
  const navigate = useNavigate();
  const importDrivers = useApiMutation(importDriversEndpoint);
  const [isConfirming, dialog] = useDisclosure();
  const countRows = (action: ImportRow['action']): number => rows.filter((row) => row.action === action).length;
  const changeCount = countRows('add') + countRows('update');
  const driverCountText = formatCount(changeCount, 'driver');

  async function saveDrivers({ reason }: { reason: string }): Promise<void> {
    await importDrivers.mutateAsync({ params: { campusId }, body: { ...file, reason } });
    await navigate('/drivers');
  }

  return (
    <>
      <NoticeList tone="danger" title="Fix these in the spreadsheet, then choose the file again" messages={problems} />
      <NoticeList tone="warning" title="The import leaves these out" messages={warnings} />
      {rows.length > 0 && (
        <Section title={file.fileName}>
          <DataTable
            label="Drivers in the file"
            columns={COLUMNS}
            rows={rows}
            getRowKey={({ rowNumber }) => String(rowNumber)}
          />
        </Section>
      )}
      <ActionBar
        title={`${countRows('add')} new, ${countRows('update')} to update, ${countRows('none')} unchanged`}
        caption={
          problems.length > 0
            ? 'Nothing can be imported while the file has problems'
            : 'Nothing is saved until you import'
        }
      >
        <Button disabled={problems.length > 0 || changeCount === 0} onClick={dialog.open}>
          Import {driverCountText}
        </Button>
      </ActionBar>
      {isConfirming && (
        <ActionDialog
          title={`Import ${driverCountText}?`}
          description="Drivers who aren’t in the file stay as they are, and so does any suspension."
          confirmLabel="Import"
          successMessage="Imported the drivers."
          onConfirm={saveDrivers}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

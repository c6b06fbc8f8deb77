import {
  calculateRideShares,
  reportGroupingSchema,
  type Report,
  type ReportGrouping,
  type RideFigures,
} from '@campus-ride/domain/console/reports';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { SegmentedControl, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { DataTable, type Column } from '../../components/data-table';
import { formatNumber, formatPercent } from '../../components/format-numbers';
import { Section } from '../../components/section';
import { useUrlFilter } from '../../components/use-url-filter';
import { formatHour, formatWait } from './format-report';

type BreakdownRow = RideFigures & { name: string; stopId?: string | null };

const groupingSchema = reportGroupingSchema.catch('day');
const GROUPING_LABELS = { day: 'Day', hour: 'Hour', stop: 'Stop' };
const GROUPING_OPTIONS = Object.entries(GROUPING_LABELS).map(([value, label]) => ({ value, label }));

const FIGURE_COLUMNS: Column<BreakdownRow>[] = [
  { header: 'Rides', isNumeric: true, renderCell: (row) => formatNumber(row.completedCount) },
  { header: 'No driver', isNumeric: true, renderCell: (row) => formatNumber(row.unservedCount) },
  { header: 'Cancelled', isNumeric: true, renderCell: (row) => formatNumber(row.cancelledCount) },
  { header: 'Served', isNumeric: true, renderCell: (row) => formatPercent(calculateRideShares(row).servedPercent) },
  { header: 'Median wait', isNumeric: true, renderCell: (row) => formatWait(row.medianWaitSeconds) },
  { header: 'On time', isNumeric: true, renderCell: (row) => formatPercent(calculateRideShares(row).onTimePercent) },
  {
    header: 'Shared a car',
    isNumeric: true,
    renderCell: (row) => formatPercent(calculateRideShares(row).pooledPercent),
  },
  { header: 'Value of rides', isNumeric: true, renderCell: (row) => formatCedis(row.rideValuePesewas) },
];

function listRows({ days, hours, stops }: Report, grouping: ReportGrouping): BreakdownRow[] {
  if (grouping === 'day')
    return days.map((day) => ({ ...day, name: convertToCampusTime(day.date).format('ddd D MMM YYYY') }));
  return grouping === 'hour' ? hours.map((row) => ({ ...row, name: formatHour(row.hour) })) : stops;
}

export function BreakdownTable({ report }: { report: Report }): ReactElement {
  const [grouping, setGrouping] = useUrlFilter('by', groupingSchema);
  const rows = listRows(report, grouping).filter(
    (row) => row.completedCount + row.unservedCount + row.cancelledCount > 0,
  );

  return (
    <Section
      title={`By ${grouping}`}
      description="A ride counts on the day it ended, and at the hour and stop of its pickup"
      actions={
        <SegmentedControl aria-label="Group by" data={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
      }
    >
      <DataTable
        label="Ride figures"
        columns={[{ header: GROUPING_LABELS[grouping], renderCell: ({ name }) => name }, ...FIGURE_COLUMNS]}
        rows={rows}
        getRowKey={({ stopId, name }) => stopId ?? name}
        emptyState={<Text c="dimmed">Nothing to list for these dates.</Text>}
      />
    </Section>
  );
}

import type { Report } from '@campus-ride/domain/console/reports';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { BarChart } from '@mantine/charts';
import { ChartColumn } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { formatNumber } from '../../components/format-numbers';
import { Section } from '../../components/section';
import { StatusBadge } from '../../components/status-badge';

const DAYS_PER_YEAR = 365;

const SERIES = [
  { name: 'completedCount', label: 'Served', color: 'var(--color-primary)' },
  { name: 'unservedCount', label: 'No driver', color: 'var(--color-danger)' },
];

const LEGEND = (
  <>
    <StatusBadge label="Served" tone="primary" />
    <StatusBadge label="No driver" tone="danger" />
  </>
);

export function DailyRidesChart({ days }: Pick<Report, 'days'>): ReactElement {
  const dateFormat = days.length > DAYS_PER_YEAR ? 'D MMM YY' : 'D MMM';
  const data = days.map((day) => ({ ...day, date: convertToCampusTime(day.date).format(dateFormat) }));

  return (
    <Section title="Rides a day" actions={LEGEND}>
      {days.some((day) => day.completedCount + day.unservedCount > 0) ? (
        <BarChart
          h={200}
          type="stacked"
          data={data}
          dataKey="date"
          series={SERIES}
          valueFormatter={formatNumber}
          gridAxis="none"
          tickLine="none"
          textColor="var(--color-textSecondary)"
          maxBarWidth={64}
          xAxisProps={{ minTickGap: 48 }}
          yAxisProps={{ allowDecimals: false, width: 48 }}
          barChartProps={{ barCategoryGap: '8%', title: 'Rides a day' }}
        />
      ) : (
        <EmptyState icon={ChartColumn} title="No rides on these dates" message="Choose other dates above." />
      )}
    </Section>
  );
}

import {
  calculateRideShares,
  moneyFiguresSchema,
  ON_TIME_MINUTES,
  type MoneyFigures,
  type Report,
} from '@campus-ride/domain/console/reports';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { formatNumber, formatPercent } from '../../components/format-numbers';
import { Section } from '../../components/section';
import { StatCard } from '../../components/stat-card';
import { formatWait } from './format-report';

const MONEY_LABELS: Record<keyof MoneyFigures, string> = {
  farePesewas: 'Fares paid by wallet or cash',
  cashPesewas: 'Of which in cash',
  commissionPesewas: 'Commission',
  passSalesPesewas: 'Pass sales',
  passCostPesewas: 'Drivers’ pass earnings',
  refundPesewas: 'Refunds',
  goodwillPesewas: 'Goodwill credit',
  chargebackPesewas: 'Chargebacks',
  gatewayFeePesewas: 'Paystack fees',
};

function describeTrend({ totals, previousCompletedCount, days }: Report): string {
  const previousPeriod = `the ${days.length === 1 ? 'day' : formatCount(days.length, 'day')} before`;
  if (previousCompletedCount === 0) return `None in ${previousPeriod}`;
  const change = totals.completedCount / previousCompletedCount - 1;
  return `${change.toLocaleString('en-GB', { style: 'percent', signDisplay: 'exceptZero' })} on ${previousPeriod}`;
}

export function RideTotals({ report }: { report: Report }): ReactElement {
  const { totals } = report;
  const { servedPercent, onTimePercent, pooledPercent } = calculateRideShares(totals);

  return (
    <SimpleGrid cols={{ base: 2, sm: 3, lg: 5 }}>
      <StatCard label="Rides" value={formatNumber(totals.completedCount)} caption={describeTrend(report)} />
      <StatCard
        label="Served"
        value={formatPercent(servedPercent)}
        caption={`${formatNumber(totals.unservedCount)} found no driver`}
      />
      <StatCard
        label="Median wait"
        value={formatWait(totals.medianWaitSeconds)}
        caption={totals.p90WaitSeconds !== null && `9 in 10 within ${formatWait(totals.p90WaitSeconds)}`}
      />
      <StatCard
        label="Booked rides on time"
        value={formatPercent(onTimePercent)}
        caption={`Within ${ON_TIME_MINUTES} min`}
      />
      <StatCard
        label="Shared a car"
        value={formatPercent(pooledPercent)}
        caption={`${formatNumber(totals.pooledCount)} with others aboard`}
      />
    </SimpleGrid>
  );
}

export function MoneyTotals({ totals }: { totals: MoneyFigures }): ReactElement {
  return (
    <Section title="Money">
      <SimpleGrid component="dl" cols={{ base: 2, sm: 3, lg: 5 }} m={0}>
        {moneyFiguresSchema.keyof().options.map((field) => (
          <div key={field}>
            <Text component="dt" c="dimmed">
              {MONEY_LABELS[field]}
            </Text>
            <Text component="dd" size="lg" fw={600}>
              {formatCedis(totals[field])}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Section>
  );
}

import type { Earnings, EarningsPeriod } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactNode, ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { DeductionRows } from './deduction-rows';
import { summarizePeriod } from './summarize-period';
import { UncollectedCashBanners } from './uncollected-cash-banners';
import { WeekChart } from './week-chart';

interface EarningsSummaryProps {
  earnings: Earnings;
  period: EarningsPeriod;
  /** Shown beside the date, because the total can need the whole width. */
  trailing?: ReactNode;
}

export function EarningsSummary({ earnings, period, trailing }: EarningsSummaryProps): ReactElement {
  const summary = summarizePeriod(earnings, period);
  const { dateLabel, tripCount, totalPesewas, cashPesewas, walletPesewas, passPesewas } = summary;
  const hasTrips = tripCount > 0;

  return (
    <>
      <View>
        <View style={styles.dateRow}>
          <Text color="textSecondary" style={styles.date}>
            {dateLabel} · {formatCount(tripCount, 'trip')}
          </Text>
          {trailing}
        </View>
        <Text variant="display">{formatCedis(totalPesewas)}</Text>
      </View>
      {hasTrips && period === 'week' && <WeekChart earnings={earnings} />}
      {hasTrips && (
        <Card>
          <DetailRow variant="strongValue" label="Cash collected" value={formatCedis(cashPesewas)} />
          <DetailRow
            variant="strongValue"
            label="Wallet and pass rides"
            value={formatCedis(walletPesewas + passPesewas)}
          />
          <DeductionRows amounts={summary} />
        </Card>
      )}
      <UncollectedCashBanners amounts={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});

import type { Earnings, EarningsPeriod } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Text } from '@campus-ride/ui/components/text/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { summarizePeriod } from './summarize-period';
import { WeekChart } from './week-chart';

export function EarningsSummary({ earnings, period }: { earnings: Earnings; period: EarningsPeriod }): ReactElement {
  const { dateLabel, tripCount, totalPesewas, cashPesewas, cashlessPesewas } = summarizePeriod(earnings, period);
  const hasTrips = tripCount > 0;

  return (
    <>
      <View>
        <Text variant="caption" color="textSecondary">
          {dateLabel} · {formatCount(tripCount, 'trip')}
        </Text>
        <Text variant="display">{formatCedis(totalPesewas)}</Text>
      </View>
      {hasTrips && period === 'week' && <WeekChart earnings={earnings} />}
      {hasTrips && (
        <Card>
          <DetailRow variant="strongValue" label="Cash collected" value={formatCedis(cashPesewas)} />
          <DetailRow variant="strongValue" label="Wallet and pass rides" value={formatCedis(cashlessPesewas)} />
        </Card>
      )}
    </>
  );
}

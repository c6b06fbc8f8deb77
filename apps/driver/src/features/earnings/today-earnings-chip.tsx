import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { isSameDate } from '@campus-ride/domain/time/calendar-dates';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useEarningsQuery } from './queries';
import { summarizePeriod } from './summarize-period';

export function TodayEarningsChip(): ReactElement | null {
  const earnings = useEarningsQuery().data;
  const now = useServerTime(MINUTE_MS);

  // The cached earnings can be those of an earlier day.
  if (!earnings || !isSameDate(earnings.today, now)) return null;
  const { totalPesewas } = summarizePeriod(earnings, 'today');
  return (
    <Chip
      variant="floating"
      icon={ChartColumn}
      label={`${formatCedis(totalPesewas)} today`}
      onPress={() => router.navigate('/earnings')}
    />
  );
}

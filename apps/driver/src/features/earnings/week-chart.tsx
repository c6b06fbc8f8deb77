import type { Earnings } from '@campus-ride/domain/earnings/schemas';
import { calculateEarnedPesewas } from '@campus-ride/domain/earnings/sum-earnings';
import { formatCedis, PESEWAS_PER_CEDI } from '@campus-ride/domain/money/format-cedis';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { Text } from '@campus-ride/ui/components/text/text';
import { labelGap, radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 4;

export function WeekChart({ earnings: { days, today } }: { earnings: Earnings }): ReactElement {
  const { colors } = useTheme();
  const maxPesewas = Math.max(1, ...days.map(calculateEarnedPesewas));

  return (
    <View style={styles.chart}>
      {days.map((day) => {
        const totalPesewas = calculateEarnedPesewas(day);
        const weekday = convertToCampusTime(day.date).format('dddd');
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * totalPesewas) / maxPesewas);
        const isToday = day.date === today;
        const color = isToday ? 'text' : 'textSecondary';
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${weekday}, ${formatCedis(totalPesewas)}`}
            style={styles.column}
          >
            {totalPesewas > 0 && (
              <Text variant="badge" color={color} align="center" allowFontScaling={false}>
                {Math.round(totalPesewas / PESEWAS_PER_CEDI)}
              </Text>
            )}
            <View style={[styles.bar, { height, backgroundColor: colors.primary }, !isToday && styles.mutedBar]} />
            <Text variant={isToday ? 'captionStrong' : 'caption'} color={color} align="center">
              {weekday.charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1, gap: labelGap },
  bar: { borderRadius: radius.badge },
  mutedBar: { opacity: 0.25 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Pulse } from './pulse';

interface ProgressSegmentsProps {
  accessibilityLabel: string;
  segmentCount: number;
  filledCount: number;
  /** Animates the last filled segment, for a step of unknown duration. */
  isPending?: boolean;
}

export function ProgressSegments({
  accessibilityLabel,
  segmentCount,
  filledCount,
  isPending = false,
}: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={styles.track}
    >
      {Array.from({ length: segmentCount }, (_, index) => {
        const style = [styles.segment, { backgroundColor: index < filledCount ? colors.primary : colors.border }];
        const isAnimated = isPending && index === filledCount - 1;
        return isAnimated ? <Pulse key={index} style={style} /> : <View key={index} style={style} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});

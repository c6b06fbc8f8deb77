import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Pulse } from './pulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radius.badge }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

interface SkeletonGroupProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** Animates its skeletons together and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ accessibilityLabel, children }: SkeletonGroupProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel}>
      <Pulse style={styles.group}>{children}</Pulse>
    </View>
  );
}

/** Placeholders in the shape of `ListRow`s, for use inside a `SkeletonGroup`. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={size.iconCircle} height={size.iconCircle} borderRadius={radius.pill} />
          <View style={styles.rowText}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  rowText: { flex: 1, gap: spacing.sm },
});

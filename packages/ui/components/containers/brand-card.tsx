import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KenteStrip } from '../../illustrations/kente-strip';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

/** Deep green in both colour schemes, so its text uses the `onBrandSurface` colours. */
export function BrandCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.brandSurface }]}>
      <View style={styles.content}>{children}</View>
      <KenteStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card },
  content: { gap: spacing.lg, padding: spacing.xl },
});

import { Pulse } from '@campus-ride/ui/components/states/pulse';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const REGULAR_METRICS = { diameter: 120, haloWidth: 26 };
const NARROW_METRICS = { diameter: 88, haloWidth: 14 };

interface CallLayoutProps {
  /** Drawn on the accent colour. */
  symbol: ReactNode;
  isPulsing?: boolean;
  controls: ReactNode;
  children: ReactNode;
}

export function CallLayout({ symbol, isPulsing = false, controls, children }: CallLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, haloWidth } = useLayout().isNarrow ? NARROW_METRICS : REGULAR_METRICS;
  const HaloContainer = isPulsing ? Pulse : View;

  return (
    <>
      <View style={styles.summary}>
        <View aria-hidden style={styles.symbol}>
          <HaloContainer style={StyleSheet.absoluteFill}>
            {[0, haloWidth].map((inset) => (
              <View key={inset} style={[styles.halo, { inset, backgroundColor: colors.onBrandSurface }]} />
            ))}
          </HaloContainer>
          <View style={[styles.circle, { width: diameter, margin: 2 * haloWidth, backgroundColor: colors.accent }]}>
            {symbol}
          </View>
        </View>
        {children}
      </View>
      <View style={styles.controls}>{controls}</View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  symbol: { marginBottom: spacing.xl },
  halo: { position: 'absolute', borderRadius: radius.pill, opacity: 0.07 },
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  controls: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xl },
});

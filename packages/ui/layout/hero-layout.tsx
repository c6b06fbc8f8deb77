import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/text/text';
import { BrandMark } from '../illustrations/brand-mark';
import { KenteStrip } from '../illustrations/kente-strip';
import { WelcomeIllustration } from '../illustrations/welcome-illustration';
import { maxCompactFontScale, screenPadding, size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';
import { useScrollOverflow } from './use-scroll-overflow';

interface HeroLayoutProps {
  appName: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The brand's illustration fills the space above the content, or beside it in a wide window. */
export function HeroLayout({ appName, footer, children }: HeroLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top, backgroundColor: colors.brandSurface }} />
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.fill}>
            <Hero appName={appName} />
          </View>
        )}
        <View style={isWide ? styles.sideColumn : styles.fill}>
          <ScrollView {...scrollViewProps} style={isWide && styles.fitContent} contentContainerStyle={styles.grow}>
            {!isWide && <Hero appName={appName} />}
            <View style={styles.content}>{children}</View>
          </ScrollView>
          <Footer hasDivider={isOverflowing}>{footer}</Footer>
        </View>
      </View>
    </View>
  );
}

function Hero({ appName }: { appName: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.grow, { backgroundColor: colors.brandSurface }]}>
      <View style={styles.brand}>
        <BrandMark />
        <Text variant="heading" color="onBrandSurface" maxFontSizeMultiplier={maxCompactFontScale} style={styles.fill}>
          {appName}
        </Text>
      </View>
      <View style={styles.illustration}>
        <WelcomeIllustration />
      </View>
      <KenteStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  fitContent: { flexGrow: 0 },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { justifyContent: 'center', width: size.sidePanel, marginHorizontal: spacing.section },
  content: { gap: spacing.sm, paddingHorizontal: screenPadding, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.lg,
  },
  illustration: { flexGrow: 1, minHeight: 140 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KenteStrip } from '../illustrations/kente-strip';
import { size, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

interface HeroLayoutProps {
  illustration: ReactNode;
  children: ReactNode;
}

/** For a wide window: a screen on the left, and an illustration on the brand's colour on the right. */
export function HeroLayout({ illustration, children }: HeroLayoutProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <View style={styles.screen}>{children}</View>
      <View style={[styles.hero, { backgroundColor: colors.brandSurface }]}>
        <View style={styles.illustration}>{illustration}</View>
        <KenteStrip />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row' },
  screen: {
    alignSelf: 'center',
    width: size.sidePanel,
    height: 440,
    maxHeight: '100%',
    marginHorizontal: spacing.section,
  },
  hero: { flex: 1 },
  illustration: { flex: 1, alignSelf: 'center', justifyContent: 'center', width: '80%', maxWidth: size.contentColumn },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenPadding, shadow, size, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';

interface SidePanelProps {
  footer: ReactNode;
  children: ReactNode;
}

export function SidePanel({ footer, children }: SidePanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: size.sidePanel, boxShadow: shadow.sheet },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
});

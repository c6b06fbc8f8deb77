import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, screenPadding, shadow, size, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Footer } from './footer';

interface SidePanelProps {
  footer: ReactNode;
  children: ReactNode;
}

/** Floats over the map, and is only as high as its content. */
export function SidePanel({ footer, children }: SidePanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const marginStyle = { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md };

  return (
    <View style={[styles.panel, marginStyle, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={[styles.content, Boolean(footer) && styles.contentWithFooter]}>
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: size.sidePanel - spacing.md,
    marginLeft: spacing.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    boxShadow: shadow.floating,
  },
  content: { gap: spacing.lg, padding: screenPadding },
  contentWithFooter: { paddingBottom: spacing.sm },
});

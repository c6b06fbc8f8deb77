import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenPadding, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { useBlockTapsOnUnmount } from './tap-blocker';

interface FooterProps {
  /** Marks the edge under which content scrolls. */
  hasDivider?: boolean;
  children: ReactNode;
}

export function Footer({ hasDivider = false, children }: FooterProps): ReactElement {
  const { colors } = useTheme();
  useBlockTapsOnUnmount();
  return <View style={[styles.footer, hasDivider && { borderTopColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
});

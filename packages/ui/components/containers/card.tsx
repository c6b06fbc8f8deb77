import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

interface CardProps {
  variant?: 'outlined' | 'filled';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'outlined', style, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle =
    variant === 'outlined' ? { borderWidth: 1, borderColor: colors.border } : { backgroundColor: colors.surfaceMuted };

  return <View style={[styles.card, surfaceStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});

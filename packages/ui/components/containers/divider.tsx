import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

interface DividerProps {
  /** Aligns the line with the text of a `ListRow` that has an icon. */
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginLeft: size.iconCircle + spacing.md },
});

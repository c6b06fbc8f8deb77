import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.primary : colors.borderStrong;
  return <View style={[styles.ring, isSelected && styles.selectedRing, { borderColor }]} />;
}

const styles = StyleSheet.create({
  ring: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.pill },
  selectedRing: { borderWidth: 7 },
});

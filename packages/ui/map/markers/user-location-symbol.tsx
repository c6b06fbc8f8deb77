import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightColors } from '../../theme/colors';
import { radius, shadow } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';

export function UserLocationSymbol(): ReactElement {
  const colorStyle = { backgroundColor: useTheme().colors.mapUserLocation };

  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.halo, colorStyle]} />
      <View style={[styles.dot, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.pill, opacity: 0.16 },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: lightColors.background,
    borderRadius: radius.pill,
    boxShadow: shadow.raised,
  },
});

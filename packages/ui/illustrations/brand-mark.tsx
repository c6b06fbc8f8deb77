import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/icon';
import { useTheme } from '../theme/use-theme';

export function BrandMark(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.mark, { backgroundColor: colors.accent }]}>
      <Icon icon={CarFront} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});

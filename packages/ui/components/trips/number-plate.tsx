import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Text } from '../text/text';

export function NumberPlate({ plate }: { plate: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={`Number plate ${plate}`}
      style={[styles.plate, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
    >
      <Text variant="label" color="onAccent" style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderWidth: 1, borderRadius: radius.badge },
  text: { fontFamily: fontFamilies.bold, letterSpacing: 0.2 },
});

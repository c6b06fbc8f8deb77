import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../components/text/text';
import { maxMapFontScale, spacing } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

/** The credit that the ODbL requires. The bottom left corner belongs to the platform map's own logo. */
export function MapAttribution(): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      variant="caption"
      color="mapLabel"
      maxFontSizeMultiplier={maxMapFontScale}
      style={[styles.text, { backgroundColor: colors.mapLand }]}
    >
      © OpenStreetMap
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 9,
    lineHeight: 12,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../text/text';

// If the label would be narrower than this, multiplied by the font scale, the value wraps to its own line.
const MIN_LABEL_WIDTH = 76;

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
}

const VARIANT_APPEARANCES = {
  regular: { label: {}, value: {} },
  muted: { label: { color: 'textSecondary' }, value: { variant: 'label' } },
  strongValue: { label: {}, value: { variant: 'label' } },
  total: { label: { variant: 'label' }, value: { variant: 'label' } },
  discount: { label: { color: 'primary' }, value: { color: 'primary' } },
} satisfies Record<string, { label: TextAppearance; value: TextAppearance }>;

interface DetailRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANT_APPEARANCES;
}

export function DetailRow({ label, value, variant = 'regular' }: DetailRowProps): ReactElement {
  const appearance = VARIANT_APPEARANCES[variant];
  const minWidth = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;

  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.row}>
      <Text {...appearance.label} style={[styles.label, { minWidth }]}>
        {label}
      </Text>
      <Text {...appearance.value} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flex: 1 },
  value: { flexShrink: 1 },
});

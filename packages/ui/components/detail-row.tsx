import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { Text } from './text';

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

  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.row}>
      <Text {...appearance.label} style={styles.label}>
        {label}
      </Text>
      <Text {...appearance.value} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});

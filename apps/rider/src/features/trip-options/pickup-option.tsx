import { Touchable } from '@campus-ride/ui/components/buttons/touchable';
import { Text } from '@campus-ride/ui/components/text/text';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import { radius, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const VARIANT_COLORS = {
  available: { background: 'surfaceMuted', border: 'surfaceMuted', label: 'text', detail: 'textSecondary' },
  discounted: { background: 'primarySoft', border: 'primarySoft', label: 'text', detail: 'primary' },
  unavailable: { background: 'background', border: 'border', label: 'textSecondary', detail: 'textSecondary' },
  selected: { background: 'primary', border: 'primary', label: 'onPrimary', detail: 'onPrimary' },
  refused: { background: 'warningSoft', border: 'warning', label: 'warning', detail: 'warning' },
} satisfies Record<string, Record<string, ColorName>>;

export interface PickupOptionStatus {
  variant: 'available' | 'discounted' | 'unavailable';
  detail: string;
}

interface PickupOptionProps extends PickupOptionStatus {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A day or a time. An unavailable one can be selected, so that the sheet can explain it and offer alternatives. */
export function PickupOption(props: PickupOptionProps): ReactElement {
  const { variant, label, detail, accessibilityLabel, isSelected, onPress } = props;
  const { colors } = useTheme();
  const selectedVariant = variant === 'unavailable' ? 'refused' : 'selected';
  const palette = VARIANT_COLORS[isSelected ? selectedVariant : variant];

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.option, { backgroundColor: colors[palette.background], borderColor: colors[palette.border] }]}
    >
      <Text variant="captionStrong" color={palette.label}>
        {label}
      </Text>
      <Text variant="badge" color={palette.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

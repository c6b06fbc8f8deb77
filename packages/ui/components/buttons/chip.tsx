import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { labelGap, maxCompactFontScale, radius, shadow, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  muted: { background: 'surfaceMuted', foreground: 'text' },
  elevated: { background: 'surfaceElevated', foreground: 'text' },
  floating: { background: 'surfaceElevated', foreground: 'text' },
  selected: { background: 'primary', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const FLOATING_LABEL_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxCompactFontScale };

interface ChipProps {
  label: string;
  /** Omit for a chip that only displays a value. */
  onPress?: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** `elevated` is for use on a muted surface, and `floating` over the map. */
  variant?: 'muted' | 'elevated' | 'floating';
  hasChevron?: boolean;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'muted',
  hasChevron = false,
  isSelected,
  isDisabled = false,
  isLoading = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[isSelected ? 'selected' : variant];
  const color = isDisabled ? 'textSecondary' : foreground;
  const style = [styles.chip, { backgroundColor: colors[background] }, variant === 'floating' && styles.floating];
  const content = (
    <>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={size.smallIcon} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={2}
        {...(variant === 'floating' && FLOATING_LABEL_PROPS)}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} color={color} size={size.smallIcon} />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: labelGap,
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  floating: { boxShadow: shadow.floating },
  label: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, size as sizeTokens, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../symbols/icon';
import { Text } from '../text/text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'accent' | 'text' | 'dangerText';
type ButtonSize = 'compact' | 'regular' | 'driver';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  accent: { background: 'accent', foreground: 'onAccent' },
  text: { foreground: 'textSecondary' },
  dangerText: { foreground: 'danger' },
};

const SIZE_METRICS: Record<ButtonSize, { minHeight: number; textVariant: TextVariant }> = {
  compact: { minHeight: sizeTokens.minTouchTarget, textVariant: 'label' },
  regular: { minHeight: sizeTokens.button, textVariant: 'subheading' },
  driver: { minHeight: sizeTokens.driverButton, textVariant: 'heading' },
};

interface ButtonProps {
  /** The visible text, which is also the accessible name unless `accessibilityLabel` is set. */
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** For a button whose reason is already on screen. Otherwise use `disabledReason`. */
  isDisabled?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { background, foreground } = getButtonColors(variant, isUnavailable);
  const { minHeight, textVariant } = SIZE_METRICS[background ? size : 'compact'];

  return (
    <View style={[styles.container, style]}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        accessibilityHint={disabledReason ?? undefined}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          variant === 'accent' && styles.pill,
          { minHeight, backgroundColor: background && colors[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon icon={icon} color={foreground} />}
        <Text variant={textVariant} color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) return variantColors;
  return { background: variantColors.background && 'surfaceMuted', foreground: 'textDisabled' };
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});

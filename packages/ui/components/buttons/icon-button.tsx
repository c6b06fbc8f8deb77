import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius, shadow, size } from '../../theme/tokens';
import { useTheme } from '../../theme/use-theme';
import { Icon } from '../symbols/icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for use over the map. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'text',
  iconSize = size.icon,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.surfaceMuted },
        variant === 'floating' && { backgroundColor: colors.surfaceElevated, boxShadow: shadow.floating },
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'textDisabled' : color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
